import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from './theme';

/** What pressing does. With an `href` it is a real link in a browser, which can open in a new tab. */
export interface Press {
  onPress: (event?: GestureResponderEvent) => void;
  href?: string;
  role?: PressableProps['role'];
}

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'onPress' | 'children'>, Press {
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The second click of a double click, which may land on whatever the first one brought up. */
export function isSecondClick(event: GestureResponderEvent | undefined): boolean {
  return ((event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 1) > 1;
}

/** The ground of everything that can be pressed. It shows hover, press and selection. */
export function Touchable({
  isSelected,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();

  // Browsers press only buttons on Space, but people expect it of boxes, tabs and options too.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' || role === 'link' ? undefined : pressOnSpace}
      style={({ hovered, pressed }) => [
        (hovered || pressed) && styles.hovered,
        style,
        isSelected && styles.selected,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  hovered: { backgroundColor: colours.hover },
  selected: { backgroundColor: colours.selection },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
}));
