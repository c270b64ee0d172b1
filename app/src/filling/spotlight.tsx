import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';
import { useReveal } from '../ui/revealing-scroll';

/** Takes the focus and comes into sight at each new turn of the filling session. */
export function Spotlight({ turn, ...props }: ViewProps & { turn: number }): ReactNode {
  const view = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (turn === 0 || !view.current) return;
    if (Platform.OS === 'web') view.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
    reveal(view.current);
  }, [turn, reveal]);
  return (
    <View ref={view} collapsable={false} tabIndex={-1} dataSet={{ ring: 'none' }} {...props} />
  );
}
