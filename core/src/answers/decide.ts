/**
 * The one pass over a form. In reading order it decides what is shown and reads each shown answer.
 * Conditions see only what was read before them, so a hidden field is empty to every later one.
 */
import { holds } from '../conditions/holds';
import type { Scope } from '../conditions/scope';
import { countFields } from '../forms/fields';
import type { Definition, Field, Note, Page, Question, Section } from '../forms/schema';
import { limits } from '../limits';
import type { Notation } from '../notation/notation';
import { typeOf } from '../questions/question-types';
import { answerAt, isEmpty, type Answer, type Answers, type Given } from './answers';
import type { Fault, Reading } from './faults';

export interface ShownQuestion extends Reading<Answer> {
  kind: 'question';
  field: Question;
  given: unknown;
  scope: Scope;
}

export interface ShownRow {
  fields: Shown[];
  /** Nothing was entered in it, so it is not stored. */
  isBlank: boolean;
}

export interface ShownRepeat {
  kind: 'repeat';
  field: Section;
  rows: ShownRow[];
  fault?: Fault;
}

export type Shown =
  | ShownQuestion
  | ShownRepeat
  | { kind: 'note'; field: Note }
  | { kind: 'section'; field: Section; fields: Shown[] };

export interface ShownPage {
  page: Page;
  fields: Shown[];
}

export interface Decision {
  /** The answers to store: those that are shown, given and readable. */
  values: Answers;
  /** The pages that have something to show. */
  pages: ShownPage[];
}

interface Pass extends Scope {
  given: Given;
  notation: Notation | undefined;
  room: { cells: number };
}

export function rowLimits({ repeat, required, fields }: Section): { min: number; max: number } {
  return {
    min: Math.max(repeat?.min ?? 0, required ? 1 : 0),
    max: Math.min(
      repeat?.max ?? Infinity,
      limits.rows,
      Math.floor(limits.cells / countFields(fields)),
    ),
  };
}

function read(field: Question, given: unknown, notation: Notation | undefined): Reading<Answer> {
  if (given === undefined || given === null) return {};
  const type = typeOf(field);
  if (typeof given !== 'string') return type.accept(given, field);
  if (given.trim() === '') return {};
  return notation && type.typing
    ? type.typing.parse(given, notation, field)
    : type.accept(given, field);
}

function decideQuestion(field: Question, pass: Pass): ShownQuestion {
  const given = answerAt(pass.given, field.key);
  const { value = typeOf(field).compute?.(field, pass), fault } = read(field, given, pass.notation);
  if (value !== undefined) (pass.row ?? pass).values[field.key] = value;
  return { kind: 'question', field, given, value, fault, scope: pass };
}

function isBlank(shown: Shown): boolean {
  if (shown.kind === 'section') return shown.fields.every(isBlank);
  if (shown.kind !== 'question' || shown.field.type === 'calculated') return true;
  return isEmpty(shown.value) && !shown.fault;
}

function isRowList(given: unknown): given is Given[] {
  const isRow = (row: unknown): boolean => typeof row === 'object' && !!row && !Array.isArray(row);
  return Array.isArray(given) && given.every(isRow);
}

function decideRepeat(field: Section, pass: Pass): ShownRepeat {
  const refused = (fault: Fault): ShownRepeat => ({ kind: 'repeat', field, rows: [], fault });
  const givenRows = answerAt(pass.given, field.key) ?? [];
  if (!isRowList(givenRows)) return refused({ code: 'wrong_type' });
  const width = countFields(field.fields) || 1;
  const mostRows = Math.min(limits.rows, Math.floor(pass.room.cells / width));
  if (givenRows.length > mostRows) {
    return refused({ code: 'too_many_rows', limit: Math.min(mostRows, rowLimits(field).max) });
  }
  pass.room.cells -= givenRows.length * width;

  const stored: Answers[] = [];
  const rows = givenRows.map((given, index) => {
    const row = { section: field, index, values: {} };
    const fields = decideFields(field.fields, { ...pass, given, row });
    const shownRow = { fields, isBlank: fields.every(isBlank) };
    if (!shownRow.isBlank) stored.push(row.values);
    return shownRow;
  });
  if (stored.length > 0) pass.values[field.key] = stored;
  return { kind: 'repeat', field, rows };
}

function decideField(field: Field, pass: Pass): Shown {
  if (field.type === 'note') return { kind: 'note', field };
  if (field.type !== 'section') return decideQuestion(field, pass);
  if (field.repeat) return decideRepeat(field, pass);
  return { kind: 'section', field, fields: decideFields(field.fields, pass) };
}

function decideFields(fields: Field[], pass: Pass): Shown[] {
  const decided: Shown[] = [];
  for (const field of fields) {
    if (!holds(field.visibleIf, pass)) continue;
    const shown = decideField(field, pass);
    if (shown.kind !== 'section' || shown.fields.length > 0) decided.push(shown);
  }
  return decided;
}

/** With a notation, numbers and dates are read as typed in it; without, as JSON values. */
export function decide(definition: Definition, given: Given, notation?: Notation): Decision {
  const pass: Pass = { definition, values: {}, given, notation, room: { cells: limits.cells } };
  const pages: ShownPage[] = [];
  for (const page of definition.pages) {
    const fields = holds(page.visibleIf, pass) ? decideFields(page.fields, pass) : [];
    if (fields.length > 0) pages.push({ page, fields });
  }
  return { values: pass.values, pages };
}
