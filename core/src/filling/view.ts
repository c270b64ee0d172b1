import type { Definition } from '../forms/schema';
import type { OutboxEntry } from '../outbox/entries';
import type { Voice } from './items';
import { startFilling, type FillingState } from './state';
import { stepView, type StepView } from './step-view';

/** How far the answers have got on their way to the office. */
export interface Delivery {
  isSending: boolean;
  /** An outdated one is from an earlier version, and waits to be carried over or discarded. */
  draft: 'none' | 'kept' | 'discarded' | 'outdated';
  isLasting: boolean;
  /** These answers came back from an entry that was refused. */
  isParked?: boolean;
  /** This form's other entries in the outbox, as far as they could not be sent at once. */
  earlier: OutboxEntry[];
  /** Set once submitted. Without a reference, the submission is still queued. */
  confirmation: { reference: string | undefined; caseLink?: string } | undefined;
  /** Grows whenever the focus should move: to the summary if there is one, else to the heading. */
  turn: number;
}

/** Everything that a fill view draws. */
export interface FillingView extends StepView, Delivery {
  voice: Voice;
  title: string;
  confirmationMessage: string;
}

export const NOT_STARTED: Delivery = {
  isSending: false,
  draft: 'none',
  isLasting: false,
  earlier: [],
  confirmation: undefined,
  turn: 0,
};

export function viewOf(
  definition: Definition,
  voice: Voice,
  state: FillingState,
  { isSending, draft, isLasting, isParked, earlier, confirmation, turn }: Delivery,
): FillingView {
  const title = voice.localise(definition.title);
  return {
    ...stepView(definition, state, voice),
    voice,
    title,
    confirmationMessage: voice.localise(definition.confirmation),
    isParked,
    isLasting,
    earlier,
    isSending,
    draft,
    confirmation,
    turn,
  };
}

/** A form as it looks before anyone has touched it. */
export function firstView(definition: Definition, voice: Voice): FillingView {
  return viewOf(definition, voice, startFilling(definition, voice.language), NOT_STARTED);
}
