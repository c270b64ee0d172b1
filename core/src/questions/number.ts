import { faulty } from '../answers/faults';
import type { FieldOf, Question } from '../forms/schema';
import { limits } from '../limits';
import { decimalPlaces, formatNumber, parseNumber, typedNumber } from '../notation/numbers';
import type { QuestionType } from './question-type';
import { rule } from './rule';

export const numberComparisons = {
  operators: () => ['gt', 'lt', 'eq', 'neq', 'notEmpty', 'empty'],
  takesOperand: (operand) => /^-?\d+(\.\d+)?$/.test(operand),
  equals: (value, operand) => value === Number(operand),
  compare: (value, operand) => value - Number(operand),
} satisfies Partial<QuestionType<Question, number>>;

export const number: QuestionType<FieldOf<'number'>, number> = {
  ...numberComparisons,
  accept(sent) {
    if (typeof sent !== 'number' || Number.isNaN(sent)) return faulty('not_a_number');
    const isExact = Math.abs(sent) < 10 ** limits.significantDigits;
    return isExact ? { value: sent } : faulty('too_many_digits', limits.significantDigits);
  },

  typing: { parse: parseNumber, spell: typedNumber },

  rules: ({ min = -Infinity, max = Infinity, decimals = Infinity }, yup) =>
    yup
      .number()
      .defined()
      .test(
        rule((value: number) => {
          if (value < min) return { code: 'too_small', limit: min };
          if (value > max) return { code: 'too_large', limit: max };
          if (decimalPlaces(value) <= decimals) return false;
          return decimals === 0
            ? { code: 'not_whole' }
            : { code: 'too_many_decimals', limit: decimals };
        }),
      ),

  display: (value, field, { language }) => formatNumber(value, language, field),
};
