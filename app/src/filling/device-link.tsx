import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormsRoutes } from '../shell/routes';
import { Button } from '../ui/button';
import { useTheme } from '../ui/theme';
import { useOutboxEntries } from './outbox';

/** Leads to the drafts and the outbox, and says if something there has not been sent. */
export function DeviceLink(): ReactNode {
  const { t } = useTranslation('filling');
  const { isSplit } = useTheme();
  const navigation = useNavigation<NativeStackScreenProps<FormsRoutes>['navigation']>();
  const count = useOutboxEntries().filter(({ state }) => state !== 'sent').length;
  const label = count > 0 ? t('unsent', { count }) : t('device');
  return (
    <Button
      variant="quiet"
      icon={Send}
      label={isSplit || count === 0 ? label : String(count)}
      aria-label={label}
      isIconOnly={!isSplit && count === 0}
      onPress={() => navigation.navigate('Device', undefined, { pop: true })}
    />
  );
}
