import type { Signature } from '../answers/answers';
import { cleanText } from '../answers/clean-text';
import { faulty } from '../answers/faults';
import type { FieldOf } from '../forms/schema';
import { limits } from '../limits';
import { PRESENCE_ONLY, type QuestionType } from './question-type';

/** A drawing is kept in these units whatever the screen, so turning the phone leaves it as it is. */
export const PAD = { width: 600, height: 200 } as const;

const LONGEST_PATH = 30_000;
const PATH = /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/;

/** Adds a point, given as shares of the pad's width and height, to an SVG path. */
export function drawnTo(path: string, across: number, down: number, startsStroke: boolean): string {
  const within = (share: number, size: number): number =>
    Math.round(Math.min(1, Math.max(0, share || 0)) * size);
  const point = `${within(across, PAD.width)} ${within(down, PAD.height)}`;
  const longer = `${path}${startsStroke ? `M${point}` : ''}L${point}`;
  return longer.length > LONGEST_PATH ? path : longer;
}

export const signature: QuestionType<FieldOf<'signature'>, Signature> = {
  ...PRESENCE_ONLY,
  accept(sent) {
    const { path, name } = sent as Record<string, unknown>;
    if (typeof path === 'string' && path.length <= LONGEST_PATH && PATH.test(path))
      return { value: { path } };
    if (typeof name !== 'string') return faulty('wrong_type');
    if (name.length > limits.nameLength) return faulty('too_long', limits.nameLength);
    return cleanText(name) ? { value: { name: cleanText(name) } } : {};
  },
  display: ({ name }, _field, { signed }) => name ?? signed,
};
