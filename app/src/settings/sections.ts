import Braces from 'lucide-react-native/icons/braces';
import Building from 'lucide-react-native/icons/building';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Eraser from 'lucide-react-native/icons/eraser';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Network from 'lucide-react-native/icons/network';
import Plug from 'lucide-react-native/icons/plug';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useMay } from '../sign-in/queries';
import type { Glyph } from '../ui/icon';

const ICONS = {
  account: CircleUser,
  organisation: Building,
  users: User,
  groups: Users,
  roles: Shield,
  inboxes: Inbox,
  directory: Network,
  encryption: KeyRound,
  integrations: Plug,
  api: Braces,
  privacy: Eraser,
  audit: ScrollText,
};

export type SectionName = keyof typeof ICONS;

export function useSettingsSections(): { name: SectionName; label: string; icon: Glyph }[] {
  const { t } = useTranslation('settings');
  const own: SectionName[] = useMay('processItems') ? ['account', 'encryption'] : ['account'];
  const names: SectionName[] = useMay('administer') ? (Object.keys(ICONS) as SectionName[]) : own;
  return names.map((name) => ({ name, label: t(`sections.${name}`), icon: ICONS[name] }));
}
