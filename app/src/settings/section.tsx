import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoTo } from '../shell/links';
import { to, type SettingsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { Button } from '../ui/button';
import { useTheme } from '../ui/theme';
import type { SectionName } from './sections';

type ScreenProps = NativeStackScreenProps<SettingsRoutes, 'SettingsSection'>;
type Filter = Omit<SettingsRoutes['SettingsSection'], 'section'>;

/** A section's filter, which lives in the URL. */
export function useSectionFilter(): [Filter, (change: Filter) => void] {
  const navigation = useNavigation<ScreenProps['navigation']>();
  return [useRoute<ScreenProps['route']>().params, (change) => navigation.setParams(change)];
}

interface Props {
  name: SectionName;
  actions?: ReactNode;
  /** The section's main action. */
  add?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ name, actions, add, children }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const { isCompact } = useTheme();
  const goTo = useGoTo();
  return (
    <Screen
      title={t(`sections.${name}`)}
      onBack={isCompact ? () => goTo(to.settings()) : undefined}
      actions={
        <>
          {actions}
          {add && <Button variant="primary" icon={Plus} isIconOnly={isCompact} {...add} />}
        </>
      }
    >
      {children}
    </Screen>
  );
}
