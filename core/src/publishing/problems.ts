import type { PatternFault } from '../answers/patterns';
import type { DesignChoices } from '../api/routes/forms';
import type { ActionFault } from '../workflow/action-types';
import type { FormulaFault } from './check-formula';

export type ConditionFault =
  'condition_unknown_field' | 'condition_later_field' | 'condition_operator' | 'condition_value';

export type LimitFault =
  'too_many_fields' | 'too_many_cells' | 'too_deep' | 'repeat_in_repeat' | 'too_many_clauses';

export type PublishCode =
  | PatternFault
  | FormulaFault
  | ActionFault
  | 'table_misplaced'
  | 'needs_encrypted'
  | 'reads_encrypted'
  | ConditionFault
  | LimitFault
  | 'missing_title'
  | 'no_questions'
  | 'empty_container'
  | 'duplicate_key'
  | 'missing_label'
  | 'type_changed'
  | 'min_above_max'
  | 'limit_field'
  | 'no_options'
  | 'missing_option_label'
  | 'duplicate_option'
  | 'initial_state'
  | 'unknown_state'
  | 'missing_state'
  | 'read_before_filled'
  | `missing_${keyof DesignChoices}`
  | 'not_an_office_field'
  | 'unknown_button'
  | 'incomplete'
  | 'placeholder'
  | 'endless_loop';

/** The part of a form that a problem is about. The form and its workflow have no key. */
export interface Subject {
  at: 'form' | 'page' | 'field' | 'workflow' | 'state' | 'trigger' | 'action';
  key: string;
}

export interface PublishProblem extends Subject {
  code: PublishCode;
  limit?: number;
  message?: string;
}

export function actionKey(triggerId: string, index: number): string {
  return `${triggerId}:${index}`;
}

export function parseActionKey(key: string): [triggerId: string, index: number] {
  return [key.replace(/:\d+$/, ''), Number(key.replace(/^[^]*:/, ''))];
}

/** The outcome of one check: a code if it failed. */
export type Finding = PublishCode | false | undefined;

export function problemsAt(at: Subject['at'], key: string, findings: Finding[]): PublishProblem[] {
  return [...new Set(findings)].flatMap((code) => (code ? [{ code, at, key }] : []));
}

export function duplicatesIn(keys: string[]): Set<string> {
  const seen = new Set<string>();
  return new Set(keys.filter((key) => seen.has(key) || !seen.add(key)));
}
