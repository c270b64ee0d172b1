/** Formulas are worked out in decimal, so that 0.1 + 0.2 is 0.3. */
import Big from 'big.js';
import { isEmpty, type Answer } from '../answers/answers';
import { answersTo, oncePerPass, type Scope } from '../conditions/scope';
import { findField } from '../forms/fields';
import type { Field, FieldOf } from '../forms/schema';
import { limits } from '../limits';
import { remembered } from '../remembered';
import { parseFormula, type Formula } from './formula';

const formulaOf = remembered(({ formula }: FieldOf<'calculated'>) => parseFormula(formula));

function total(amounts: Big[]): Big {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0));
}

/** A choice counts as its options' amounts, and a ticked box as 1. */
function amountOf(answer: Answer, field: Field | undefined): Big {
  if (field?.type !== 'choice') return Big(typeof answer === 'number' ? answer : 1);
  const chosen = field.options.filter(({ value }) => [answer].flat().includes(value));
  return total(chosen.map(({ amount = 0 }) => Big(amount)));
}

/** What a field adds to an aggregate, already combined over its rows. Blanks add nothing. */
function fieldAmounts(kind: Formula['kind'], key: string, scope: Scope): Big[] {
  const answers = answersTo(key, scope).filter((answer): answer is Answer => !isEmpty(answer));
  if (kind === 'count') return [Big(answers.flat().length)];
  const field = findField(scope.definition, key)?.field;
  const combined = combine(
    kind,
    answers.map((answer) => amountOf(answer, field)),
  );
  return combined ? [combined] : [];
}

function combine(kind: Formula['kind'], amounts: Big[]): Big | undefined {
  const [first, second = Big(0)] = amounts;
  switch (kind) {
    case '-':
      return first?.minus(second);
    case '*':
      return first?.times(second).prec(40);
    case '/':
      return second.eq(0) ? undefined : first?.div(second);
    case 'round':
      return second.abs().gt(limits.decimals) ? undefined : first?.round(second.round().toNumber());
    case 'min':
      return first && amounts.reduce((least, amount) => (amount.lt(least) ? amount : least));
    case 'max':
      return first && amounts.reduce((most, amount) => (amount.gt(most) ? amount : most));
    default:
      return total(amounts);
  }
}

function evaluate(
  formula: Formula,
  scope: Scope,
  within: Formula['kind'] = 'sum',
): Big | undefined {
  if (formula.kind === 'number') return Big(formula.digits);
  if (formula.kind === 'field') {
    const kind = ['count', 'min', 'max'].includes(within) ? within : 'sum';
    return (
      oncePerPass(formula, formula.key, scope, () => fieldAmounts(kind, formula.key, scope))[0] ??
      Big(0)
    );
  }
  const parts = formula.parts.map((part) => evaluate(part, scope, formula.kind));
  return parts.every((part) => part !== undefined) ? combine(formula.kind, parts) : undefined;
}

/** A blank counts as 0. What cannot be computed, such as a division by zero, is empty. */
export function compute(field: FieldOf<'calculated'>, scope: Scope): number | undefined {
  const formula = formulaOf(field);
  const result = formula && evaluate(formula, scope)?.round(field.decimals ?? limits.decimals);
  if (!result || result.abs().gte(10 ** limits.significantDigits)) return undefined;
  return result.prec(limits.significantDigits).toNumber() + 0;
}
