import type { Slot } from './answers';

export type FaultCode =
  | 'required'
  | 'wrong_type'
  | 'too_short'
  | 'too_long'
  | 'pattern'
  | 'not_an_email'
  | 'not_a_number'
  | 'ambiguous_number'
  | 'too_many_digits'
  | 'too_many_decimals'
  | 'not_whole'
  | 'too_small'
  | 'too_large'
  | 'not_a_date'
  | 'ambiguous_date'
  | 'short_year'
  | 'too_early'
  | 'too_late'
  | 'not_an_option'
  | 'file_too_large'
  | 'file_empty'
  | 'file_type'
  | 'too_many_files'
  | 'files_too_large'
  | 'too_few_rows'
  | 'too_many_rows';

/** What is wrong with an answer. */
export interface Fault {
  code: FaultCode;
  limit?: number | string;
}

export type AnswerProblem = Fault & Slot;

/** The outcome of reading one answer: its value, a fault, or neither when nothing was given. */
export interface Reading<Value> {
  value?: Value;
  fault?: Fault;
}

export function faulty(code: FaultCode, limit?: number): Reading<never> {
  return { fault: { code, limit } };
}
