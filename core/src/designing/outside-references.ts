/** What a form names of its organisation. A form file carries the names, so that another can map them. */
import type { DesignChoices } from '../api/routes/forms';
import type { FormFile } from '../forms/form-file';
import { listActionReferences } from '../workflow/action-types';
import type { Workflow } from '../workflow/schema';

export interface OutsideReference {
  kind: keyof DesignChoices;
  id: string;
}

export function referencesIn(workflow: Workflow | undefined): OutsideReference[] {
  return (workflow?.triggers ?? []).flatMap(({ allowedRoleIds = [], actions }) => [
    ...allowedRoleIds.map((id) => ({ kind: 'roles', id }) as const),
    ...actions.flatMap(listActionReferences).filter(({ id }) => id),
  ]);
}

function referencesOf({ inboxId, workflow }: FormFile): OutsideReference[] {
  const all = [
    ...(inboxId ? [{ kind: 'inboxes', id: inboxId } as const] : []),
    ...referencesIn(workflow),
  ];
  return [...new Map(all.map((reference) => [reference.id, reference])).values()];
}

export function withNames(file: FormFile, choices: DesignChoices): FormFile {
  const named = referencesOf(file).flatMap(({ kind, id }) =>
    choices[kind].filter((choice) => choice.id === id),
  );
  return { ...file, names: Object.fromEntries(named.map(({ id, name }) => [id, name])) };
}

/** The references that this organisation does not know, each with its namesake here if there is one. */
export function unknownReferences(
  file: FormFile,
  choices: DesignChoices,
): (OutsideReference & { name: string; match?: string })[] {
  return referencesOf(file)
    .filter(({ kind, id }) => !choices[kind].some((choice) => choice.id === id))
    .map(({ kind, id }) => {
      const name = file.names?.[id] ?? id;
      return {
        kind,
        id,
        name,
        match: choices[kind].find((choice) => choice.name.toLowerCase() === name.toLowerCase())?.id,
      };
    });
}

/** Replaces ids wherever a property named `…Id` or `…Ids` holds them. */
export function withMappedIds(file: FormFile, ids: Record<string, string | undefined>): FormFile {
  const mapped = (id: string): string => ids[id] ?? id;
  return JSON.parse(JSON.stringify({ ...file, names: undefined }), (name, value: unknown) => {
    if (name.endsWith('Ids')) return Array.isArray(value) ? (value as string[]).map(mapped) : value;
    return name.endsWith('Id') && typeof value === 'string' ? mapped(value) : value;
  }) as FormFile;
}
