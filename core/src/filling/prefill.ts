import { answerAt } from '../answers/answers';
import type { Respondent } from '../api/routes/respondents';
import { allQuestions, isOnOfficePage, type Placed } from '../forms/fields';
import type { Definition } from '../forms/schema';
import type { Notation } from '../notation/notation';
import { typeOf } from '../questions/question-types';
import { spelt, withEntry, type Entries } from './entries';

export function takesPrefill(placed: Placed): boolean {
  const { field, repeat } = placed;
  return (
    !repeat &&
    !isOnOfficePage(placed) &&
    ['text', 'email', 'number', 'date', 'choice'].includes(field.type)
  );
}

/** Enters what a link brings, for the fields that allow it. A number comes with a decimal point, whatever the language. */
export function withPrefill(
  definition: Definition,
  entries: Entries,
  given: Readonly<Record<string, string>>,
  notation: Notation,
): Entries {
  return allQuestions(definition)
    .filter(takesPrefill)
    .reduce((filled, { field }) => {
      const text = field.prefill && answerAt(given, field.key);
      if (!text) return filled;
      const sent =
        field.type === 'number'
          ? Number(text)
          : field.type === 'choice' && field.multiple
            ? text.split(',')
            : text;
      const entry = spelt(notation)(field, typeOf(field).accept(sent, field).value);
      return entry === undefined ? filled : withEntry(definition, filled, field, entry);
    }, entries);
}

export function withRespondent(
  definition: Definition,
  entries: Entries,
  respondent: Respondent | undefined,
): Entries {
  return allQuestions(definition).reduce((filled, { field, repeat }) => {
    const known =
      !repeat &&
      (field.type === 'text' || field.type === 'email') &&
      field.fromRespondent &&
      respondent?.[field.fromRespondent];
    return known ? withEntry(definition, filled, field, known) : filled;
  }, entries);
}
