import { applyAmendment } from '@intray/core/amending/amend';
import { diffAnswers, toPatch } from '@intray/core/amending/diff';
import type { EditScope } from '@intray/core/amending/scopes';
import { createAmendingSession, type AmendingSession } from '@intray/core/amending/session';
import type { Given } from '@intray/core/answers/answers';
import { matchesPattern } from '@intray/core/answers/patterns';
import type { AmendmentBody } from '@intray/core/api/commands';
import { dayIn } from '@intray/core/calendar/time-zones';
import { readablePart } from '@intray/core/encryption/readable';
import type { SealedAmendment } from '@intray/core/encryption/unseal';
import type { Voice } from '@intray/core/filling/items';
import { voiceOf } from '@intray/core/filling/voice';
import { findField } from '@intray/core/forms/fields';
import { formLocaliser } from '@intray/core/forms/form-language';
import { recomputeOfficeValues } from '@intray/core/forms/office';
import { builtInTexts } from '@intray/core/respondent-texts/catalogue';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyring } from '../encryption/queries';
import { Items } from '../filling/items';
import { SurroundingsProvider, type Control } from '../filling/surroundings';
import { useServices } from '../platform/services';
import { useMember } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import type { CaseDialogProps } from './case-props';

export interface AmendmentForm {
  session: AmendingSession;
  voice: Voice;
  /** Returns the changed values that may be sent unencrypted. */
  getReadablePatch: () => Given;
  /** Validates, uploads new files and returns the request body. Returns undefined if invalid. */
  buildAmendment: () => Promise<AmendmentBody | undefined>;
}

export function useAmendmentForm(
  { submission, design: { definition } }: CaseDialogProps,
  scope: EditScope,
): AmendmentForm {
  const { i18n } = useTranslation();
  const api = useApi();
  const services = useServices();
  const { timeZone } = useMember().organisation;
  const { id, formId, ciphertext } = submission;
  const deviceKeyring = useKeyring(Boolean(ciphertext)).data;
  const keyring = ciphertext ? deviceKeyring : undefined;
  const [{ session, voice }] = useState(() => {
    // Number and date formats follow the interface language, not the form language.
    const { language } = i18n;
    const staffVoice = {
      ...voiceOf(definition, language, builtInTexts([language])),
      localise: formLocaliser(definition, language),
    };
    const dependencies = {
      voice: staffVoice,
      matchesPattern,
      today: dayIn(timeZone, new Date()),
      newId: () => services.newId(),
    };
    return {
      session: createAmendingSession(scope, submission.values, dependencies),
      voice: staffVoice,
    };
  });

  const pickReadableValues = (patch: Given): Given =>
    Object.fromEntries(
      Object.entries(patch).filter(
        ([key]) => !ciphertext || findField(readablePart(definition), key),
      ),
    );

  async function buildAmendment(): Promise<AmendmentBody | undefined> {
    if (!session.validate()) return undefined;
    const fileIds = await session.uploadFiles(async (fileId, bytes) =>
      api('PUT /public/forms/{id}/files/{fileId}', {
        params: { id: formId, fileId },
        body: keyring ? await keyring.sealFile(bytes) : bytes,
      }),
    );
    if (!keyring) return { values: pickReadableValues(session.getPatch()) };

    // The server cannot merge into a ciphertext, so the changes are merged into the latest values
    // here.
    const { values: latestValues } = await keyring.unseal(submission, definition);
    const values = recomputeOfficeValues(
      definition,
      applyAmendment(scope, latestValues, { ...latestValues, ...session.getPatch() }).values,
    );
    const plaintext: SealedAmendment = { id, values };
    return {
      values: pickReadableValues(toPatch(diffAnswers(latestValues, values))),
      ciphertext: await keyring.sealText(JSON.stringify(plaintext)),
      fileIds,
    };
  }

  return {
    session,
    voice,
    getReadablePatch: () => pickReadableValues(session.getPatch()),
    buildAmendment,
  };
}

export function AmendmentFields({
  session,
  voice,
}: Pick<AmendmentForm, 'session' | 'voice'>): ReactNode {
  const { items, summary } = useSyncExternalStore(session.subscribe, session.getView);
  const surroundings = useMemo(
    () => ({
      voice,
      editor: session,
      isNarrow: true,
      controls: new Map<string, Control | null>(),
    }),
    [voice, session],
  );
  const firstErrorId = summary?.links[0]?.id;
  useEffect(
    () => surroundings.controls.get(firstErrorId ?? '')?.focus(),
    [surroundings, firstErrorId],
  );
  if (items.length === 0) return null;
  return (
    <SurroundingsProvider value={surroundings}>
      <Items items={items} />
    </SurroundingsProvider>
  );
}
