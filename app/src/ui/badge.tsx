import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { Tone } from './palette';
import { Text } from './text';
import { radius, useTheme } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'grey', icon }: Props): ReactNode {
  const { ground, ink } = useTheme().colours.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon glyph={icon} tone={tone} size={12} />}
      <Text variant="caption" numberOfLines={1} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1, fontWeight: '500' },
});
