import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './theme';

/** A bar beside words that say the same. `share` runs from 0 to 1. */
export function Progress({ share }: { share: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: { overflow: 'hidden', borderRadius: 2, backgroundColor: colours.line },
  done: { height: 4, backgroundColor: colours.accent },
}));
