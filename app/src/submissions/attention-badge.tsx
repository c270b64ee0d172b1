import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';

/** What needs attention about an item. */
export function AttentionBadge({ item }: { item: SubmissionSummary }): ReactNode {
  const { t } = useTranslation('submissions');
  if (!item.actionFailed && !item.needsRecheck)
    return item.overdue && <Badge tone="red" icon={Clock} label={t('overdue')} />;
  return (
    <>
      <Badge
        tone="red"
        icon={TriangleAlert}
        label={t(item.actionFailed ? 'actionFailed' : 'recheck')}
      />
      {item.overdue && (
        <View role="img" aria-label={t('overdue')}>
          <Icon glyph={Clock} tone="red" size={14} />
        </View>
      )}
    </>
  );
}
