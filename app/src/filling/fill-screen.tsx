import { problemsOf } from '@intray/core/answers/check';
import { matchesPattern } from '@intray/core/answers/patterns';
import type { PublicForm } from '@intray/core/api/routes/respondents';
import type { Me } from '@intray/core/api/routes/sign-in';
import { localDay } from '@intray/core/calendar/days';
import { needsCipher, sealedDraft } from '@intray/core/encryption/sealed-draft';
import { draftIn, type DraftStore } from '@intray/core/filling/draft';
import { createFillingSession, type FillingSession } from '@intray/core/filling/session';
import { formLanguage } from '@intray/core/forms/form-language';
import { toPaperDefinition } from '@intray/core/forms/paper-definition';
import { formatDate } from '@intray/core/notation/dates';
import { respondentTexts } from '@intray/core/respondent-texts/catalogue';
import { wordClosure } from '@intray/core/respondent-texts/wording';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import {
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { PaperEntryDialog } from '../casework/paper-entry-dialog';
import { useServices } from '../platform/services';
import { Loaded } from '../server/loaded';
import type { FormsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useUrlMirror } from '../shell/url-state';
import { ME } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/layout';
import { DeviceLink } from './device-link';
import { Door } from './door';
import { FillView } from './fill-view';
import { openForm } from './kept-forms';
import { LanguageMenu } from './language-menu';
import { draftPrefix, useSender } from './outbox';

interface FillingProps {
  form: PublicForm;
  language: string;
  pass: string | undefined;
  /** Besides the form's id, the link may name a refused entry to edit, or bring answers. */
  params: FormsRoutes['Fill'];
  onBack: () => void;
}

function useFillingSession(
  { form, language, pass, params }: FillingProps,
  draft: DraftStore,
): FillingSession {
  const services = useServices();
  const { outbox } = useSender();
  const [session] = useState(() =>
    createFillingSession(form, language, {
      outbox,
      pass,
      prefill: { ...params },
      onBehalf: Boolean(params.receivedOn),
      entryId: params.entryId,
      draft,
      textsIn: (tag) => respondentTexts(form.definition, tag),
      loadValidator: () => Promise.resolve({ matchesPattern, problemsOf }),
      today: () => params.receivedOn ?? localDay(new Date()),
      newId: () => services.newId(),
    }),
  );
  useLayoutEffect(() => {
    // Paper entry starts with an empty form instead of the previous confirmation.
    if (params.receivedOn && !draft.load()?.entries) draft.save(undefined);
    const stopWatching = session.resume();
    return () => {
      stopWatching();
      // Once its reference has been shown, the confirmation is not restored on the next visit.
      if (session.view().confirmation?.reference && !draft.load()?.entries) draft.save(undefined);
    };
  }, [session, draft, params.receivedOn]);
  return session;
}

function Filling(props: FillingProps): ReactNode {
  const { form, params, pass } = props;
  const { owner, cipher } = useSender();
  const key =
    draftPrefix(owner) +
    [form.id, params.entryId, pass && form.respondent?.email, params.receivedOn].join(' ').trim();
  const plain = draftIn(useServices().lasting, key);
  const [enabled] = useState(() => needsCipher(form, plain));
  const sealed = useQuery({
    queryKey: ['sealed draft', useId()],
    queryFn: async () => sealedDraft(plain, await cipher()),
    enabled,
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
  });
  return enabled ? (
    <Loaded query={sealed}>{(draft) => <OpenDraft {...props} draft={draft} />}</Loaded>
  ) : (
    <OpenDraft {...props} draft={plain} />
  );
}

function OpenDraft({ draft, ...props }: FillingProps & { draft: DraftStore }): ReactNode {
  const { form, onBack } = props;
  const { receivedOn } = props.params;
  const { t, i18n } = useTranslation('casework');
  const baseSession = useFillingSession(props, draft);
  const [isPaperDialogOpen, setIsPaperDialogOpen] = useState(false);
  // Each paper form needs its own date of receipt and language.
  const session = useMemo(
    () =>
      receivedOn ? { ...baseSession, startAgain: () => setIsPaperDialogOpen(true) } : baseSession,
    [baseSession, receivedOn],
  );
  const voice = useSyncExternalStore(session.subscribe, () => session.view().voice);
  const step = useSyncExternalStore(session.subscribe, () => session.view().step);
  const isBlank = useSyncExternalStore(
    session.subscribe,
    () => !session.view().confirmation && session.view().draft === 'none',
  );
  useUrlMirror('step', step, (visited) => visited && session.goTo(visited), Boolean);
  const actions = (
    <Row gap={0}>
      <LanguageMenu
        variant="quiet"
        languages={form.definition.languages}
        language={voice.language}
        onChange={session.setLanguage}
      />
      <DeviceLink />
    </Row>
  );
  return (
    <Screen title={form.organisation.name} isSmall onBack={onBack} actions={actions} worksOffline>
      {receivedOn ? (
        <Banner
          isFlush
          tone="blue"
          message={t('enter.banner', { day: formatDate(receivedOn, i18n.language) })}
        />
      ) : null}
      {isPaperDialogOpen && (
        <PaperEntryDialog
          filterForm={({ id }) => id === form.id}
          onStart={baseSession.startAgain}
          onClose={() => setIsPaperDialogOpen(false)}
        />
      )}
      {form.closed && isBlank ? (
        <EmptyState icon={Lock} title={wordClosure(form, voice)} />
      ) : (
        <FillView session={session} {...form.organisation} />
      )}
    </Screen>
  );
}

/** Omits `respondent`, which would be the clerk, and `closed`, which does not apply to paper. */
function toPaperForm(form: PublicForm): PublicForm {
  return {
    ...form,
    definition: toPaperDefinition(form.definition),
    respondent: undefined,
    closed: undefined,
  };
}

export function FillScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<FormsRoutes, 'Fill'>): ReactNode {
  const { t } = useTranslation('shell');
  const services = useServices();
  const { owner, apiWith } = useSender();
  const ownLanguage = useQueryClient().getQueryData<Me>(ME)?.language;
  const [pass, setPass] = useState<string>();
  const query = useQuery({
    queryKey: ['public form', params.formId, pass],
    // A form that was opened with someone's own pass is not kept for the next person.
    queryFn: () =>
      pass
        ? apiWith(pass)('GET /public/forms/{id}', { params: { id: params.formId } })
        : openForm(apiWith(), services, owner, params.formId),
    select: params.receivedOn ? toPaperForm : undefined,
    networkMode: 'always',
  });
  const onBack = (): void => navigation.goBack();
  const frame = (content: ReactNode): ReactNode => (
    <Screen title={t('forms')} onBack={onBack}>
      {content}
    </Screen>
  );
  return (
    <Loaded query={query} frame={frame}>
      {(form) => {
        const language = formLanguage(form.definition, [
          params.respondentLanguage,
          ownLanguage,
          ...services.languages,
          form.organisation.defaultLanguage,
        ]);
        if (form.signIn) return frame(<Door form={form} language={language} onPass={setPass} />);
        return (
          <Filling
            key={`${form.id} ${form.version} ${params.entryId} ${params.receivedOn} ${params.respondentLanguage}`}
            {...{ form, language, pass, params, onBack }}
          />
        );
      }}
    </Loaded>
  );
}
