import { problemsOf } from '@intray/core/answers/check';
import { matchesPattern, patternFault } from '@intray/core/answers/patterns';
import type { Api } from '@intray/core/api/client';
import type { NewSubmission } from '@intray/core/api/routes/respondents';
import { localDay } from '@intray/core/calendar/days';
import { createFillingSession, type FillingSession } from '@intray/core/filling/session';
import { formLanguage } from '@intray/core/forms/form-language';
import type { Definition } from '@intray/core/forms/schema';
import type { Bytes } from '@intray/core/outbox/entries';
import { memoryStore } from '@intray/core/outbox/memory-store';
import { createOutbox } from '@intray/core/outbox/outbox';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import X from 'lucide-react-native/icons/x';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { useMember } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/button';
import { Header } from '../ui/header';
import { Overlay } from '../ui/overlay';
import { FillView } from './fill-view';
import { LanguageMenu } from './language-menu';

/** A session whose submission goes to `onSubmit` and nowhere else. */
function useTrialSession({ definition, onSubmit, firstStep }: Props): FillingSession {
  const { language } = useTranslation().i18n;
  const services = useServices();
  const [session] = useState(() => {
    const receive = (
      _route: string,
      { body }: { body: NewSubmission | Bytes },
    ): Promise<unknown> => {
      if (!ArrayBuffer.isView(body)) onSubmit?.(body);
      return Promise.resolve({ reference: `${new Date().getFullYear()}-TEST-000000` });
    };
    const trial = createFillingSession(
      { id: 'trial', version: 0, definition },
      formLanguage(definition, [language]),
      {
        outbox: createOutbox(memoryStore(), () => receive as Api),
        draft: { load: () => undefined, save: () => false },
        textsIn: (tag) => respondentTexts(definition, tag),
        loadValidator: () =>
          Promise.resolve({
            problemsOf,
            matchesPattern: (pattern, text) =>
              patternFault(pattern) !== undefined || matchesPattern(pattern, text),
          }),
        today: () => localDay(new Date()),
        newId: () => services.newId(),
      },
    );
    if (firstStep) trial.goTo(firstStep);
    return trial;
  });
  return session;
}

interface Props {
  title: string;
  definition: Definition;
  firstStep?: string;
  onSubmit?: (submission: NewSubmission) => void;
  onClose: () => void;
}

/** A form to fill in without storing anything. */
export function Trial(props: Props): ReactNode {
  const { title, definition, onClose } = props;
  const { t } = useTranslation(['designer', 'ui']);
  const session = useTrialSession(props);
  const language = useSyncExternalStore(session.subscribe, () => session.view().voice.language);
  const actions = (
    <>
      <LanguageMenu
        variant="quiet"
        languages={definition.languages}
        language={language}
        onChange={session.setLanguage}
      />
      <IconButton label={t('ui:close')} icon={X} onPress={onClose} />
    </>
  );
  return (
    <Overlay dims isTall label={title} placement={{ width: 780 }} onClose={onClose}>
      <Header title={title} level={2} isSmall actions={actions} />
      <Banner isFlush tone="blue" message={t('nothingStored')} />
      <FillView session={session} accent={useMember().organisation.accent} />
    </Overlay>
  );
}
