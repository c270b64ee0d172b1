import type { VNode } from 'preact';
import { useSurroundings } from './surroundings';

export function CarryOver({ title }: { title: string }): VNode {
  const {
    voice: { texts },
    session,
  } = useSurroundings();
  return (
    <>
      <h1>{title}</h1>
      <p>{texts.outdated}</p>
      <div class="buttons">
        <button type="button" onClick={session?.discard}>
          {texts.discard}
        </button>
        <button type="button" class="primary" onClick={session?.carryOver}>
          {texts.carryOver}
        </button>
      </div>
    </>
  );
}
