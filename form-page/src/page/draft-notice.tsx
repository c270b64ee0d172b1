import type { FillingView } from '@intray/core/filling/view';
import type { VNode } from 'preact';
import { Icon } from './icon';
import { useSurroundings } from './surroundings';

export function DraftNotice({
  draft,
  isLasting,
}: Pick<FillingView, 'draft' | 'isLasting'>): VNode | null {
  const { voice, session } = useSurroundings();
  const { texts } = voice;
  if (draft === 'none') return null;
  const isKept = draft === 'kept';
  return (
    <p class="draft">
      {isKept && <Icon name="tick" />}
      <span role="status">{isKept ? texts.draftKept : texts.discarded}</span>
      <button type="button" class="link" onClick={isKept ? session?.discard : session?.undoDiscard}>
        {isKept ? texts.discard : texts.undo}
      </button>
      {isKept && !isLasting && (
        <button type="button" class="link" onClick={session?.keepOnDevice}>
          {texts.keepHere}
        </button>
      )}
    </p>
  );
}
