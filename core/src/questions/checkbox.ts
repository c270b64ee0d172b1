import { faulty } from '../answers/faults';
import type { FieldOf } from '../forms/schema';
import type { QuestionType } from './question-type';

export const checkbox: QuestionType<FieldOf<'checkbox'>, boolean> = {
  accept: (sent) => (typeof sent === 'boolean' ? { value: sent } : faulty('wrong_type')),

  display: (value, _field, { yes, no }) => (value ? yes : no),

  operators: () => ['notEmpty', 'empty'],
  takesOperand: (operand) => operand === 'true' || operand === 'false',
  equals: (value, operand) => String(value) === operand,
  unanswered: false,
};
