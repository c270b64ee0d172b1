/** A calculated field's formula, read into the few forms that it may take. */
import jsep from 'jsep';

export const AGGREGATES = ['sum', 'count', 'min', 'max'] as const;

const OPERATORS = ['+', '-', '*', '/'] as const;
const TYPOGRAPHIC: Record<string, string> = { '×': '*', '÷': '/', '−': '-' };

export type Formula =
  | { kind: 'number'; digits: string }
  | { kind: 'field'; key: string }
  | { kind: (typeof OPERATORS)[number] | (typeof AGGREGATES)[number] | 'round'; parts: Formula[] };

/** Matches the names of fields in a formula's text, and not those of functions. */
export const FIELD_NAME = /\b[A-Za-z]\w*\b(?!\s*\()/g;

function convert(expression: jsep.Expression): Formula {
  const node = expression as jsep.CoreExpression;
  if (node.type === 'Identifier') return { kind: 'field', key: node.name.slice(1) };
  if (node.type === 'Literal' && /^\d*\.?\d+$/.test(node.raw))
    return { kind: 'number', digits: node.raw };
  if (node.type === 'UnaryExpression' && node.operator === '-') {
    return { kind: '-', parts: [{ kind: 'number', digits: '0' }, convert(node.argument)] };
  }
  if (node.type === 'BinaryExpression') {
    const kind = OPERATORS.find((operator) => operator === node.operator);
    if (kind) return { kind, parts: [convert(node.left), convert(node.right)] };
  }
  if (node.type === 'CallExpression' && node.arguments.length > 0) {
    const kind = [...AGGREGATES, 'round' as const].find((name) => name === node.callee.name);
    if (kind && (kind !== 'round' || node.arguments.length <= 2))
      return { kind, parts: node.arguments.map(convert) };
  }
  throw new SyntaxError('Not part of a formula');
}

export function parseFormula(text: string): Formula | undefined {
  // The $ keeps a field called `this` or `true` from being taken for the keyword.
  const plain = text
    .replace(/[×÷−]/g, (sign) => TYPOGRAPHIC[sign] ?? sign)
    .replace(FIELD_NAME, '$$$&');
  try {
    return convert(jsep(plain));
  } catch {
    return undefined;
  }
}

export function keysInFormula(text: string): string[] {
  return text.match(FIELD_NAME) ?? [];
}
