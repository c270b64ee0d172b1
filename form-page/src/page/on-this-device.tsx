import type { FillingView } from '@intray/core/filling/view';
import type { OutboxEntry } from '@intray/core/outbox/entries';
import { wordRefusal } from '@intray/core/respondent-texts/wording';
import type { VNode } from 'preact';
import { useSurroundings } from './surroundings';

function Entry({ entry }: { entry: OutboxEntry }): VNode {
  const {
    voice: { texts },
    session,
  } = useSurroundings();
  if (entry.state === 'sent')
    return (
      <li>
        {texts.reference}: <strong dir="ltr">{entry.reference}</strong>
      </li>
    );
  if (entry.state === 'queued') return <li>{texts.queuedTitle}</li>;
  return (
    <li>
      <strong>{texts.notSent}.</strong> {wordRefusal(entry.refusal.code, texts)}
      <p class="draft">
        {session?.view().draft !== 'kept' && (
          <button type="button" class="link" onClick={() => session?.takeUp(entry)}>
            {texts.change}
          </button>
        )}
        <button type="button" class="link" onClick={() => session?.sendAgain(entry.id)}>
          {texts.sendAgain}
        </button>
        <button type="button" class="link" onClick={() => session?.throwAway(entry.id)}>
          {texts.discard}
        </button>
      </p>
    </li>
  );
}

/** What became of the earlier submissions that could not be sent at once. */
export function OnThisDevice({ earlier }: Pick<FillingView, 'earlier'>): VNode | null {
  const { texts } = useSurroundings().voice;
  if (earlier.length === 0) return null;
  return (
    <section class="section earlier">
      <h2>{texts.onThisDevice}</h2>
      <ol aria-live="polite">
        {earlier.map((entry) => (
          <Entry key={entry.id} entry={entry} />
        ))}
      </ol>
    </section>
  );
}
