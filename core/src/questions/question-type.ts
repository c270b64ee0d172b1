import type { number, Schema, string } from 'yup';
import type { Answer } from '../answers/answers';
import type { Reading } from '../answers/faults';
import type { Operator } from '../conditions/schema';
import type { Scope } from '../conditions/scope';
import type { Question } from '../forms/schema';
import type { Localise } from '../languages/text';
import type { Notation } from '../notation/notation';

/** What a control holds while someone fills it in: as an answer, but a number is its typed text. */
export type Entry = Exclude<Answer, number>;

/** What a rule may depend on besides the answer itself. */
export interface RuleContext {
  today: string;
  matchesPattern: (pattern: string, text: string) => boolean;
  /** An earlier answer; inside a repeating section, this row's. */
  answerTo: (key: string) => Answer | undefined;
}

/** For whom an answer is written out. */
export interface Reader {
  /** Decides how numbers and dates are spelt. */
  language: string;
  localise: Localise;
  yes: string;
  no: string;
  signed: string;
}

/** All that the rules know about one type of question. */
export interface QuestionType<Field extends Question = Question, Value extends Answer = Answer> {
  /** Reads a value sent as JSON, which is neither null nor blank. */
  accept(sent: unknown, field: Field): Reading<Value>;
  /** For a type that each language spells its own way; the others are typed as they are sent. */
  typing?: {
    parse(typed: string, notation: Notation, field: Field): Reading<Value>;
    spell(value: Value, notation: Notation): string;
  };
  /** For a type whose answer follows from earlier ones, whatever was given. */
  compute?(field: Field, scope: Scope): Value | undefined;
  /**
   * The schema for a non-empty answer. `yup` is injected so that the form page can load it lazily.
   */
  rules?(field: Field, yup: { string: typeof string; number: typeof number }): Schema;
  display(value: Value, field: Field, reader: Reader): string;

  /** The operators that a designer is offered. */
  operators(field: Field): Operator[];
  /** Whether a condition's value can be compared with this field's answers. */
  takesOperand(operand: string, field: Field): boolean;
  equals(value: Value, operand: string): boolean;
  /** Below zero if the value comes before the operand. */
  compare?(value: Value, operand: string): number;
  contains?(value: Value, operand: string): boolean;
  /** What no answer amounts to in a condition, where it amounts to something. */
  unanswered?: Value;
}

/** For types of which a condition can only ask whether they were answered. */
export const PRESENCE_ONLY = {
  operators: (): Operator[] => ['notEmpty', 'empty'],
  takesOperand: () => false,
  equals: () => false,
};
