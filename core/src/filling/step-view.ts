/** One step of a form, worded: a page, or "Check your answers". */
import type { Shown } from '../answers/decide';
import { describePages, type DescribedPage } from '../answers/describe';
import type { AnswerProblem } from '../answers/faults';
import { readableFields } from '../encryption/readable';
import { findField } from '../forms/fields';
import type { Definition } from '../forms/schema';
import { fillIn, wordFault, wordRefusal } from '../respondent-texts/wording';
import { allItems, itemsOf, slotId, type Item, type Voice } from './items';
import { decideEntries, isLastStep, REVIEW, stepIndex, type FillingState } from './state';

export interface Summary {
  title: string;
  explanation?: string;
  /** Each leads to the item with this id. */
  links: { id: string; text: string }[];
}

export interface StepView {
  step: string;
  /** Above the heading: the form's title and the progress. */
  caption: string;
  heading: string;
  /** On an encrypted form: that it is, and which answers are not. */
  privacy: string;
  /** From 0 to 1, in a form of several pages. */
  progress: number | undefined;
  summary: Summary | undefined;
  items: Item[];
  review: DescribedPage[] | undefined;
  canGoBack: boolean;
  isLast: boolean;
}

interface Message {
  id: string;
  label: string;
  message: string;
}

function formatProblems(
  definition: Definition,
  problems: AnswerProblem[],
  voice: Voice,
): Message[] {
  return problems.flatMap((problem) => {
    const field = findField(definition, problem.key)?.field;
    if (!field) return [];
    const own =
      problem.code === 'pattern' && field.type === 'text' && voice.localise(field.patternMessage);
    const message = own || wordFault(problem, field, voice.texts, voice.notation);
    return { id: slotId(problem), label: voice.localise(field.label), message };
  });
}

/** A problem whose field has been hidden since is left out: its link would lead nowhere. */
function summaryOf(messages: Message[], items: Item[], { texts }: Voice): Summary | undefined {
  if (messages.length === 0) return undefined;
  const shown = new Set(allItems(items).map(({ id }) => id));
  const links = messages
    .filter(({ id }) => shown.has(id))
    .map(({ id, label, message }) => ({ id, text: `${label} – ${message}` }));
  const count = links.length;
  const title = count === 1 ? texts.oneProblem : fillIn(texts.manyProblems, { count });
  return count > 0 ? { title, links } : undefined;
}

/** Builds the localised items and the error summary for the `shown` fields. */
export function buildFieldViews(
  definition: Definition,
  shown: Shown[],
  { problems, uploads }: Pick<FillingState, 'problems' | 'uploads'>,
  voice: Voice,
): Pick<StepView, 'items' | 'summary'> {
  const messages = formatProblems(definition, problems, voice);
  const items = itemsOf(
    shown,
    voice,
    new Map(messages.map(({ id, message }) => [id, message])),
    uploads,
  );
  return { items, summary: summaryOf(messages, items, voice) };
}

function privacyOf(definition: Definition, { texts, localise }: Voice): string {
  const fields = readableFields(definition)
    .map(({ label }) => localise(label))
    .join(', ');
  return definition.encrypted
    ? `${texts.encrypted}\n${fields && fillIn(texts.notEncrypted, { fields })}`
    : '';
}

export function stepView(definition: Definition, state: FillingState, voice: Voice): StepView {
  const { texts, localise } = voice;
  const { pages } = decideEntries(definition, state);
  const index = stepIndex(pages, state);
  const current = pages[index];
  const isReview = state.step === REVIEW;
  const hasSteps = definition.pages.length > 1;

  const title = localise(definition.title);
  const ownHeading = isReview ? texts.review : localise(current?.page.label);
  const stepOf = (at: number): string => fillIn(texts.step, { step: at + 1, steps: pages.length });
  const count = hasSteps && !isReview && stepOf(index);

  const { items, summary } = buildFieldViews(definition, current?.fields ?? [], state, voice);

  return {
    step: current?.page.key ?? REVIEW,
    caption: [ownHeading && title, count].filter(Boolean).join(' · '),
    heading: ownHeading || title,
    privacy: privacyOf(definition, voice),
    progress: hasSteps ? (index + 1) / (pages.length + 1) : undefined,
    summary: state.refusal
      ? { title: texts.notSent, explanation: wordRefusal(state.refusal, texts), links: [] }
      : summary,
    items,
    review: isReview ? describePages(pages, { ...texts, ...voice }, (at) => stepOf(at)) : undefined,
    canGoBack: index > 0,
    isLast: isLastStep(definition, state),
  };
}
