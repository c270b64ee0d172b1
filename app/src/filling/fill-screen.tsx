import { matchesPattern } from '@intray/core/answers/patterns';
import type { PublicForm } from '@intray/core/api/routes/respondents';
import { localDay } from '@intray/core/calendar/days';
import { draftIn } from '@intray/core/filling/draft';
import { createFillingSession, type FillingSession } from '@intray/core/filling/session';
import { formLanguage } from '@intray/core/forms/form-language';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import { wordClosure } from '@intray/core/respondent-texts/wording';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../platform/services';
import { Loaded } from '../server/loaded';
import type { FormsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useUrlMirror } from '../shell/url-state';
import { useMe, useMember } from '../sign-in/queries';
import { useApi } from '../sign-in/session';
import { EmptyState } from '../ui/empty-state';
import { FillView } from './fill-view';
import { LanguageMenu } from './language-menu';
import { useOutbox } from './outbox';

function useFillingSession(form: PublicForm): FillingSession {
  const services = useServices();
  const outbox = useOutbox();
  const member = useMember();
  const wishes = [useMe().language, ...services.languages, form.organisation.defaultLanguage];
  const [session] = useState(() =>
    createFillingSession(form, formLanguage(form.definition, wishes), {
      outbox,
      draft: draftIn(services.storage, `intray draft ${member.id} ${form.id}`),
      textsIn: (language) => respondentTexts(form.definition, language),
      patternEngine: () => Promise.resolve(matchesPattern),
      today: () => localDay(new Date()),
      newId: () => services.newId(),
    }),
  );
  useLayoutEffect(() => session.resume(), [session]);
  return session;
}

function Filling({ form, onBack }: { form: PublicForm; onBack: () => void }): ReactNode {
  const session = useFillingSession(form);
  const language = useSyncExternalStore(session.subscribe, () => session.view().voice.language);
  const { languages } = form.definition;
  const step = useSyncExternalStore(session.subscribe, () => session.view().step);
  useUrlMirror('step', step, (visited) => visited && session.goTo(visited), Boolean);
  return (
    <Screen
      title={form.organisation.name}
      isSmall
      onBack={onBack}
      actions={
        <LanguageMenu variant="quiet" {...{ languages, language }} onChange={session.setLanguage} />
      }
    >
      {form.closed && !session.view().confirmation ? (
        <EmptyState icon={Lock} title={wordClosure(form, session.view().voice)} />
      ) : (
        <FillView session={session} {...form.organisation} />
      )}
    </Screen>
  );
}

export default function FillScreen({
  route,
  navigation,
}: NativeStackScreenProps<FormsRoutes, 'Fill'>): ReactNode {
  const { t } = useTranslation('shell');
  const api = useApi();
  const id = route.params.formId;
  const query = useQuery({
    queryKey: ['public form', id],
    queryFn: () => api('GET /public/forms/{id}', { params: { id } }),
  });
  const goBack = (): void => navigation.goBack();
  return (
    <Loaded
      query={query}
      frame={(state) => (
        <Screen title={t('forms')} onBack={goBack}>
          {state}
        </Screen>
      )}
    >
      {(form) => <Filling key={`${form.id} ${form.version}`} form={form} onBack={goBack} />}
    </Loaded>
  );
}
