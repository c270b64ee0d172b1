import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { flex, Row } from './layout';
import type { Tone } from './palette';
import { Text } from './text';
import { radius, useTheme } from './theme';

interface Props {
  message: string;
  tone: Tone;
  icon?: Glyph;
  /** Runs from edge to edge, under a header. */
  isFlush?: boolean;
  /** Buttons for what to do about it. */
  children?: ReactNode;
}

export function Banner({ message, tone, icon, isFlush, children }: Props): ReactNode {
  const { colours, gutter } = useTheme();
  const { ground, ink } = colours.tones[tone];
  const isWarning = tone === 'red' || tone === 'amber';
  const shape = isFlush ? { paddingHorizontal: gutter } : styles.inset;
  return (
    <Row wrap style={[styles.banner, shape, { backgroundColor: ground }]}>
      <Row role={isWarning ? 'alert' : 'status'} style={styles.message}>
        <Icon glyph={icon ?? (isWarning ? TriangleAlert : Info)} tone={tone} size={16} />
        <Text style={[flex.fill, styles.text, { color: ink }]}>{message}</Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 8 },
  inset: { paddingHorizontal: 12, borderRadius: radius.control },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  text: { fontSize: 14, lineHeight: 20 },
});
