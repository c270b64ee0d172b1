/** Puts faults and refusals into a respondent's words. */
import type { Fault } from '../answers/faults';
import { hasCode } from '../api/problems';
import type { PublicForm } from '../api/routes/respondents';
import type { Voice } from '../filling/items';
import type { Field } from '../forms/schema';
import { formatDate, typedDate } from '../notation/dates';
import { localeOf, type Notation } from '../notation/notation';
import { formatNumber, typedNumber } from '../notation/numbers';
import { remembered } from '../remembered';
import type { RespondentTexts } from './en';

/** Its day cannot be taken for a month. */
const exampleDate = remembered((notation: Notation) => typedDate('2027-03-27', notation));

export function fillIn(text: string, values: Record<string, string | number>): string {
  return text.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) =>
    Object.hasOwn(values, name) ? String(values[name]) : placeholder,
  );
}

/** The text for a special case, such as `required_date`, where there is one. */
function mostSpecific(
  texts: RespondentTexts,
  name: keyof RespondentTexts,
  special: string,
): string {
  const byName: Record<string, string> = texts;
  return byName[`${name}_${special}`] ?? texts[name];
}

export function exampleFor(field: Field, notation: Notation): string {
  if (field.type === 'date') return exampleDate(notation);
  return typedNumber(field.type === 'number' && field.decimals === 0 ? 12 : 1234.5, notation);
}

function limitOf({ code, limit = 0 }: Fault, field: Field, language: string): string {
  if (typeof limit === 'string') return formatDate(limit, language);
  const isAmount = field.type === 'number' && (code === 'too_small' || code === 'too_large');
  return formatNumber(limit, language, { unit: isAmount ? field.unit : undefined });
}

export function wordFault(
  fault: Fault,
  field: Field,
  texts: RespondentTexts,
  notation: Notation,
): string {
  return fillIn(mostSpecific(texts, fault.code, field.type), {
    limit: limitOf(fault, field, notation.language),
    example: exampleFor(field, notation),
  });
}

export function wordRefusal(code: string, texts: RespondentTexts): string {
  return mostSpecific(texts, 'refused', code);
}

export function wordClosure(
  { closed = 'form_closed', opensAt, organisation }: PublicForm,
  { texts, language }: Voice,
): string {
  if (closed !== 'not_open_yet' || !opensAt) return wordRefusal(closed, texts);
  const style = { timeZone: organisation.timeZone, dateStyle: 'long', timeStyle: 'short' } as const;
  const when = new Intl.DateTimeFormat(localeOf(language), style).format(new Date(opensAt));
  return `${wordRefusal(closed, texts)} ${fillIn(texts.opensAt, { when })}`;
}

export function signInFault(error: unknown): keyof RespondentTexts {
  if (hasCode(error, 'invalid_request')) return 'not_an_email';
  if (hasCode(error, 'wrong_password')) return 'wrongPassword';
  if (hasCode(error, 'too_many_tries')) return 'tooManyTries';
  if (hasCode(error, 'wrong_code')) return 'wrongCode';
  return hasCode(error, 'forbidden') ? 'notAMember' : 'signInUnavailable';
}
