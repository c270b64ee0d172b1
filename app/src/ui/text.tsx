import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontFamily, themedStyles } from './theme';

export type Ink = 'ink' | 'muted' | 'accent' | 'onAccent' | 'danger';

interface Props extends TextProps {
  variant?: 'display' | 'title' | 'subtitle' | 'strong' | 'label' | 'body' | 'caption';
  ink?: Ink;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', ink = 'ink', level, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[styles.body, styles[variant], styles[ink], style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colours, textSize }) => ({
  body: { fontFamily, fontSize: textSize, lineHeight: textSize + 6 },
  display: { fontSize: 26, lineHeight: 32, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  subtitle: { fontSize: textSize + 2, lineHeight: textSize + 8, fontWeight: '600' },
  strong: { fontWeight: '600' },
  label: { fontWeight: '500' },
  caption: { fontSize: textSize > 14 ? 13 : 12, lineHeight: 18 },
  ink: { color: colours.ink },
  muted: { color: colours.muted },
  accent: { color: colours.accent },
  onAccent: { color: colours.onAccent },
  danger: { color: colours.danger },
}));
