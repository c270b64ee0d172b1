import type { PluginManifest } from '@intray/core/api/routes/integrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../ui/select';
import { useChoices } from '../choices';
import type { ActionProps } from './action-props';
import { IntegrationSelect } from './integration-select';
import { TemplateField } from './template-field';

export function PluginSettings({ params, set }: ActionProps<'plugin'>): ReactNode {
  const { t } = useTranslation('workflow');
  const { integrations } = useChoices();
  const actionsOf = (id: string): PluginManifest['actions'] =>
    integrations.find((one) => one.id === id)?.plugin?.actions ?? [];
  const actions = actionsOf(params.integrationId);
  return (
    <>
      <IntegrationSelect
        kind="plugin"
        value={params.integrationId}
        onChange={(integrationId) =>
          set({ integrationId, action: actionsOf(integrationId)[0]?.name ?? '' })
        }
      />
      {actions.length > 0 && (
        <Select
          label={t('action')}
          options={actions.map(({ name, label }) => ({ value: name, label }))}
          value={params.action}
          onChange={(action) => action === params.action || set({ action, values: {} })}
        />
      )}
      {actions
        .find(({ name }) => name === params.action)
        ?.parameters.map(({ name, label, multiline }) => (
          <TemplateField
            key={name}
            label={label}
            multiline={multiline}
            value={params.values[name] ?? ''}
            onChange={(typed) => set({ values: { ...params.values, [name]: typed } })}
          />
        ))}
    </>
  );
}
