import { cleanText } from '@intray/core/answers/clean-text';
import { CallFailure } from '../platform/outbound/failure';

const LONGEST = 1_000;

function follow(value: unknown, [step, ...rest]: string[]): unknown {
  if (step === undefined) return value;
  return typeof value === 'object' && value && Object.hasOwn(value, step)
    ? follow((value as Record<string, unknown>)[step], rest)
    : undefined;
}

async function parse(text: string): Promise<unknown> {
  if (!text.trimStart().startsWith('<')) return JSON.parse(text);
  const { XMLParser } = await import('fast-xml-parser');
  return new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true }).parse(
    text,
  );
}

/** The value at a path such as `case.number` in a JSON or XML reply, at the least depth where there is one. */
export async function keptFrom(text: string, path: string): Promise<string> {
  const places = [await parse(text).catch(() => undefined)];
  for (const place of places) {
    const value = follow(place, path.trim().split('.'));
    if (typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER)
      throw new CallFailure('bad_reply', `${path} has too many digits for a JSON number`);
    if (['string', 'number', 'boolean'].includes(typeof value))
      return cleanText(String(value).slice(0, LONGEST));
    if (typeof place === 'object' && place)
      for (const inner of Object.values(place)) places.push(inner);
  }
  throw new CallFailure('bad_reply', path);
}
