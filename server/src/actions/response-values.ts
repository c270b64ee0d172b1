import { createOfficeScope } from '@intray/core/amending/scopes';
import type { Answers } from '@intray/core/answers/answers';
import { cleanText } from '@intray/core/answers/clean-text';
import { ApiError } from '@intray/core/api/problems';
import { findField } from '@intray/core/forms/fields';
import type { Field } from '@intray/core/forms/schema';
import type { Params } from '@intray/core/workflow/schema';
import { applyPatch } from '../casework/amendments';
import { CallFailure } from '../platform/outbound/failure';
import type { CallContext } from './performer';

function getAtPath(node: unknown, [segment, ...rest]: string[]): unknown {
  if (segment === undefined) return node;
  return typeof node === 'object' && node && Object.hasOwn(node, segment)
    ? getAtPath((node as Record<string, unknown>)[segment], rest)
    : undefined;
}

async function parseResponse(text: string): Promise<unknown> {
  if (!text.trimStart().startsWith('<')) return JSON.parse(text);
  const { XMLParser } = await import('fast-xml-parser');
  return new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true }).parse(
    text,
  );
}

/** Searches `root` breadth-first for a scalar at a dotted `path`, such as `case.number`. */
function findScalar(root: unknown, path: string): string {
  const queue = [root];
  for (const node of queue) {
    const value = getAtPath(node, path.trim().split('.'));
    if (typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER)
      throw new CallFailure('bad_reply', `${path} has too many digits for a JSON number`);
    if (['string', 'number', 'boolean'].includes(typeof value)) return cleanText(String(value));
    if (typeof node === 'object' && node)
      for (const child of Object.values(node)) queue.push(child);
  }
  throw new CallFailure('bad_reply', path);
}

/**
 * Converts `text` to the JSON type of the field. Invalid text is returned unchanged and fails
 * validation.
 */
function parseFieldValue({ type }: Field, text: string): unknown {
  if (type === 'number') return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text;
  if (type === 'checkbox') return /^(true|1|false|0)$/.test(text) ? /^[t1]/.test(text) : text;
  return type === 'date' ? text.replace(/T.*/, '') : text;
}

/** Extracts the values of `fills` from the response body `text`, and validates them. */
export async function extractOfficeValues(
  context: CallContext,
  text: string,
  fills: Params<'webService'>['fills'] = [],
): Promise<Answers | undefined> {
  if (fills.length === 0) return undefined;
  const { item } = context;
  const response = await parseResponse(text).catch(() => undefined);
  const changes: Record<string, unknown> = {};
  for (const { fieldKey, from } of fills) {
    const field = findField(item.design.definition, fieldKey)?.field;
    if (field) changes[fieldKey] = parseFieldValue(field, findScalar(response, from));
  }
  try {
    const scope = {
      ...createOfficeScope(item.design, Object.keys(changes)),
      allowsEmptyRequired: true,
    };
    const values = Object.entries(applyPatch(context, item, scope, changes));
    return Object.fromEntries(values.filter(([key]) => Object.hasOwn(changes, key)));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new CallFailure(
      'bad_reply',
      error.document.problems?.map(({ key, code }) => `${key}: ${code}`).join(', '),
    );
  }
}
