import type { SubmissionSummary } from '@intray/core/api/routes/submissions';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/badge';

/** What needs attention about an item. Where room is short, only the graver one shows. */
export function AttentionBadge({ item }: { item: SubmissionSummary }): ReactNode {
  const { t } = useTranslation('submissions');
  if (item.actionFailed) return <Badge tone="red" icon={TriangleAlert} label={t('actionFailed')} />;
  return item.overdue && <Badge tone="red" icon={Clock} label={t('overdue')} />;
}
