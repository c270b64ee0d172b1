/** The Liquid placeholders that actions and letters can hold. */
import { Liquid, LiquidError, type LiquidOptions } from 'liquidjs';
import { findField, isQuestion, isRepeat } from '../forms/fields';
import type { Design } from '../forms/form-file';
import type { Definition } from '../forms/schema';
import { listableFields } from '../inboxes/headline';

export const placeholderNames = [
  'reference',
  'answersTable',
  'caseLink',
  'link',
  'publicStatus',
  'status',
  'comment',
  'submittedOn',
  'today',
  'form',
  'organisation',
  'signedInAs',
  'language',
  'id',
  'callId',
] as const;

export type PlaceholderName = (typeof placeholderNames)[number];

/** An engine that reads no file, knows only the listed filters, and cannot run away. */
export function templateEngine(outputEscape?: LiquidOptions['outputEscape']): Liquid {
  const engine = new Liquid({
    outputEscape,
    templates: {},
    strictFilters: true,
    renderLimit: 400,
    memoryLimit: 20e6,
  });
  // The built-in one would let an answer through unescaped.
  engine.registerFilter('raw', (value: unknown) => value);
  return engine;
}

/** Whether a placeholder such as `values.amount` stands for something. */
export function isKnownPlaceholder(
  [name, key]: unknown[],
  { definition, workflow }: Design,
): boolean {
  if (name !== 'values' && name !== 'kept') return placeholderNames.some((known) => known === name);
  if (typeof key !== 'string') return true;
  if (name === 'kept')
    return workflow.triggers.some(({ actions }) => actions.some(({ type }) => type === 'plugin'));
  const placed = findField(definition, key);
  return (
    placed !== undefined && !placed.repeat && (isQuestion(placed.field) || isRepeat(placed.field))
  );
}

/** What is wrong with a template, in Liquid's words or as the placeholder that is unknown. */
export function templateFaults(template: string, design: Design, functions: string[]): string[] {
  const engine = templateEngine();
  for (const name of functions) engine.registerFilter(name, String);
  try {
    const unknown = engine
      .globalVariableSegmentsSync(template, { partials: false })
      .filter((path) => !isKnownPlaceholder(path, design));
    return unknown.map((path) => `{{ ${path.flat(9).map(String).join('.')} }}`);
  } catch (error) {
    if (error instanceof LiquidError) return [error.message];
    throw error;
  }
}

/** A placeholder for each of a table's columns that is named like one, as `last_name` is like `lastName`. */
export function suggestedColumns(
  columns: string[],
  definition: Definition,
): Record<string, string> {
  const plain = (name: string): string => name.replace(/^values\.|_/g, '').toLowerCase();
  const names = [
    ...placeholderNames.filter((name) => name !== 'id'),
    ...listableFields(definition).map(({ key }) => `values.${key}`),
  ];
  const pairs = columns.flatMap((column) =>
    names
      .filter((name) => plain(name) === plain(column))
      .map((name) => [column, `{{ ${name} }}`] as const),
  );
  return Object.fromEntries(pairs);
}
