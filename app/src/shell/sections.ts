import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useMay } from '../sign-in/queries';
import type { Glyph } from '../ui/icon';
import { to, type Destination } from './routes';

export interface Section {
  label: string;
  icon: Glyph;
  home: Destination;
}

/** The tabs that this member's permissions give them. */
export function useSections(): Section[] {
  const { t } = useTranslation('shell');
  const mayProcess = useMay('processItems');
  // Someone who neither designs nor processes still has forms to fill in.
  const hasForms = useMay('readDrafts') || !mayProcess;
  return [
    hasForms && { label: t('forms'), icon: FileText, home: to.forms() },
    mayProcess && { label: t('inboxes'), icon: Inbox, home: to.inboxes() },
    useMay('analyse') && { label: t('analysis'), icon: ChartColumn, home: to.analysis() },
    { label: t('settings'), icon: Settings, home: to.settings() },
  ].filter((section) => section !== false);
}
