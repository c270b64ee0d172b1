import type { Api, DownloadedFile } from '@intray/core/api/client';
import type { Params } from '@intray/core/workflow/schema';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../drafting/editor-context';
import { TextFields } from '../../drafting/text-fields';
import { useDownload } from '../../server/download';
import { Button } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { Stack } from '../../ui/layout';
import { asOptions, Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { useChoices } from '../choices';
import type { ActionProps } from './action-props';
import { IntegrationSelect } from './integration-select';
import { TemplateTexts } from './template-field';

const FORMATS = ['pdf', 'docx', 'xml', 'xslOutput'] as const;

function WordLayout({ params, set }: ActionProps<'document'>): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'document' });
  const editor = useEditor();
  const templates = useChoices().integrations.filter(({ kind }) => kind === 'wordTemplate');
  const { mutate, isPending } = useDownload();
  const starter = (api: Api): Promise<DownloadedFile> =>
    editor
      .saveOrThrow()
      .then(() => api('GET /forms/{id}/word-template', { params: { id: editor.state().form.id } }));
  return (
    <Stack>
      <Select<string | undefined>
        label={t('layout')}
        hint={t('layoutHint')}
        options={[{ value: undefined, label: t('usualLayout') }, ...asOptions(templates)]}
        value={params.integrationId}
        onChange={(integrationId) => set({ integrationId })}
      />
      <Button
        variant="link"
        label={t('starter')}
        icon={Download}
        isBusy={isPending}
        onPress={() => mutate(starter)}
      />
    </Stack>
  );
}

export function DocumentSettings({ params, set }: ActionProps<'document'>): ReactNode {
  const { t } = useTranslation(['workflow', 'exporting']);
  const { format, integrationId } = params;
  return (
    <>
      <Select
        label={t('exporting:format')}
        options={FORMATS.map((value) => ({ value, label: t(`exporting:formats.${value}`) }))}
        value={format}
        onChange={(chosen) =>
          chosen === format || set({ format: chosen, integrationId: undefined })
        }
      />
      {format === 'docx' && <WordLayout params={params} set={set} />}
      {format === 'xslOutput' && (
        <IntegrationSelect
          kind="xsl"
          value={integrationId}
          onChange={(chosen) => set({ integrationId: chosen })}
        />
      )}
      <Switch
        label={t('document.isShared')}
        hint={t('document.isSharedHint')}
        isOn={Boolean(params.isShared)}
        onChange={(isShared) => set({ isShared })}
      />
      <TextFields
        label={t('document.title')}
        hint={t('document.titleHint')}
        text={params.title}
        onChange={(title) => set({ title })}
      />
      {(format === 'pdf' || (format === 'docx' && !integrationId)) && (
        <>
          <Hint>{t('document.letterHint')}</Hint>
          <TemplateTexts
            label={t('document.letter')}
            use="prose"
            multiline
            text={params.letter}
            onChange={(letter) => set({ letter })}
          />
        </>
      )}
    </>
  );
}

export function DocumentsSelect({
  params,
  set,
}: {
  params: Pick<Params<'email'>, 'documents'>;
  set: (change: Pick<Params<'email'>, 'documents'>) => void;
}): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'document' });
  const options = ([undefined, 'rule', 'all'] as const).map((value) => ({
    value,
    label: t(value ?? 'none'),
  }));
  return (
    <Select
      label={t('attach')}
      options={options}
      value={params.documents}
      onChange={(documents) => set({ documents })}
    />
  );
}
