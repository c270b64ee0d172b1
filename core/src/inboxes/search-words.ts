import type { Answer, Attachment } from '../answers/answers';
import type { Respondent } from '../api/routes/respondents';
import { answersTo, type Scope } from '../conditions/scope';
import { allQuestions } from '../forms/fields';
import type { Question } from '../forms/schema';
import { fold } from '../languages/fold';
import { parseDate } from '../notation/dates';
import { notationOf } from '../notation/notation';

/** The distinct folded words of a text. A reference or an address stays one word. */
export function wordsOf(text: string): string[] {
  return [...new Set(fold(text).match(/[\p{L}\p{M}\p{N}]+(?:[-./@][\p{L}\p{M}\p{N}]+)*/gu))];
}

export function searchWords(scope: Scope, respondent?: Respondent | null): string[] {
  let text = '';
  for (const { field } of allQuestions(scope.definition))
    for (const answer of answersTo(field.key, scope))
      text += `${getSearchableText(field, answer)} `;
  return wordsOf([text, respondent?.name, respondent?.email].join(' '));
}

/** For a choice, returns the labels of the selected options in all languages. */
function getSearchableText(field: Question, answer: Answer | undefined): string {
  if (answer === undefined || typeof answer === 'boolean') return '';
  if (field.type === 'file') return (answer as Attachment[]).map(({ name }) => name).join(' ');
  if (field.type !== 'choice') return typeof answer === 'object' ? '' : String(answer);
  const selectedValues: unknown[] = Array.isArray(answer) ? answer : [answer];
  return field.options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => Object.values(label).join(' '))
    .join(' ');
}

/** Dates and amounts are stored as 2026-10-13 and 1500.5, but typed as they are shown. */
function asStored(typed: string): string {
  const day =
    /^\d+[./]\d+[./]\d{4}$/.test(typed) &&
    (parseDate(typed, notationOf('de')).value ?? parseDate(typed, notationOf('en')).value);
  if (day) return day;
  const [, whole, cents = ''] =
    /^\p{Sc}?([1-9]\d{0,2}(?:[.,]\d{3})+|\d+)(?:[.,](\d\d?))?\p{Sc}?$/u.exec(typed) ?? [];
  return whole ? whole.replace(/\D/g, '') + `.${cents}`.replace(/\.?0*$/, '') : typed;
}

/** An item matches a search if it holds every word of one of these readings. */
export function readingsOfSearch(search: string): string[][] {
  return [...new Set([search, search.replace(/\S+/g, asStored)])]
    .map(wordsOf)
    .filter((words) => words.length > 0);
}
