import { faulty, type Reading } from '../answers/faults';
import type { FieldOf } from '../forms/schema';
import type { QuestionType } from './question-type';

type Choice = FieldOf<'choice'>;

function isOption(sent: unknown, { options }: Choice): sent is string {
  return options.some(({ value }) => value === sent);
}

/** Keeps the form's order and drops repeats, so that one selection has one spelling. */
function acceptSeveral(sent: unknown, { options }: Choice): Reading<string[]> {
  if (!Array.isArray(sent)) return faulty('wrong_type');
  const chosen = new Set<unknown>(sent);
  const values = options.map(({ value }) => value).filter((value) => chosen.has(value));
  if (values.length < chosen.size) return faulty('not_an_option');
  return values.length > 0 ? { value: values } : {};
}

export const choice: QuestionType<Choice, string | string[]> = {
  accept(sent, field) {
    if (field.multiple) return acceptSeveral(sent, field);
    return isOption(sent, field) ? { value: sent } : faulty('not_an_option');
  },

  display: (value, { options }, { localise }) =>
    [value]
      .flat()
      .map((chosen) => localise(options.find((option) => option.value === chosen)?.label) || chosen)
      .join('\n'),

  operators: ({ multiple }) =>
    multiple ? ['contains', 'notEmpty', 'empty'] : ['eq', 'neq', 'notEmpty', 'empty'],
  takesOperand: isOption,
  equals: (value, operand) => [value].flat().every((chosen) => chosen === operand),
  contains: (value, operand) => [value].flat().includes(operand),
};
