import type { Table } from '@intray/core/api/routes/integrations';
import { keyColumnOf } from '@intray/core/workflow/action-types';
import { suggestedColumns } from '@intray/core/workflow/placeholders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition } from '../../drafting/editor-context';
import { Loaded } from '../../server/loaded';
import { useRead } from '../../server/routes';
import { Banner } from '../../ui/banner';
import { Select } from '../../ui/select';
import type { ActionProps } from './action-props';
import { IntegrationSelect } from './integration-select';
import { TemplateField } from './template-field';

type Props = ActionProps<'dbWrite'>;

function Columns({ params, set, tables }: Props & { tables: Table[] }): ReactNode {
  const { t } = useTranslation('workflow');
  const definition = useDefinition();
  const columnsOf = (table: string): string[] =>
    tables.find(({ name }) => name === table)?.columns ?? [];
  const columns = new Set([...columnsOf(params.table), ...Object.keys(params.columns)]);
  return (
    <>
      <Select
        label={t('table')}
        options={tables.map(({ name }) => ({ value: name, label: name }))}
        value={params.table}
        onChange={(table) =>
          table === params.table ||
          set({ table, columns: suggestedColumns(columnsOf(table), definition) })
        }
      />
      {params.table !== '' && !keyColumnOf(params) && (
        <Banner tone="amber" message={t('keyColumn')} />
      )}
      {[...columns].map((column) => (
        <TemplateField
          key={column}
          label={column}
          value={params.columns[column] ?? ''}
          onChange={(template) => set({ columns: { ...params.columns, [column]: template } })}
        />
      ))}
    </>
  );
}

function Tables(props: Props): ReactNode {
  return (
    <Loaded
      query={useRead('GET /integrations/{id}/tables', {
        params: { id: props.params.integrationId },
      })}
    >
      {({ items }) => <Columns {...props} tables={items} />}
    </Loaded>
  );
}

export function DatabaseSettings({ params, set }: Props): ReactNode {
  return (
    <>
      <IntegrationSelect
        kind="database"
        value={params.integrationId}
        onChange={(integrationId) => set({ integrationId })}
      />
      {params.integrationId !== '' && <Tables params={params} set={set} />}
    </>
  );
}
