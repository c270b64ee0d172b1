import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from './palette';
import type { Ink } from './text';
import { useTheme } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  ink?: Ink;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever an icon means is also said in words. */
export function Icon({ glyph: Drawing, ink = 'muted', tone, size }: Props): ReactNode {
  const { colours, textSize } = useTheme();
  return (
    <View aria-hidden>
      <Drawing
        color={tone ? colours.tones[tone].ink : colours[ink]}
        size={size ?? (textSize > 14 ? 20 : 16)}
        strokeWidth={1.8}
      />
    </View>
  );
}
