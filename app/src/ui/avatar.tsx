import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { radius, themedStyles } from './theme';

function initialsOf(name: string): string {
  const words = name
    .replace(/@.*/, '')
    .split(/[\s._&+-]+/)
    .filter(Boolean);
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...(words[0] ?? '')];
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({
  name,
  isOrganisation,
}: {
  name: string;
  isOrganisation?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isOrganisation && styles.organisation]}>
      <Text
        ink={isOrganisation ? 'onAccent' : 'ink'}
        allowFontScaling={false}
        style={styles.initials}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colours.line,
  },
  organisation: { borderRadius: 7, backgroundColor: colours.accent },
  initials: { fontSize: 10, lineHeight: 12, fontWeight: '600' },
}));
