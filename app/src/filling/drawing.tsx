import { PAD } from '@intray/core/questions/signature';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../ui/theme';

/** A drawn signature, as wide as its parent. */
export function Drawing({ path }: { path: string }): ReactNode {
  return (
    <View style={{ aspectRatio: PAD.width / PAD.height, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
        <Path
          d={path}
          fill="none"
          stroke={useTheme().colours.ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
