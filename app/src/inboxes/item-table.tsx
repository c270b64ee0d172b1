import { CommonActions, StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { to } from '../shell/routes';
import { Stack } from '../ui/layout';
import { Table } from '../ui/table';
import { useTheme } from '../ui/theme';
import { Tick } from '../ui/tick';
import { useDesk, type ListedItem } from './desk';
import { fitColumns, useItemColumns, type ItemColumn } from './item-columns';
import { ItemRow, type Opening } from './item-row';
import type { ItemSelection } from './selection';

interface Props {
  items: ListedItem[];
  /** Without one, the rows have no boxes to tick. */
  selection: ItemSelection | undefined;
  onEndReached: () => void;
  onScrolled: (isScrolled: boolean) => void;
}

export function ItemTable({ items, selection, ...table }: Props): ReactNode {
  const { t } = useTranslation('inboxes');
  const { isSplit } = useTheme();
  const { inboxId, inbox, openId, filter, narrow } = useDesk();
  const shown = inbox?.columns ?? [];
  const current = filter.sort ?? '-received';
  const [width, setWidth] = useState(Infinity);
  const availableColumns = useItemColumns(shown, items).filter(
    ({ name }) => name !== 'due' || /^-?due$/.test(current) || items.some(({ dueAt }) => dueAt),
  );
  const columns = fitColumns(width, availableColumns, filter.sort).map(
    ({ name: sort, ...column }): ItemColumn => ({
      ...column,
      name: sort,
      direction: current === sort ? 'ascending' : current === `-${sort}` ? 'descending' : undefined,
      onSort: column.title
        ? () => narrow({ sort: current === sort ? `-${sort}` : sort })
        : undefined,
    }),
  );

  const opening: Opening = (submissionId) => {
    const opened = { ...filter, inboxId, submissionId };
    return [
      to.inbox(opened),
      isSplit ? CommonActions.setParams(opened) : StackActions.push('Inbox', opened),
    ];
  };
  const hasAll = selection?.items.length === items.length;

  return (
    <Stack fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Table
        {...table}
        columns={columns}
        items={items}
        inSight={items.findIndex(({ id }) => id === openId)}
        lead={
          selection && (
            <Tick
              role="checkbox"
              label={t('selectAll')}
              isLabelHidden
              isChecked={hasAll}
              onPress={() => selection.setAll(!hasAll)}
            />
          )
        }
        row={(item) => (
          <ItemRow
            listed={item}
            {...{ columns, shown, opening }}
            isSelected={item.id === openId}
            lead={
              selection && (
                <Tick
                  role="checkbox"
                  label={t('selectOne', { reference: item.reference })}
                  isLabelHidden
                  isChecked={selection.has(item.id)}
                  onPress={() => selection.toggle(item.id)}
                />
              )
            }
          />
        )}
      />
    </Stack>
  );
}
