import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { flex } from './layout';
import { Text, type Ink } from './text';
import { radius, themedStyles, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'ink',
  link: 'accent',
  danger: 'danger',
} satisfies Record<string, Ink>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  /** The label is then only read out. */
  isIconOnly?: boolean;
  /** It takes no presses, but keeps the focus. */
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'secondary', icon, isIconOnly, isBusy, onPress, style, ...rest } = props;
  const { colours } = useTheme();
  const styles = useStyles();
  const ink = rest.isSelected ? 'accent' : INKS[variant];
  return (
    <Touchable
      aria-label={isIconOnly ? label : undefined}
      aria-pressed={rest.isSelected}
      aria-busy={isBusy}
      dataSet={{ ring: 'outside' }}
      onPress={isBusy ? () => undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isIconOnly && styles.square,
        rest.isSelected && styles.selected,
        style,
      ]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={16} color={colours[ink]} />
      ) : (
        icon && <Icon glyph={icon} ink={ink} />
      )}
      {!isIconOnly && (
        <Text variant="label" ink={ink} style={flex.shrink}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: Glyph }): ReactNode {
  return <Button variant="quiet" isIconOnly {...props} />;
}

const useStyles = themedStyles(({ colours, controlHeight }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: controlHeight,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  square: { width: controlHeight, paddingHorizontal: 0 },
  primary: { backgroundColor: colours.accent },
  secondary: { borderColor: colours.buttonBorder, backgroundColor: colours.surface },
  danger: { borderColor: colours.buttonBorder },
  quiet: {},
  link: { alignSelf: 'flex-start', marginHorizontal: -7, paddingHorizontal: 6 },
  selected: { borderColor: colours.accent },
}));
