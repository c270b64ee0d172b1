/** Arranging things. Gaps count in steps of the 4 px grid. */
import type { ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { radius, themedStyles } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the room that is left, and may shrink below its content. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  ref?: Ref<View>;
}

export const flex = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export function Stack({ gap = 0, fill, align, justify, style, ...props }: BoxProps): ReactNode {
  const own = { gap: gap * 4, alignItems: align, justifyContent: justify };
  return <View style={[own, fill && flex.fill, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: BoxProps & { wrap?: boolean }): ReactNode {
  return <Stack gap={2} align="center" style={[flex.row, wrap && flex.wrap, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

export function Card({ style, ...props }: BoxProps): ReactNode {
  return <Stack gap={4} style={[useStyles().card, style]} {...props} />;
}

interface ScrollProps extends Pick<ScrollViewProps, 'onScroll'> {
  children: ReactNode;
  gap?: number;
  /** Keeps lines readable on a wide screen. */
  maxWidth?: number;
  isCentred?: boolean;
  ref?: Ref<ScrollView>;
}

/** A pane's scrolling content. It takes the focus, so that the keyboard can scroll it. */
export function Scroll({
  children,
  gap = 4,
  maxWidth,
  isCentred,
  ...props
}: ScrollProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...props}
    >
      <Stack gap={gap} style={[styles.content, { maxWidth }, isCentred && styles.centred]}>
        {children}
      </Stack>
    </ScrollView>
  );
}

interface PaneProps extends ViewProps {
  /** Without one, it takes the room that is left. */
  width?: number;
  ground?: 'surface' | 'canvas';
  /** The side on which a line parts it from its neighbour. */
  line?: 'start' | 'end';
}

export function Panes({ children }: { children: ReactNode }): ReactNode {
  return <View style={[flex.row, flex.fill]}>{children}</View>;
}

export function Pane({ width, ground = 'surface', line, ...props }: PaneProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[width ? { width } : flex.fill, styles[ground], line && styles[line]]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  divider: { height: 1, backgroundColor: colours.line },
  card: {
    padding: gutter,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
  },
  content: { width: '100%', padding: gutter },
  centred: { alignSelf: 'center' },
  surface: { backgroundColor: colours.surface },
  canvas: { backgroundColor: colours.canvas },
  start: { borderStartWidth: 1, borderColor: colours.line },
  end: { borderEndWidth: 1, borderColor: colours.line },
}));
