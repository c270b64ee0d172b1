import type { Api } from '@intray/core/api/client';
import type { Inbox, InboxColumn, OfferedColumn } from '@intray/core/api/routes/inboxes';
import { stepItem } from '@intray/core/designing/move';
import { limits } from '@intray/core/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../people/queries';
import { useRead } from '../../server/routes';
import { EditDialog } from '../../settings/edit-dialog';
import { IconButton } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { flex, Row, Stack } from '../../ui/layout';
import { Select } from '../../ui/select';
import { Text } from '../../ui/text';
import { TickList } from '../../ui/tick-list';
import { useColumnLabel } from '../column-label';

interface ColumnsProps {
  inboxId: string | undefined;
  columns: InboxColumn[];
  onChange: (columns: InboxColumn[]) => void;
}

function Columns({ inboxId, columns, onChange }: ColumnsProps): ReactNode {
  const { t } = useTranslation(['inboxes', 'ui']);
  const labelOf = useColumnLabel();
  const isOwn = ({ forms }: OfferedColumn): number =>
    Number(forms.some((form) => form.inboxId === inboxId));
  const options = (useRead('GET /inbox-columns').data?.items ?? [])
    .filter(({ key }) => !columns.some((column) => column.key === key))
    .sort((one, other) => isOwn(other) - isOwn(one))
    .map((value) => ({
      value,
      label: `${labelOf(value)} (${value.forms.map(({ name }) => name).join(', ')})`,
    }));

  return (
    <Stack gap={1}>
      <Text variant="label">{t('settings.columns')}</Text>
      <Hint>{columns.length === 0 && t('settings.columnsHint')}</Hint>
      {columns.map((column, index) => (
        <Row key={column.key} gap={0}>
          <Text numberOfLines={1} style={flex.fill}>
            {labelOf(column)}
          </Text>
          {index > 0 && (
            <IconButton
              label={t('ui:moveUp', { name: labelOf(column) })}
              icon={ArrowUp}
              onPress={() => onChange(stepItem(columns, index, -1))}
            />
          )}
          <IconButton
            label={t('ui:remove', { name: labelOf(column) })}
            icon={X}
            onPress={() => onChange(columns.filter((other) => other !== column))}
          />
        </Row>
      ))}
      {options.length > 0 && columns.length < limits.columns && (
        <Select
          label={t('settings.anotherColumn')}
          isLabelHidden
          prompt={t('settings.addColumn')}
          options={options}
          value={undefined}
          onChange={(column) => onChange([...columns, column])}
        />
      )}
    </Stack>
  );
}

export function InboxDialog({ inbox, onClose }: { inbox?: Inbox; onClose: () => void }): ReactNode {
  const { t } = useTranslation('inboxes');
  const [groupIds, setGroupIds] = useState(inbox?.groupIds ?? []);
  const [columns, setColumns] = useState(inbox?.columns ?? []);
  const params = inbox && { id: inbox.id };

  function save(api: Api, name: string): Promise<unknown> {
    const body = { name, groupIds, columns: columns.map(({ key }) => key) };
    return params ? api('PUT /inboxes/{id}', { params, body }) : api('POST /inboxes', { body });
  }

  return (
    <EditDialog
      title={inbox?.name ?? t('settings.new')}
      name={inbox?.name}
      save={save}
      remove={params && { run: (api) => api('DELETE /inboxes/{id}', { params }) }}
      onClose={onClose}
    >
      <TickList
        label={t('settings.owners')}
        hint={t('settings.ownersHint')}
        options={useGroups()}
        chosen={groupIds}
        onChange={setGroupIds}
      />
      <Columns inboxId={inbox?.id} columns={columns} onChange={setColumns} />
    </EditDialog>
  );
}
