export interface Attachment {
  id: string;
  name: string;
  size: number;
  type: string;
}

/** Either drawn, as an SVG path, or a typed name. */
export interface Signature {
  path?: string;
  name?: string;
}

/** One question's answer. A date is a `YYYY-MM-DD` string; a multiple choice is its options' values. */
export type Answer = string | number | boolean | string[] | Attachment[] | Signature;

/** Answers by field key. A repeating section holds one such map per row. */
export interface Answers {
  [key: string]: Answer | Answers[];
}

/** Answers as they arrive, typed or sent, before anything is known about them. */
export type Given = Readonly<Record<string, unknown>>;

/** Where an answer goes: its field and, inside a repeating section, its row from 0. */
export interface Slot {
  key: string;
  row?: number;
}

/** A field may be called `constructor` or `valueOf`, so answers are read by own property only. */
export function answerAt<Value>(
  answers: Readonly<Record<string, Value>>,
  key: string,
): Value | undefined {
  return Object.hasOwn(answers, key) ? answers[key] : undefined;
}

export function rowsAt<Row extends Answers>(answers: Row, key: string): Row[] {
  return (answerAt<unknown>(answers, key) ?? []) as Row[];
}

/** `0` is an answer; a box left unticked is not. */
export function isEmpty(answer: Answer | Answers[] | undefined): answer is undefined | false {
  return answer === undefined || answer === false;
}
