import type { VNode } from 'preact';
import { Markdown } from '../fields/markdown';
import { Icon } from './icon';
import { useSurroundings } from './surroundings';

interface Props {
  title: string;
  /** The form's own words, as Markdown. */
  message: string;
  reference: string | undefined;
  caseLink?: string;
}

export function Confirmation({ title, message, reference, caseLink }: Props): VNode {
  const { voice, session } = useSurroundings();
  const { texts } = voice;
  return (
    <div class="confirmation">
      <span class={reference ? 'seal' : 'seal waiting'}>
        <Icon name={reference ? 'tick' : 'clock'} />
      </span>
      <p class="caption">{title}</p>
      <h1 tabindex={-1}>{reference ? texts.sentTitle : texts.queuedTitle}</h1>
      {reference && (
        <p class="reference">
          {texts.reference} <strong dir="ltr">{reference}</strong>
        </p>
      )}
      <p>{reference ? texts.sentBody : `${texts.queuedBody} ${texts.keepOpen}`}</p>
      {reference && message && <Markdown source={message} />}
      {caseLink && (
        <p class="follow">
          <a href={caseLink} target="_blank" rel="noreferrer">
            {texts.followCase}
          </a>
          <span class="caption">{texts.caseLinkHint}</span>
        </p>
      )}
      <button type="button" onClick={session?.startAgain}>
        {texts.again}
      </button>
    </div>
  );
}
