import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../server/connection';
import { Banner } from '../ui/banner';
import { Header, type HeaderProps } from '../ui/header';
import { flex, Pane, Panes } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { takesWholeScreen } from './whereabouts';

interface Props extends HeaderProps {
  /** A pane beside the whole screen, header included. */
  aside?: ReactNode;
  worksOffline?: boolean;
  children: ReactNode;
}

/** What every screen has: its title, a header, the offline banner, and room for notch and keyboard. */
export function Screen({ aside, worksOffline, children, ...header }: Props): ReactNode {
  const { t } = useTranslation('server');
  const { isCompact } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // A browser keeps the other tabs' screens in the page, where the Tab key would reach them.
  const isPutAway = !useIsFocused() && Platform.OS === 'web';

  const { title } = header;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const hasTabsBelow = isCompact && !takesWholeScreen({ ...route.params, screen: route.name });
  const safeArea = {
    paddingTop: insets.top,
    paddingEnd: insets.right,
    paddingBottom: hasTabsBelow ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[flex.fill, safeArea, isPutAway && { display: 'none' }]}>
      <KeyboardAvoidingView behavior="padding" style={flex.fill}>
        <Panes>
          <Pane>
            <Header {...header} />
            {!isOnline && (
              <Banner
                isFlush
                tone="amber"
                icon={WifiOff}
                message={t(worksOffline ? 'offlineFilling' : 'offline')}
              />
            )}
            {children}
          </Pane>
          {aside}
        </Panes>
      </KeyboardAvoidingView>
    </View>
  );
}
