import { ApiError } from '@intray/core/api/problems';
import type { Parsed, Reply } from '@intray/core/api/routes';
import { prefixFor } from '@intray/core/designing/keys';
import type { Design, FormFile } from '@intray/core/forms/form-file';
import { checkLimits } from '@intray/core/publishing/check-limits';
import { defaultWorkflow } from '@intray/core/workflow/default-workflow';
import type { Selectable } from 'kysely';
import type { Tables } from '../platform/database/tables';
import { inTransaction, type OrganisationContext } from '../platform/http/context';
import { hasUnpublishedChanges } from './read';

/** A design as its columns take it, if it keeps the limits. */
export function storable(design: Design): Record<keyof Design, string> {
  const problems = checkLimits(design);
  if (problems.length > 0) throw new ApiError('form_over_limit', { problems });
  return {
    definition: JSON.stringify(design.definition),
    workflow: JSON.stringify(design.workflow),
  };
}

/** Holds a form until the transaction ends, provided that nobody has saved since `revision`. */
export async function lockDraft(
  { db }: OrganisationContext,
  id: string,
  revision: number,
): Promise<Selectable<Tables['forms']>> {
  const form = await db
    .selectFrom('forms')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (form.revision !== revision) throw new ApiError('stale_revision');
  return form;
}

export function createForm(
  { db, orgId, now }: OrganisationContext,
  {
    name,
    prefix = prefixFor(name),
    inboxId: chosen,
    settings: { encrypted, ...settings } = {},
    definition,
    workflow,
  }: FormFile,
): Promise<Reply<'POST /forms'>> {
  const design = {
    definition: { ...definition, encrypted: encrypted || definition.encrypted },
    workflow: workflow ?? defaultWorkflow(definition.defaultLanguage),
  };
  const inboxId = chosen ?? db.selectFrom('inboxes').select('id').orderBy('createdAt').limit(1);
  return db
    .insertInto('forms')
    .values({
      ...storable(design),
      orgId,
      name,
      prefix,
      inboxId,
      settings: JSON.stringify(settings),
      updatedAt: now,
    })
    .returning(['id', 'inboxId', 'revision'])
    .executeTakeFirstOrThrow();
}

export function saveDraft(
  outer: OrganisationContext,
  id: string,
  { revision, name, definition, workflow }: Parsed<'PUT /forms/{id}/draft'>['body'],
): Promise<Reply<'PUT /forms/{id}/draft'>> {
  return inTransaction(outer, async (context) => {
    const form = await lockDraft(context, id, revision);
    const design = storable({ definition, workflow: workflow ?? form.workflow });
    return context.db
      .updateTable('forms')
      .set({ ...design, name, revision: revision + 1, updatedAt: context.now })
      .where('id', '=', id)
      .returning('revision')
      .returning(hasUnpublishedChanges)
      .executeTakeFirstOrThrow();
  });
}
