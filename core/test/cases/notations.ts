import type { Notation } from '../../src/notation/notation';

/** Written out, because the Hermes command line has no `Intl`. A test holds them against `notationOf`. */
const months = (names: string) => names.split(' ').map((name) => [name]);

export const ENGLISH: Notation = {
  language: 'en',
  decimalMark: '.',
  groupMark: ',',
  dateOrder: 'unsettled',
  monthNames: months(
    'january february march april may june july august september october november december',
  ),
};

export const AMERICAN: Notation = { ...ENGLISH, language: 'en-US', dateOrder: 'month' };

export const GERMAN: Notation = {
  language: 'de',
  decimalMark: ',',
  groupMark: '.',
  dateOrder: 'day',
  monthNames: months(
    'januar februar marz april mai juni juli august september oktober november dezember',
  ),
};
