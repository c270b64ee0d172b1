/** Numbers as people type and read them. */
import { faulty, type Reading } from '../answers/faults';
import { limits } from '../limits';
import { withLatinDigits } from './latin-digits';
import { localeOf, type Notation } from './notation';

export interface NumberStyle {
  decimals?: number;
  unit?: string;
}

/** Groups of three under one separator, or the Indian 12,34,567. */
const GROUPED = /^[1-9]\d{0,2}([., '’])(?:\d{3}\1)*\d{3}$|^[1-9]\d?(?:,\d{2})+,\d{3}$/;

/** The text as `1234.5` if `mark` is taken as its decimal mark, or nothing if it cannot be. */
function plainWith(mark: string, text: string): string | undefined {
  const [whole = '', fraction = '', ...surplus] = text.split(mark);
  const wellFormed =
    surplus.length === 0 &&
    /\d/.test(text) &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole));
  return wellFormed ? `${whole.replace(/\D/g, '')}.${fraction}` : undefined;
}

/** A lone mark before three digits means what it does in the language, unless the field suggests otherwise. */
function isSettled(
  text: string,
  { decimalMark, groupMark }: Notation,
  decimals: number | undefined,
): boolean {
  if (text.includes(decimalMark)) return (decimals ?? 3) >= 3;
  return text.includes(groupMark) ? (decimals ?? 0) < 3 : (decimals ?? 3) < 3;
}

/**
 * Reads a number by the language's decimal mark. The other mark is taken where nothing else can be
 * meant, because a phone's keypad offers only the mark of the phone's own language.
 */
export function parseNumber(
  typed: string,
  notation: Notation,
  { decimals, unit = '' }: NumberStyle = {},
): Reading<number> {
  if (typed.trim() === '') return {};
  const { decimalMark } = notation;
  const signed = withLatinDigits(typed.replace(unit, ''))
    .replace('\u066b', decimalMark)
    .replace(/\u066c/g, ' ');
  const text = signed.replace(/^[+-] ?/, '').replace(/[.,]-$/, '');
  const native = plainWith(decimalMark, text);
  const foreign = plainWith(decimalMark === '.' ? ',' : '.', text);
  const plain = native ?? foreign;
  if (plain === undefined) return faulty('not_a_number');

  const readsBothWays = foreign !== undefined && Number(foreign) !== Number(plain);
  if (readsBothWays && !isSettled(text, notation, decimals)) return faulty('ambiguous_number');

  const digits = plain.replace(/0+$/, '').replace('.', '').replace(/^0+/, '');
  if (digits.length > limits.significantDigits) {
    return faulty('too_many_digits', limits.significantDigits);
  }
  return { value: signed.startsWith('-') ? 0 - Number(plain) : Number(plain) };
}

export function decimalPlaces(value: number): number {
  if (Number.isInteger(value)) return 0;
  const [mantissa = '', exponent = '0'] = value.toExponential().split('e');
  return Math.max(0, (mantissa.split('.')[1] ?? '').length - Number(exponent));
}

/** A number as it would be typed: without groups, so that it reads back exactly. */
export function typedNumber(value: number, { decimalMark }: Pick<Notation, 'decimalMark'>): string {
  return value.toFixed(Math.min(decimalPlaces(value), 100)).replace('.', decimalMark);
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  language: string,
  { decimals = 0, unit }: NumberStyle = {},
): string {
  const name = `${language} ${decimals}`;
  let format = formats.get(name);
  if (!format) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: 20 };
    format = new Intl.NumberFormat(localeOf(language), digits);
    formats.set(name, format);
  }
  const figure = format.format(value);
  if (!unit) return figure;
  return unitLeads(unit, language)
    ? figure.replace(/^-?/, (sign) => sign + unit)
    : `${figure}\u00a0${unit}`;
}

/** Whether the language writes this unit before the figure, as English does a currency sign. */
export function unitLeads(unit: string, language: string): boolean {
  return /^[€$£¥₹₺]$/.test(unit) && /^(en|nl|tr|ja|zh|ko|hi)\b/.test(language);
}
