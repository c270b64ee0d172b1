import { displayByKey } from '@intray/core/answers/describe';
import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import { headlineFields } from '@intray/core/inboxes/headline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnsealed } from '../encryption/unsealed';
import { useFormats } from '../shell/formats';
import { useLink } from '../shell/links';
import { AttentionBadge } from '../submissions/attention-badge';
import { useDesign } from '../submissions/designs';
import { useCachedSubmission } from '../submissions/queries';
import { useReader } from '../submissions/reader';
import { StatusBadge } from '../submissions/status-badge';
import { Avatar } from '../ui/avatar';
import { Hint } from '../ui/labelled';
import { flex, Row } from '../ui/layout';
import { TableRow } from '../ui/table';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import type { ListedItem } from './desk';
import type { ItemColumn } from './item-columns';

/** Where an item's row leads, and how. */
export type Opening = (id: string) => Parameters<typeof useLink>;

interface Props {
  listed: ListedItem;
  columns: ItemColumn[];
  shown: InboxColumn[];
  isSelected: boolean;
  opening: Opening;
  lead: ReactNode;
}

export function ItemRow({ listed, columns, shown, isSelected, opening, lead }: Props): ReactNode {
  const { t } = useTranslation(['inboxes', 'encryption']);
  const styles = useStyles();
  const opened = useCachedSubmission(listed.id);
  const item = opened && opened.revision > listed.revision ? opened : listed;
  const { values, seal } = useUnsealed(listed);
  const link = useLink(...opening(item.id));
  const formats = useFormats();
  const age = formats.age(item.submittedAt);
  const due = item.dueAt ? formats.formatDeadline(item.dueAt) : '';
  const readerOf = useReader();
  const design = useDesign(item);
  if (!design) return null;

  const reader = readerOf(design.definition);
  const title = reader.localise(design.definition.title);
  const answers = (shown.length > 0 ? shown : headlineFields(design.definition)).map(({ key }) =>
    displayByKey(design.definition, values, key, reader),
  );
  if (seal && seal !== 'open')
    answers[0] = [t(`encryption:rows.${seal}`), answers[0]].filter(Boolean).join(' · ');
  const headline = answers.filter(Boolean).join(' · ');
  const isUnread = item.unread && !listed.isGone;

  const assignee = item.assignee && (
    <View role="img" aria-label={t('claimedBy', item.assignee)}>
      <Avatar name={item.assignee.name} />
    </View>
  );
  const status =
    listed.isGone && !opened ? (
      <Hint>{t('noLongerHere')}</Hint>
    ) : (
      <>
        <StatusBadge workflow={design.workflow} status={item.status} localise={reader.staffText} />
        <AttentionBadge item={item} />
      </>
    );
  const mark = isUnread && <View role="img" aria-label={t('views.unread')} style={styles.unread} />;
  const weighted = (text: string): ReactNode => (
    <Text
      variant={isUnread ? 'strong' : 'body'}
      ink={listed.isGone ? 'muted' : 'ink'}
      numberOfLines={1}
    >
      {text}
    </Text>
  );

  const cells: Record<string, ReactNode> = {
    ...Object.fromEntries(
      shown.map(({ key }, index) => [`values.${key}`, weighted(answers[index] ?? '')]),
    ),
    reference: (
      <>
        {mark}
        {weighted(item.reference)}
      </>
    ),
    summary: weighted(headline),
    form: title,
    status,
    assignee,
    due,
    received: age,
  };

  return (
    <TableRow
      {...link}
      {...{ columns, isSelected, lead }}
      cells={columns.map(({ name }) => cells[name])}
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
          <Row gap={1} style={flex.shrink}>
            {assignee}
            {status}
          </Row>
        ),
      }}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  unread: {
    position: 'absolute',
    start: -11,
    width: 6,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colours.accent,
  },
}));
