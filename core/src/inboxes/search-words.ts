import type { Answer } from '../answers/answers';
import { answersTo, type Scope } from '../conditions/scope';
import { allQuestions } from '../forms/fields';
import type { Question } from '../forms/schema';
import { fold } from '../languages/fold';

/** The distinct folded words of a text. A reference or an address stays one word. */
export function wordsOf(text: string): string[] {
  return [...new Set(fold(text).match(/[\p{L}\p{M}\p{N}]+(?:[-./@][\p{L}\p{M}\p{N}]+)*/gu))];
}

/** A choice is found by its label in any language, since that is what people saw. */
function searchable(field: Question, answer: Answer | undefined): string[] {
  if (answer === undefined || typeof answer === 'boolean') return [];
  if (field.type !== 'choice') return [String(answer)];
  const chosen = [answer].flat();
  return field.options
    .filter(({ value }) => chosen.includes(value))
    .flatMap(({ label }) => Object.values(label));
}

export function searchWords(scope: Scope): string[] {
  const texts = allQuestions(scope.definition).flatMap(({ field }) =>
    answersTo(field.key, scope).flatMap((answer) => searchable(field, answer)),
  );
  return wordsOf(texts.join(' '));
}
