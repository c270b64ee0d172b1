import type { DescribedPage, Line } from '@intray/core/answers/describe';
import type { VNode } from 'preact';
import { Drawing } from '../fields/signature';
import { useSurroundings } from './surroundings';

export function Lines({ lines }: { lines: Line[] }): VNode {
  const { texts } = useSurroundings().voice;
  return (
    <dl>
      {lines.map((line) => (
        <div key={line.key} class={line.kind}>
          <dt>{line.label}</dt>
          <dd>
            {line.kind === 'group' && <Lines lines={line.lines} />}
            {line.kind === 'answer' && (
              <bdi class={line.text === undefined ? 'muted' : undefined}>
                {line.text ?? texts.notAnswered}
              </bdi>
            )}
            {line.kind === 'answer' && line.drawing && <Drawing path={line.drawing} />}
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function Review({ pages }: { pages: DescribedPage[] }): VNode {
  const { voice, session } = useSurroundings();
  return (
    <>
      {pages.map(({ key, label, lines }) => (
        <section key={key} class="review">
          <div class="bar">
            {label && <h2>{label}</h2>}
            <button type="button" class="link" onClick={() => session?.goTo(key)}>
              {voice.texts.change}
              {/* In a screen reader's list of buttons, each "Change" must say what it changes. */}
              <span class="unseen"> {label || lines[0]?.label}</span>
            </button>
          </div>
          <Lines lines={lines} />
        </section>
      ))}
    </>
  );
}
