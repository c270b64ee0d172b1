/** All that search, sorting and the charts know of an item. It can be derived again at any time. */

import { answerAt, isEmpty, type Answer, type Answers } from '../answers/answers';
import type { Respondent } from '../api/routes/respondents';
import { dayIn } from '../calendar/time-zones';
import { answersTo, type Scope } from '../conditions/scope';
import { allQuestions, findField, isNumeric, isQuestion } from '../forms/fields';
import type { Definition } from '../forms/schema';
import { fold } from '../languages/fold';
import { localiser } from '../languages/text';
import { limits } from '../limits';
import { typeOf } from '../questions/question-types';
import { headlineFields } from './headline';
import { searchWords } from './search-words';

/** One thing to count: a status, a stay in one, a chosen option, or a number. */
export interface Tally {
  kind: 'status' | 'stay' | 'choice' | 'number';
  key: string;
  option?: string;
  amount?: number;
}

interface Source {
  reference: string;
  values: Answers;
  respondent: Respondent | null;
  status: string;
  submittedAt: Date;
  /** Each status that it has left, oldest first. */
  departures: { status: string; at: Date }[];
}

interface Derived {
  day: string;
  words: string[];
  sortValues: Record<string, string>;
  tallies: Tally[];
}

/** A double's bits as text, turned so that the texts sort as the numbers do. */
function sortableNumber(value: number): string {
  const bytes = new Uint8Array(8);
  new DataView(bytes.buffer).setFloat64(0, value + 0);
  return Array.from(bytes, (byte, index) =>
    (byte ^ (value < 0 ? 0xff : index === 0 ? 0x80 : 0)).toString(16).padStart(2, '0'),
  ).join('');
}

/** Text whose order by code point is the order of the answers. No answer comes first. */
export function sortValueOf(definition: Definition, values: Answers, key: string): string {
  const field = findField(definition, key)?.field;
  const answer = answerAt(values, key) as Answer | undefined;
  if (!field || !isQuestion(field) || isEmpty(answer)) return '';
  if (typeof answer === 'number') return sortableNumber(answer);
  if (field.type === 'date') return answer as string;
  const language = definition.defaultLanguage;
  const shown = typeOf(field).display(answer, field, {
    language,
    localise: localiser(language, language),
    yes: '1',
    no: '',
    signed: '1',
  });
  return [...fold(shown)].slice(0, 100).join('');
}

/** An index cannot hold a word of any length. The pieces overlap by the longest search. */
function piecesOf(word: string): string[] {
  const step = limits.nameLength;
  if (word.length <= step) return [word];
  const letters = [...word];
  return Array.from({ length: Math.ceil(letters.length / step) }, (_, index) =>
    letters.slice(index * step, (index + 2) * step).join(''),
  );
}

function answerTallies(scope: Scope): Tally[] {
  if (scope.definition.encrypted) return [];
  return allQuestions(scope.definition).flatMap(({ field: { key, type } }): Tally[] => {
    if (type !== 'choice' && !isNumeric({ type })) return [];
    const answers = answersTo(key, scope).filter((answer) => answer !== undefined);
    if (type !== 'choice')
      return (answers as number[]).map((amount) => ({ kind: 'number', key, amount }));
    return [...new Set((answers as string[]).flat())].map((option) => ({
      kind: 'choice',
      key,
      option,
    }));
  });
}

export function derive(
  definition: Definition,
  item: Source,
  setting: { timeZone: string; columns: string[] },
): Derived {
  const { values, departures, submittedAt } = item;
  const stays = departures.map(({ status, at }, index): Tally => {
    const since = departures[index - 1]?.at ?? submittedAt;
    return {
      kind: 'stay',
      key: status,
      amount: Math.max(0, at.getTime() - since.getTime()) / 1000,
    };
  });
  const sorts =
    setting.columns.length > 0
      ? setting.columns.map((key) => [`values.${key}`, key] as const)
      : [['summary', headlineFields(definition)[0]?.key ?? ''] as const];
  return {
    day: dayIn(setting.timeZone, submittedAt),
    words: [
      item.reference.toLowerCase(),
      ...searchWords({ definition, values }, item.respondent),
    ].flatMap(piecesOf),
    sortValues: Object.fromEntries(
      sorts.map(([name, key]) => [name, sortValueOf(definition, values, key)]),
    ),
    tallies: [
      { kind: 'status', key: item.status },
      ...stays,
      ...answerTallies({ definition, values }),
    ],
  };
}
