import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useLink } from './links';
import { useSections, type Section } from './sections';
import { takesWholeScreen, whereaboutsIn } from './whereabouts';

function Tab({ label, icon, home, isCurrent }: Section & { isCurrent: boolean }): ReactNode {
  const ink = isCurrent ? 'accent' : 'muted';
  return (
    <Touchable {...useLink(home)} aria-current={isCurrent && 'page'} style={useStyles().tab}>
      <Icon glyph={icon} ink={ink} size={22} />
      <Text variant="caption" ink={ink} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomTabs({ state }: { state: NavigationState }): ReactNode {
  const styles = useStyles();
  const sections = useSections();
  const { bottom } = useSafeAreaInsets();
  const here = whereaboutsIn(state);
  if (takesWholeScreen(here)) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      {sections.map((section) => (
        <Tab key={section.home.screen} {...section} isCurrent={section.home.screen === here.tab} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 60 },
}));
