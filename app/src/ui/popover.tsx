import { useLayoutEffect, useState, type ReactNode, type RefObject } from 'react';
import {
  useWindowDimensions,
  type LayoutRectangle,
  type ScaledSize,
  type View,
  type ViewStyle,
} from 'react-native';
import { Overlay } from './overlay';
import { Text } from './text';
import { useTheme } from './theme';

const MARGIN = 8;
const TALLEST = 560;

function beside(anchor: LayoutRectangle, window: ScaledSize): ViewStyle {
  const width = Math.max(anchor.width, 240);
  const fitsFromStart = anchor.x + width + MARGIN <= window.width;
  const left = fitsFromStart ? anchor.x : anchor.x + anchor.width - width;
  const top = anchor.y + anchor.height + 4;
  const below = window.height - top;
  const opensDown = below >= Math.min(anchor.y, 320);
  return {
    position: 'absolute',
    left,
    width,
    maxHeight: Math.min(TALLEST, (opensDown ? below : anchor.y) - MARGIN),
    ...(opensDown ? { top } : { bottom: window.height - anchor.y + 4 }),
  };
}

interface Props {
  label: string;
  anchor: RefObject<View | null>;
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the control that opened it. */
export function Popover({ label, anchor, onClose, children }: Props): ReactNode {
  const { isCompact, gutter } = useTheme();
  const window = useWindowDimensions();
  const [frame, setFrame] = useState<LayoutRectangle>();
  useLayoutEffect(() => {
    anchor.current?.measureInWindow((x, y, width, height) => setFrame({ x, y, width, height }));
  }, [anchor, window]);

  return (
    <Overlay
      label={label}
      onClose={onClose}
      placement={frame ? beside(frame, window) : { opacity: 0 }}
    >
      {isCompact && (
        <Text variant="subtitle" numberOfLines={3} style={{ margin: gutter, marginBottom: 4 }}>
          {label}
        </Text>
      )}
      {children}
    </Overlay>
  );
}
