import { characterCount, cleanText } from '../answers/clean-text';
import { faulty } from '../answers/faults';
import type { FieldOf } from '../forms/schema';
import { limits } from '../limits';
import type { QuestionType } from './question-type';
import { rule } from './rule';

export const text = {
  accept: (sent) =>
    typeof sent === 'string' ? { value: cleanText(sent) || undefined } : faulty('wrong_type'),

  rules({ min = 0, max = Infinity, pattern }, { string }) {
    const limit = Math.min(max, limits.textLength);
    return string()
      .defined()
      .test(
        rule((value: string, { matchesPattern }) => {
          const length = characterCount(value);
          if (length > limit) return { code: 'too_long', limit };
          if (length < min) return { code: 'too_short', limit: min };
          return pattern && !matchesPattern(pattern, value) ? { code: 'pattern' } : false;
        }),
      );
  },

  display: (value) => value,

  operators: () => ['eq', 'neq', 'contains', 'notEmpty', 'empty'],
  takesOperand: (operand) => operand.trim() !== '',
  equals: (value, operand) => value.toLowerCase() === cleanText(operand).toLowerCase(),
  compare: (value, operand) => Number(value > operand) - Number(value < operand),
  contains: (value, operand) => value.toLowerCase().includes(cleanText(operand).toLowerCase()),
} satisfies QuestionType<FieldOf<'text'>, string>;
