import type { FormSettings } from '@intray/core/forms/form-file';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextFields } from '../designer/properties/text-fields';
import { NumberField } from '../designer/typed-fields';
import { useDefinition, useEditor, useEditorState } from '../drafting/editor-context';
import { useErrorToast } from '../server/errors';
import { useChange, useRead } from '../server/routes';
import { Panel, Panels } from '../settings/section';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Select } from '../ui/select';
import { TextField } from '../ui/text-field';
import { FormActions } from './form-actions';
import { MomentField } from './moment-field';
import { useReaders } from './readers';

const ACCESS = ['public', 'email', 'members'] as const;

function Receiving(): ReactNode {
  const { t } = useTranslation(['forms', 'ui']);
  const editor = useEditor();
  const form = useEditorState((state) => state.form);
  const inboxes = useRead('GET /design-choices').data?.inboxes ?? [];
  const [inboxId, setInboxId] = useState(form.inboxId);
  const [prefix, setPrefix] = useState(form.prefix);
  const [settings, setSettings] = useState(form.settings);
  const set = (change: FormSettings): void => setSettings({ ...settings, ...change });
  const saving = useChange(() => editor.changeSettings({ inboxId, prefix, settings }), {
    toast: t('ui:saved'),
    onError: useErrorToast(),
  });
  return (
    <Panel title={t('settings.receiving')}>
      <Select
        label={t('settings.access')}
        options={ACCESS.map((value) => ({ value, label: t(`access.${value}`) }))}
        value={settings.access ?? 'public'}
        onChange={(access) => set({ access })}
      />
      <Select
        label={t('settings.inbox')}
        hint={useReaders()(inboxId)}
        options={inboxes.map(({ id, name }) => ({ value: id, label: name }))}
        value={inboxId}
        onChange={setInboxId}
      />
      <TextField
        label={t('settings.prefix')}
        hint={`${new Date().getFullYear()}-${prefix}-000123`}
        value={prefix}
        onChange={(typed) => setPrefix(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''))}
        maxLength={10}
      />
      <MomentField
        label={t('settings.opensAt')}
        usualTime="00:00"
        value={settings.opensAt}
        onChange={(opensAt) => set({ opensAt })}
      />
      <MomentField
        label={t('settings.closesAt')}
        usualTime="23:59"
        value={settings.closesAt}
        onChange={(closesAt) => set({ closesAt })}
      />
      <NumberField
        label={t('settings.quota')}
        countsTo={1e9}
        value={settings.maxSubmissions}
        onChange={(maxSubmissions) => set({ maxSubmissions })}
      />
      <Row>
        <Button
          label={t('settings.save')}
          disabled={!prefix}
          isBusy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </Row>
    </Panel>
  );
}

function ConfirmationText(): ReactNode {
  const { t } = useTranslation('forms');
  const editor = useEditor();
  const definition = useDefinition();
  return (
    <Panel title={t('settings.afterSubmitting')}>
      <TextFields
        label={t('settings.confirmation')}
        hint={t('settings.confirmationHint')}
        multiline
        text={definition.confirmation}
        onChange={(confirmation) =>
          editor.change({ definition: { ...definition, confirmation } }, { topic: 'confirmation' })
        }
      />
    </Panel>
  );
}

export function SettingsTab(): ReactNode {
  return (
    <Panels>
      {useMay('publish') && <Receiving />}
      {useMay('design') && <ConfirmationText />}
      <FormActions />
    </Panels>
  );
}
