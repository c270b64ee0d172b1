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
  onSent: (updatedCase: PublicCase) => void;
}

export function CorrectionForm({ publicCase, services, onSent }: Props): VNode {
  const parentContext = useSurroundings();
  const { voice } = parentContext;
  const { texts } = voice;
  const [session, setSession] = useState<AmendingSession>();
  const [view, setView] = useState<AmendingView>();
  const [attempt, setAttempt] = useState<{ isSending?: boolean; hasFailed?: boolean }>();
  const surroundings = useMemo(
    () => ({ ...parentContext, editor: session }),
    [parentContext, session],
  );

  useEffect(() => {
    services?.startCorrection(publicCase, voice).then(
      (newSession) => {
        newSession.subscribe(() => setView(newSession.getView()));
        setView(newSession.getView());
        setSession(newSession);
      },
      () => setAttempt({ hasFailed: true }),
    );
  }, [services, publicCase, voice]);
  useEffect(() => document.querySelector<HTMLElement>('.summary')?.focus(), [attempt]);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    if (!services || !session || attempt?.isSending) return;
    const isValid = session.validate();
    setAttempt({ isSending: isValid });
    if (isValid)
      services.sendCorrection(session).then(onSent, () => setAttempt({ hasFailed: true }));
  }

  return (
    <form class="request" novalidate onSubmit={handleSubmit}>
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
