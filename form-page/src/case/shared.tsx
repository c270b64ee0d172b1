/** The documents and messages that are shared with the respondent. */
import type { PublicCase } from '@intray/core/api/routes/cases';
import { formatDate } from '@intray/core/notation/dates';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Icon } from '../page/icon';
import { useSurroundings } from '../page/surroundings';
import type { CaseServices } from './case-data';

export function Documents({
  documents,
  services,
}: Pick<PublicCase, 'documents'> & { services?: CaseServices }): VNode | null {
  const { texts } = useSurroundings().voice;
  const [hasFailed, setHasFailed] = useState(false);
  if (documents.length === 0) return null;

  function downloadDocument(key: string): void {
    setHasFailed(false);
    services?.downloadDocument(key).catch(() => setHasFailed(true));
  }

  return (
    <section class="part">
      <h2>{texts.documents}</h2>
      {documents.map(({ key, name }) => (
        <button
          key={key}
          type="button"
          class="file"
          disabled={!services}
          onClick={() => downloadDocument(key)}
        >
          <Icon name="file" />
          <bdi>{name}</bdi>
        </button>
      ))}
      {hasFailed && (
        <p class="message" role="alert">
          {texts.tryAgain}
        </p>
      )}
    </section>
  );
}

export function Messages({ messages }: Pick<PublicCase, 'messages'>): VNode | null {
  const { texts, language } = useSurroundings().voice;
  if (messages.length === 0) return null;
  return (
    <section class="part">
      <h2>{texts.messages}</h2>
      <dl>
        {messages.map(({ day, text }, index) => (
          <div key={index}>
            <dt class="caption">{formatDate(day, language)}</dt>
            <dd class="prose" dir="auto">
              {text}
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
