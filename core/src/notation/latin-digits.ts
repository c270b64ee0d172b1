/** Arabic, Persian and Devanagari digits. NFKC takes care of the full-width ones. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ZEROS = [0x966, 0x6f0, 0x660];
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

function latinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (ZEROS.find((zero) => zero <= code) ?? code));
}

/** Rewrites what other keyboards type with ASCII digits, signs and spaces. */
export function withLatinDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(OTHER_DIGITS, latinDigit)
    .replace(/[\u2212\u2013]/g, '-')
    .trim();
}
