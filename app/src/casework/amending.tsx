import { amend } from '@intray/core/amending/amend';
import { asChanges, differences } from '@intray/core/amending/differences';
import type { Opening } from '@intray/core/amending/openings';
import { createAmendingSession, type AmendingSession } from '@intray/core/amending/session';
import type { Given } from '@intray/core/answers/answers';
import { matchesPattern } from '@intray/core/answers/patterns';
import type { SentAmendment } from '@intray/core/api/deeds';
import { dayIn } from '@intray/core/calendar/time-zones';
import { readablePart } from '@intray/core/encryption/readable';
import type { SealedAmendment } from '@intray/core/encryption/unseal';
import type { Voice } from '@intray/core/filling/items';
import { voiceOf } from '@intray/core/filling/voice';
import { findField } from '@intray/core/forms/fields';
import { formLocaliser } from '@intray/core/forms/form-language';
import { settleOffice } from '@intray/core/forms/office';
import { builtInTexts } from '@intray/core/respondent-texts/catalogue';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyring } from '../encryption/queries';
import { Items } from '../filling/items';
import { SurroundingsProvider, type Control } from '../filling/surroundings';
import { useServices } from '../platform/services';
import { useMember } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import type { CaseProps } from './case-props';

export interface Amending {
  session: AmendingSession;
  voice: Voice;
  /** What the server may know of the changes so far. */
  changes: () => Given;
  /** Uploads the new files, and gives what to send; or shows what is wrong. */
  finish: () => Promise<SentAmendment | undefined>;
}

export function useAmending(
  { submission, design: { definition } }: CaseProps,
  opening: Opening,
): Amending {
  const { i18n } = useTranslation();
  const api = useApi();
  const services = useServices();
  const { timeZone } = useMember().organisation;
  const { id, formId, ciphertext } = submission;
  const held = useKeyring(Boolean(ciphertext)).data;
  const keyring = ciphertext ? held : undefined;
  const [{ session, voice }] = useState(() => {
    // Numbers and dates are typed as the clerk reads them, whatever languages the form has.
    const { language } = i18n;
    const own = {
      ...voiceOf(definition, language, builtInTexts([language])),
      localise: formLocaliser(definition, language),
    };
    const means = {
      voice: own,
      matchesPattern,
      today: dayIn(timeZone, new Date()),
      newId: () => services.newId(),
    };
    return {
      session: createAmendingSession(opening, submission.values, means),
      voice: own,
    };
  });

  const readable = (given: Given): Given =>
    Object.fromEntries(
      Object.entries(given).filter(
        ([key]) => !ciphertext || findField(readablePart(definition), key),
      ),
    );

  async function finish(): Promise<SentAmendment | undefined> {
    if (!session.check()) return undefined;
    const fileIds = await session.upload(async (fileId, bytes) =>
      api('PUT /public/forms/{id}/files/{fileId}', {
        params: { id: formId, fileId },
        body: keyring ? await keyring.sealFile(bytes) : bytes,
      }),
    );
    if (!keyring) return { values: readable(session.changes()) };

    // The server cannot merge into a ciphertext, so the changes go onto the item as it is by now.
    const { values: latest } = await keyring.unseal(submission, definition);
    const values = settleOffice(
      definition,
      amend(opening, latest, { ...latest, ...session.changes() }).values,
    );
    const sealed: SealedAmendment = { id, values };
    return {
      values: readable(asChanges(differences(latest, values))),
      ciphertext: await keyring.sealText(JSON.stringify(sealed)),
      fileIds,
    };
  }

  return { session, voice, changes: () => readable(session.changes()), finish };
}

export function AmendedFields({ session, voice }: Pick<Amending, 'session' | 'voice'>): ReactNode {
  const { items, summary } = useSyncExternalStore(session.subscribe, session.view);
  const surroundings = useMemo(
    () => ({
      voice,
      editing: session,
      isNarrow: true,
      controls: new Map<string, Control | null>(),
    }),
    [voice, session],
  );
  const firstProblem = summary?.links[0]?.id;
  useEffect(
    () => surroundings.controls.get(firstProblem ?? '')?.focus(),
    [surroundings, firstProblem],
  );
  if (items.length === 0) return null;
  return (
    <SurroundingsProvider value={surroundings}>
      <Items items={items} />
    </SurroundingsProvider>
  );
}
