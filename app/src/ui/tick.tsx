import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { flex } from './layout';
import { Text } from './text';
import { radius, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  role: 'checkbox' | 'radio';
  label: string;
  remark?: string;
  isLabelHidden?: boolean;
  isChecked: boolean;
}

/** A checkbox or a radio button. */
export function Tick({
  label,
  remark,
  isLabelHidden,
  isChecked,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const isRadio = props.role === 'radio';
  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={isLabelHidden ? label : undefined}
      style={[styles.row, isLabelHidden && styles.alone, style]}
      {...props}
    >
      <View style={[styles.box, isRadio && styles.round, isChecked && styles.checked]}>
        {isChecked &&
          (isRadio ? <View style={styles.dot} /> : <Icon glyph={Check} ink="onAccent" size={14} />)}
      </View>
      {!isLabelHidden && (
        <Text style={flex.shrink}>
          {label}
          {remark ? <Text ink="muted"> {remark}</Text> : null}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours, controlHeight, textSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: textSize > 14 ? controlHeight : 28,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  alone: { justifyContent: 'center', minWidth: controlHeight, marginHorizontal: 0 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: textSize > 14 ? 24 : 18,
    height: textSize > 14 ? 24 : 18,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: 5,
    backgroundColor: colours.surface,
  },
  round: { borderRadius: radius.round },
  checked: { borderColor: colours.accent, backgroundColor: colours.accent },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colours.onAccent },
}));
