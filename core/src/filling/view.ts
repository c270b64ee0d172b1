import type { Definition } from '../forms/schema';
import type { Voice } from './items';
import { startFilling, type FillingState } from './state';
import { stepView, type StepView } from './step-view';

/** How far the answers have got on their way to the office. */
export interface Delivery {
  isSending: boolean;
  draft: 'none' | 'kept' | 'discarded';
  /** Set once submitted. Without a reference, the submission is still queued. */
  confirmation: { reference: string | undefined } | undefined;
  /** Grows whenever the focus should move: to the summary if there is one, else to the heading. */
  turn: number;
}

/** Everything that a fill view draws. */
export interface FillingView extends StepView, Delivery {
  voice: Voice;
  title: string;
}

export const NOT_STARTED: Delivery = {
  isSending: false,
  draft: 'none',
  confirmation: undefined,
  turn: 0,
};

export function viewOf(
  definition: Definition,
  voice: Voice,
  state: FillingState,
  { isSending, draft, confirmation, turn }: Delivery,
): FillingView {
  const title = voice.localise(definition.title);
  return {
    ...stepView(definition, state, voice),
    voice,
    title,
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
