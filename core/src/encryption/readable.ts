/** On an encrypted form, the few answers that a designer lets the server read, for routing. */
import type { Answers } from '../answers/answers';
import { decide } from '../answers/decide';
import { allQuestions, isQuestion, type Placed } from '../forms/fields';
import { omitOfficeFields } from '../forms/office';
import type { Definition, Field, Question } from '../forms/schema';
import { remembered } from '../remembered';

export function canBeReadable({ field, repeat }: Placed): boolean {
  return !repeat && isQuestion(field) && field.type !== 'file' && field.type !== 'signature';
}

export const readableFields = remembered((definition: Definition): Question[] =>
  allQuestions(definition).flatMap((placed) =>
    definition.encrypted && placed.field.readable && canBeReadable(placed) ? placed.field : [],
  ),
);

function removeDependencies(field: Question): Field {
  const { key, label } = field;
  if (field.type === 'calculated') return { key, label, type: 'number' };
  return field.type === 'date'
    ? { key, label, type: 'date' }
    : { ...field, required: false, visibleIf: undefined };
}

/** A form of only those fields, without anything that depends on the others. */
export const readablePart = remembered((definition: Definition): Definition => {
  const all = readableFields(definition).map(removeDependencies);
  const fields = all.slice(0, readableFields(omitOfficeFields(definition)).length);
  return {
    ...definition,
    pages: [{ key: 'readable', fields }],
    officeFields: all.slice(fields.length),
  };
});

export function readableAnswers(definition: Definition, values: Answers): Answers {
  return decide(readablePart(definition), values).values;
}
