import type { FormSummary } from '@intray/core/api/routes/forms';
import { searchFor } from '@intray/core/languages/fold';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceLink } from '../filling/device-link';
import { useIsOnline } from '../server/connection';
import { Loaded } from '../server/loaded';
import { useFormats } from '../shell/formats';
import { useLink } from '../shell/links';
import { to, type FormsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useSearch } from '../shell/search';
import { useMay, useMember } from '../sign-in/queries';
import { useSession } from '../sign-in/session';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { Tone } from '../ui/palette';
import { Table, TableRow, type Column } from '../ui/table';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { FirstSteps } from './first-steps';
import { ImportButton } from './import-button';
import { NewFormDialog } from './new-form-dialog';
import { useForms } from './queries';

const STATUS_TONES: Record<FormSummary['status'], Tone> = {
  draft: 'grey',
  published: 'green',
  archived: 'amber',
};

function FormRow({ form, columns }: { form: FormSummary; columns: Column[] }): ReactNode {
  const { t } = useTranslation('forms');
  const mayReadDrafts = useMay('readDrafts');
  const isOnline = useIsOnline();
  // The designer needs the server, while a published form can be filled in offline.
  const opensDesigner = mayReadDrafts && (isOnline || form.status !== 'published');
  const link = useLink(opensDesigner ? to.form(form.id) : to.fill(form.id));
  const name = (
    <Text variant="label" numberOfLines={1}>
      {form.name}
    </Text>
  );
  const status = <Badge label={t(`status.${form.status}`)} tone={STATUS_TONES[form.status]} />;
  const version = t('versionNumber', { version: form.version });
  const languages = t('languageCount', { count: form.languages.length });
  const changed = useFormats().age(form.updatedAt);
  return (
    <TableRow
      {...link}
      columns={columns}
      cells={[name, status, version, languages, changed]}
      compact={{
        title: name,
        titleEnd: changed,
        detail: `${version} · ${languages}`,
        detailEnd: status,
      }}
    />
  );
}

function FormTable({ forms }: { forms: FormSummary[] }): ReactNode {
  const { t } = useTranslation('forms');
  const columns: Column[] = [
    { title: t('name') },
    { title: t('columns.status'), width: 110 },
    { title: t('columns.version'), width: 84 },
    { title: t('columns.languages'), width: 96 },
    { title: t('columns.changed'), width: 92, isQuiet: true },
  ];
  if (forms.length === 0) return <EmptyState icon={SearchX} title={t('noMatch')} />;
  return (
    <Table
      columns={columns}
      items={forms}
      row={(form) => <FormRow form={form} columns={columns} />}
    />
  );
}

function TrialEnded(): ReactNode {
  const { t } = useTranslation(['server', 'settings']);
  const link = useLink(to.settingsSection('organisation'));
  const mayUpgrade = useMay('administer');
  if (useMember().organisation.plan !== 'expired') return null;
  return (
    <Banner isFlush tone="amber" message={t('errors.trial_expired')}>
      {mayUpgrade && <Button label={t('settings:askForUpgrade')} {...link} />}
    </Banner>
  );
}

export function FormsScreen({
  route,
  navigation,
}: NativeStackScreenProps<FormsRoutes, 'Forms'>): ReactNode {
  const { t } = useTranslation(['forms', 'shell']);
  const { isSplit } = useTheme();
  const query = useForms();
  const { frame } = useSession().state();
  const mayDesign = useMay('design');
  const [isCreating, setIsCreating] = useState(false);
  const search = useSearch(t('search'), route.params?.q, (q) => navigation.setParams({ q }));

  const isOnline = useIsOnline();
  const waysToStart = (isIconOnly: boolean): ReactNode =>
    mayDesign &&
    isOnline && (
      <>
        <ImportButton isIconOnly={isIconOnly} />
        <Button
          variant="primary"
          label={t('newForm')}
          icon={Plus}
          isIconOnly={isIconOnly}
          onPress={() => setIsCreating(true)}
        />
      </>
    );
  const actions = (
    <>
      {search.inHeader}
      {!frame && <DeviceLink />}
      {waysToStart(!isSplit)}
    </>
  );

  return (
    <Screen title={t('shell:forms')} actions={Boolean(query.data?.length) && actions}>
      {search.underHeader}
      <TrialEnded />
      {mayDesign && !frame && <FirstSteps onCreate={() => setIsCreating(true)} />}
      <Loaded query={query}>
        {(forms) =>
          forms.length > 0 ? (
            <FormTable forms={forms.filter(({ name }) => searchFor(search.text)(name))} />
          ) : (
            <EmptyState
              icon={FileText}
              title={mayDesign ? t('empty') : t('nothingToFill')}
              message={mayDesign ? t('emptyHint') : t('nothingToFillHint')}
            >
              {waysToStart(false)}
            </EmptyState>
          )
        }
      </Loaded>
      {isCreating && <NewFormDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
