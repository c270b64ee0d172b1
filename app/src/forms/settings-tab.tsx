import type { FormSettings } from '@intray/core/forms/form-file';
import { PREFIX_PATTERN } from '@intray/core/forms/identifiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition, useEditor, useEditorState } from '../drafting/editor-context';
import { TextFields } from '../drafting/text-fields';
import { RetentionPanel } from '../privacy/retention-panel';
import { useMay } from '../sign-in/queries';
import { Hint } from '../ui/labelled';
import { Panel, Panels } from '../ui/panels';
import { ParsedField } from '../ui/parsed-field';
import { asOptions, Select } from '../ui/select';
import { Switch } from '../ui/switch';
import { NumberField } from '../ui/typed-fields';
import { useChoices } from '../workflow/choices';
import { FormActions } from './form-actions';
import { MomentField } from './moment-field';
import { useReaders } from './readers';

const ACCESS = ['public', 'email', 'members'] as const;

function Receiving(): ReactNode {
  const { t } = useTranslation(['forms', 'ui']);
  const editor = useEditor();
  const { inboxId, prefix, settings } = useEditorState((state) => state.form);
  const { inboxes } = useChoices();
  const set = (change: FormSettings): void =>
    editor.changeSettings({ settings: { ...settings, ...change } });
  return (
    <Panel title={t('settings.receiving')}>
      <Hint>{t('settings.atOnce')}</Hint>
      <Select
        label={t('settings.access')}
        options={ACCESS.map((value) => ({ value, label: t(`access.${value}`) }))}
        value={settings.access ?? 'public'}
        onChange={(access) => set({ access })}
      />
      <Select
        label={t('settings.inbox')}
        hint={useReaders()(inboxId)}
        options={asOptions(inboxes)}
        value={inboxId}
        onChange={(chosen) => editor.changeSettings({ inboxId: chosen })}
      />
      <ParsedField
        label={t('settings.prefix')}
        hint={`${new Date().getFullYear()}-${prefix}-000123`}
        value={prefix}
        spell={String}
        parse={(typed) =>
          PREFIX_PATTERN.test(typed.toUpperCase())
            ? { value: typed.toUpperCase() }
            : { error: t('settings.notAPrefix') }
        }
        onChange={(typed) => editor.changeSettings({ prefix: typed })}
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

function Encrypting(): ReactNode {
  const { t } = useTranslation(['encryption', 'settings']);
  const editor = useEditor();
  const definition = useDefinition();
  return (
    <Panel title={t('settings:sections.encryption')}>
      <Switch
        label={t('encrypt')}
        hint={t('encryptHint')}
        isOn={Boolean(definition.encrypted)}
        onChange={(encrypted) => editor.change({ definition: { ...definition, encrypted } })}
      />
    </Panel>
  );
}

export function SettingsTab(): ReactNode {
  const formId = useEditorState(({ form }) => form.id);
  return (
    <Panels>
      {useMay('publish') && <Receiving />}
      {useMay('design') && <ConfirmationText />}
      {useMay('design') && <Encrypting />}
      {useMay('administer') && <RetentionPanel formId={formId} />}
      <FormActions />
    </Panels>
  );
}
