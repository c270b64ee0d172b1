/** The whole state of filling in a form, and its pure transitions. */
import type { Circumstances, Validator } from '../answers/check';
import { decide, type Decision, type ShownPage } from '../answers/decide';
import type { AnswerProblem } from '../answers/faults';
import { findField } from '../forms/fields';
import type { Definition } from '../forms/schema';
import { notationOf } from '../notation/notation';
import type { Uploads } from './attaching';
import { defaults, entriesFrom, respelt, type Entries } from './entries';

/** The step that follows the pages. No page can have this key. */
export const REVIEW = '-review';

export interface FillingState {
  language: string;
  entries: Entries;
  /** A page's key, or `REVIEW`. Until set, the first page. */
  step?: string;
  /** Set once "Check your answers" was reached: the pages that it listed. */
  reviewed?: string[];
  /** Found on Continue or Submit, and left standing while the respondent types. */
  problems: AnswerProblem[];
  /** Why the last attempt to submit failed, if not because of an answer. */
  refusal?: string;
  uploads?: Uploads;
}

export function startFilling(
  definition: Definition,
  language: string,
  today?: string,
): FillingState {
  return {
    language,
    entries: entriesFrom(definition, {}, defaults(notationOf(language), today)),
    problems: [],
  };
}

export function decideEntries(definition: Definition, state: FillingState): Decision {
  return decide(definition, state.entries, notationOf(state.language));
}

/** Where the respondent is among the shown pages; their count on "Check your answers". */
export function stepIndex(pages: ShownPage[], { step }: FillingState): number {
  if (step === REVIEW) return pages.length;
  return Math.max(
    0,
    pages.findIndex(({ page }) => page.key === step),
  );
}

export function isLastStep(definition: Definition, { step }: FillingState): boolean {
  return step === REVIEW || definition.pages.length === 1;
}

export function inLanguage(
  definition: Definition,
  state: FillingState,
  language: string,
): FillingState {
  const from = notationOf(state.language);
  const entries = entriesFrom(definition, state.entries, respelt(from, notationOf(language)));
  return { ...state, language, entries };
}

export function atStep(state: FillingState, step: string | undefined): FillingState {
  return { ...state, step, problems: [], refusal: undefined };
}

export function stepBack(definition: Definition, state: FillingState): FillingState {
  const { pages } = decideEntries(definition, state);
  return { ...atStep(state, pages[stepIndex(pages, state) - 1]?.page.key), reviewed: undefined };
}

/** Goes to the first page that has one of these problems, and shows those that it has. */
export function withProblems(
  definition: Definition,
  state: FillingState,
  found: AnswerProblem[],
): FillingState {
  const pageOf = ({ key }: AnswerProblem): string | undefined =>
    findField(definition, key)?.page.key;
  const step = found.map(pageOf).find(Boolean);
  const problems = found.filter((problem) => step !== undefined && pageOf(problem) === step);
  return { ...atStep(state, step ?? state.step), problems };
}

/** The problems that stop Continue, which are this page's, or Submit, which are all. */
export function blockingProblems(
  definition: Definition,
  state: FillingState,
  { problemsOf, ...circumstances }: Validator & Circumstances,
): AnswerProblem[] {
  const { values, pages } = decideEntries(definition, state);
  const index = stepIndex(pages, state);
  const pagesToValidate = isLastStep(definition, state) ? pages : pages.slice(index, index + 1);
  return problemsOf(definition, { values, pages: pagesToValidate }, circumstances);
}

/** After a change made from "Check your answers", only pages that the change revealed are visited. */
export function stepForward(definition: Definition, state: FillingState): FillingState {
  const { pages } = decideEntries(definition, state);
  const keys = pages.map(({ page }) => page.key);
  const next = keys
    .slice(stepIndex(pages, state) + 1)
    .find((key) => !state.reviewed?.includes(key));
  return next ? atStep(state, next) : { ...atStep(state, REVIEW), reviewed: keys };
}
