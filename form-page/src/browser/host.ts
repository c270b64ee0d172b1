import type { FillingSession } from '@intray/core/filling/session';

/** What a framed form tells the page around it. None of it holds an answer. */
export type HostMessage =
  | { type: 'intray:size'; height: number; title: string }
  | { type: 'intray:scroll' }
  | { type: 'intray:submitted'; formId: string; reference: string };

function tell(message: HostMessage): void {
  parent.postMessage(message, '*');
}

export function reportToHost(formId: string, session: FillingSession): void {
  if (parent === window) return;
  const { documentElement } = document;
  new ResizeObserver(() =>
    tell({ type: 'intray:size', height: documentElement.offsetHeight + 1, title: document.title }),
  ).observe(documentElement);
  let before = session.view();
  session.subscribe(() => {
    const view = session.view();
    const reference = view.confirmation?.reference;
    if (view.turn !== before.turn) tell({ type: 'intray:scroll' });
    // A confirmation that is only shown again after a reload is no new submission.
    if (reference && (before.isSending || (before.confirmation && !before.confirmation.reference)))
      tell({ type: 'intray:submitted', formId, reference });
    before = view;
  });
}
