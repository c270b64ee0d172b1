import type { AmendingSession, AmendingView } from '@intray/core/amending/session';
import type { PublicCase } from '@intray/core/api/routes/cases';
import type { VNode } from 'preact';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { Items } from '../fields/items';
import { ProblemSummary } from '../page/problem-summary';
import { SurroundingsContext, useSurroundings } from '../page/surroundings';
import type { CaseServices } from './case-data';

interface Props {
  publicCase: PublicCase;
  services: CaseServices | undefined;
  onSent: (corrected: PublicCase) => void;
}

export function Correction({ publicCase, services, onSent }: Props): VNode {
  const outer = useSurroundings();
  const { voice } = outer;
  const { texts } = voice;
  const [session, setSession] = useState<AmendingSession>();
  const [view, setView] = useState<AmendingView>();
  const [attempt, setAttempt] = useState<{ isSending?: boolean; hasFailed?: boolean }>();
  const surroundings = useMemo(() => ({ ...outer, editing: session }), [outer, session]);

  useEffect(() => {
    services?.startCorrection(publicCase, voice).then(
      (started) => {
        started.subscribe(() => setView(started.view()));
        setView(started.view());
        setSession(started);
      },
      () => setAttempt({ hasFailed: true }),
    );
  }, [services, publicCase, voice]);
  useEffect(() => document.querySelector<HTMLElement>('.summary')?.focus(), [attempt]);

  function send(event: Event): void {
    event.preventDefault();
    if (!services || !session || attempt?.isSending) return;
    const isSound = session.check();
    setAttempt({ isSending: isSound });
    if (isSound)
      services.sendCorrection(session).then(onSent, () => setAttempt({ hasFailed: true }));
  }

  return (
    <form class="request" novalidate onSubmit={send}>
      <h2>{texts.correctionAsked}</h2>
      <p class="prose" dir="auto">
        {publicCase.request?.text}
      </p>
      {attempt?.hasFailed && <ProblemSummary title={texts.tryAgain} links={[]} />}
      {view && (
        <SurroundingsContext.Provider value={surroundings}>
          {view.summary && <ProblemSummary {...view.summary} />}
          <Items items={view.items} />
          <div class="buttons">
            <button type="submit" class="primary" aria-disabled={attempt?.isSending}>
              {attempt?.isSending ? texts.sending : texts.sendCorrection}
            </button>
          </div>
        </SurroundingsContext.Provider>
      )}
    </form>
  );
}
