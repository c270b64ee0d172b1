import { findField, isQuestion, isRepeat, type Placed } from '../forms/fields';
import type { Definition, Field } from '../forms/schema';
import { AGGREGATES, parseFormula, type Formula } from '../formulas/formula';
import { UNCLEAR_COMMA } from '../formulas/labels';

export type FormulaFault =
  'formula_invalid' | 'formula_comma' | 'formula_name' | 'formula_field' | 'formula_rows';

export function hasAmount({ type }: Field): boolean {
  return ['number', 'calculated', 'choice', 'checkbox'].includes(type);
}

export function formulaFault(
  text: string,
  target: Placed,
  definition: Definition,
): FormulaFault | undefined {
  function faultIn(formula: Formula, within?: Formula['kind']): FormulaFault | undefined {
    if (formula.kind === 'number') return undefined;
    if (formula.kind !== 'field')
      return formula.parts.map((part) => faultIn(part, formula.kind)).find(Boolean);

    const source = findField(definition, formula.key);
    if (!source || source.position >= target.position || source.field === target.repeat)
      return 'formula_field';
    const isUsable =
      within === 'count'
        ? isQuestion(source.field) || isRepeat(source.field)
        : hasAmount(source.field);
    if (!isUsable) return 'formula_field';
    const hasSeveral = source.repeat && source.repeat !== target.repeat;
    return hasSeveral && !AGGREGATES.some((name) => name === within) ? 'formula_rows' : undefined;
  }

  if (/\[.*\]/.test(text)) return 'formula_name';
  if (text.includes(UNCLEAR_COMMA)) return 'formula_comma';
  const formula = parseFormula(text);
  return formula ? faultIn(formula) : 'formula_invalid';
}
