import { displayByKey } from '@intray/core/answers/describe';
import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import { headlineFields } from '@intray/core/inboxes/headline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../shell/formats';
import { useLink } from '../shell/links';
import { AttentionBadge } from '../submissions/attention-badge';
import { useReader } from '../submissions/reader';
import { StatusBadge } from '../submissions/status-badge';
import { Avatar } from '../ui/avatar';
import { Row } from '../ui/layout';
import { Table, TableRow, type Column } from '../ui/table';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { useColumnLabel } from './column-label';
import { useDesign } from './queries';

/** Where an item's row leads, and how. */
export type Opening = (id: string) => Parameters<typeof useLink>;

interface RowProps {
  item: SubmissionSummary;
  columns: Column[];
  shown: InboxColumn[];
  isSelected: boolean;
  opening: Opening;
}

function ItemRow({ item, columns, shown, isSelected, opening }: RowProps): ReactNode {
  const { t } = useTranslation('inboxes');
  const styles = useStyles();
  const link = useLink(...opening(item.id));
  const age = useFormats().age(item.submittedAt);
  const readerOf = useReader();
  const design = useDesign(item);
  if (!design) return null;

  const reader = readerOf(design.definition);
  const title = reader.localise(design.definition.title);
  const answers = (shown.length > 0 ? shown : headlineFields(design.definition)).map(({ key }) =>
    displayByKey(design.definition, item.values, key, reader),
  );
  const headline = answers.filter(Boolean).join(' · ');
  const assignee = item.assignee && (
    <View role="img" aria-label={t('claimedBy', item.assignee)}>
      <Avatar name={item.assignee.name} />
    </View>
  );
  const status = (
    <>
      <StatusBadge workflow={design.workflow} status={item.status} localise={reader.staffText} />
      <AttentionBadge item={item} />
    </>
  );
  const mark = item.unread && (
    <View role="img" aria-label={t('views.unread')} style={styles.unread} />
  );
  const weighted = (text: string): ReactNode => (
    <Text variant={item.unread ? 'strong' : 'body'} numberOfLines={1}>
      {text}
    </Text>
  );

  return (
    <TableRow
      {...link}
      {...{ columns, isSelected }}
      cells={[
        <>
          {mark}
          {weighted(item.reference)}
        </>,
        ...(shown.length > 0 ? answers.map(weighted) : [weighted(headline), title]),
        status,
        assignee,
        age,
      ]}
      compact={{
        title: (
          <>
            {mark}
            {weighted(headline || title)}
          </>
        ),
        titleEnd: age,
        detail: item.reference,
        detailEnd: (
          <Row gap={1}>
            {assignee}
            {status}
          </Row>
        ),
      }}
    />
  );
}

interface Props {
  items: SubmissionSummary[];
  /** The inbox's own columns. */
  shown: InboxColumn[];
  selectedId: string | undefined;
  opening: Opening;
  onEndReached: () => void;
}

export function ItemTable({ items, shown, selectedId, opening, onEndReached }: Props): ReactNode {
  const { t } = useTranslation('inboxes');
  const labelOf = useColumnLabel();
  const own = shown.map((column) => ({
    title: labelOf(column),
    isNumeric: column.type === 'number',
  }));
  const summary = [
    { title: t('columns.summary'), share: 3 },
    { title: t('columns.form'), share: 2, isQuiet: true },
  ];
  const columns: Column[] = [
    { title: t('columns.reference'), width: 144 },
    ...(own.length > 0 ? own : summary),
    {
      title: t('columns.status'),
      width: items.some((item) => item.actionFailed || item.overdue) ? 200 : 120,
    },
    { title: '', width: 24 },
    { title: t('columns.received'), width: 92, isQuiet: true },
  ];
  return (
    <Table
      {...{ columns, items, onEndReached }}
      row={(item) => (
        <ItemRow {...{ item, columns, shown, opening }} isSelected={item.id === selectedId} />
      )}
    />
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  unread: {
    position: 'absolute',
    start: -gutter / 2 - 3,
    width: 6,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colours.accent,
  },
}));
