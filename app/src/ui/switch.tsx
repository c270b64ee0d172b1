import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from './labelled';
import { Stack } from './layout';
import { Text } from './text';
import { radius, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its label is a target too. */
export function Switch({ label, hint, isOn, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Stack fill>
        <Text variant="label">{label}</Text>
        <Hint>{hint}</Hint>
      </Stack>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, controlHeight, textSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: controlHeight,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: radius.control,
  },
  track: {
    width: textSize > 14 ? 46 : 34,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colours.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: colours.accent },
  thumb: {
    width: textSize > 14 ? 24 : 16,
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colours.surface,
  },
}));
