import { faulty } from '../answers/faults';
import { isDay } from '../calendar/days';
import type { DateLimit, FieldOf } from '../forms/schema';
import { formatDate, parseDate, typedDate } from '../notation/dates';
import type { QuestionType, RuleContext } from './question-type';
import { rule } from './rule';
import { text } from './text';

/** A limit set by another field holds only once that field is answered. */
function dayOf(limit: DateLimit | undefined, context: RuleContext): string | undefined {
  if (limit === 'today') return context.today;
  if (typeof limit !== 'object') return limit;
  const answer = context.answerTo(limit.fieldKey);
  return typeof answer === 'string' ? answer : undefined;
}

export const date: QuestionType<FieldOf<'date'>, string> = {
  accept: (sent) =>
    typeof sent === 'string' && isDay(sent.trim()) ? { value: sent.trim() } : faulty('not_a_date'),

  typing: { parse: parseDate, spell: typedDate },

  rules: ({ min, max }, { string }) =>
    string()
      .defined()
      .test(
        rule((value: string, context) => {
          const earliest = dayOf(min, context) ?? value;
          const latest = dayOf(max, context) ?? value;
          if (value < earliest) return { code: 'too_early', limit: earliest };
          return value > latest && { code: 'too_late', limit: latest };
        }),
      ),

  display: (value, _field, { language }) => formatDate(value, language),

  operators: () => ['gt', 'lt', 'eq', 'neq', 'notEmpty', 'empty'],
  takesOperand: isDay,
  equals: (value, operand) => value === operand,
  compare: text.compare,
};
