/** Designers' patterns, run by RE2 in linear time. It is large, so the form page loads it late. */
import { RE2JS, RE2JSException } from 're2js';
import { limits } from '../limits';

export type PatternFault = 'pattern_invalid' | 'pattern_unsupported' | 'pattern_too_complex';

const LOOKAROUND_OR_BACKREFERENCE = /\(\?<?[=!]|\\[1-9k]/;
const MOST_COMPILED = 500;

const compiled = new Map<string, RE2JS>();

function compile(pattern: string): RE2JS {
  return RE2JS.compile(RE2JS.translateRegExp(pattern));
}

/** Whether the pattern matches the whole text. */
export function matchesPattern(pattern: string, text: string): boolean {
  let expression = compiled.get(pattern);
  if (!expression) {
    if (compiled.size >= MOST_COMPILED) compiled.clear();
    expression = compile(pattern);
    compiled.set(pattern, expression);
  }
  // The shorter `expression.matches(text)` gives wrong answers on Hermes.
  return expression.matcher(text).matches();
}

export function patternFault(pattern: string): PatternFault | undefined {
  try {
    const isTooComplex = compile(pattern).programSize() > limits.patternProgramSize;
    return isTooComplex ? 'pattern_too_complex' : undefined;
  } catch (error) {
    if (!(error instanceof RE2JSException)) throw error;
    return LOOKAROUND_OR_BACKREFERENCE.test(pattern) ? 'pattern_unsupported' : 'pattern_invalid';
  }
}
