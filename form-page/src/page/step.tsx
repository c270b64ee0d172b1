import type { FillingView } from '@intray/core/filling/view';
import type { VNode } from 'preact';
import { Items } from '../fields/items';
import { DraftNotice } from './draft-notice';
import { ProblemSummary } from './problem-summary';
import { Review } from './review';
import { useSurroundings } from './surroundings';

export function Step({ view }: { view: FillingView }): VNode {
  const { session } = useSurroundings();
  const { texts } = view.voice;
  const forward = view.isLast ? texts.submit : texts.continue;

  function proceed(event: Event): void {
    event.preventDefault();
    void session?.proceed();
  }

  // Outside a dialog, method="dialog" submits nowhere. So Enter, pressed before the script has
  // arrived, neither loses the answers nor puts them in a URL.
  return (
    <form method="dialog" novalidate onSubmit={proceed}>
      {view.summary && <ProblemSummary {...view.summary} />}
      {view.progress !== undefined && <progress value={view.progress} aria-hidden="true" />}
      {view.caption && <p class="caption">{view.caption}</p>}
      <h1 tabindex={-1}>{view.heading}</h1>
      {view.privacy && <p class="privacy">{view.privacy}</p>}
      {view.review ? <Review pages={view.review} /> : <Items key={view.step} items={view.items} />}
      <div class="buttons">
        {view.canGoBack && (
          <button type="button" disabled={view.isSending} onClick={session?.back}>
            {texts.back}
          </button>
        )}
        <button type="submit" class="primary" aria-disabled={view.isSending}>
          {view.isSending ? texts.sending : forward}
        </button>
      </div>
      <DraftNotice draft={view.draft} isLasting={view.isLasting} />
      {!session && <noscript>{texts.needsScript}</noscript>}
    </form>
  );
}
