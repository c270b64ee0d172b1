import { useCallback, useRef, type ComponentProps, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { flex, Scroll } from './layout';
import { requiredContext } from './required-context';

/** Leaves a control's label in sight above it. */
const HEADROOM = 110;

type Reveal = (view: Pick<View, 'measureInWindow'> | null | undefined) => void;

const [RevealProvider, useReveal] = requiredContext<Reveal>('RevealingScroll');
export { useReveal };

/** Scrolling content in which any part can ask, through `useReveal`, to be brought into sight. */
export function RevealingScroll(props: ComponentProps<typeof Scroll>): ReactNode {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal = useCallback<Reveal>((view) => {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view?.measureInWindow((_left, top, _breadth, height) => {
        const distance = top - frameTop;
        const isInSight = distance >= 0 && distance + Math.min(height, HEADROOM) <= frameHeight;
        if (!isInSight)
          scroll.current?.scrollTo({ y: offset.current + distance - HEADROOM, animated: false });
      }),
    );
  }, []);

  return (
    <RevealProvider value={reveal}>
      <View ref={frame} collapsable={false} style={flex.fill}>
        <Scroll
          {...props}
          ref={scroll}
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        />
      </View>
    </RevealProvider>
  );
}
