import { useEffect, useState, type RefObject } from 'react';
import type { FlatList, GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const EDGE = 36;
const SCROLL_STEP = 14;

export interface Viewport {
  top: number;
  height: number;
}

/** Which row is held, and under which it would land. */
export interface Drag {
  from: number;
  under: number;
}

interface List {
  ref: RefObject<Pick<FlatList, 'scrollToOffset'> | null>;
  viewport: RefObject<Viewport>;
  rowHeight: number;
  onDrop: (drag: Drag) => void;
}

function createDragging(
  list: List,
  show: (drag: Drag | undefined) => void,
): { gripOf: (index: number) => GestureResponderHandlers; tick: () => void } {
  let held: { from: number; pageY: number; startY: number; y: number } | undefined;

  function current(): Drag | undefined {
    return (
      held && {
        from: held.from,
        under: Math.round((held.y + list.viewport.current.top) / list.rowHeight) - 1,
      }
    );
  }

  function end(drops: boolean): void {
    const drag = current();
    held = undefined;
    show(undefined);
    if (drag && drops) list.onDrop(drag);
  }

  return {
    gripOf: (from) => ({
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent: { pageY } }: GestureResponderEvent) {
        const y = (from + 0.5) * list.rowHeight - list.viewport.current.top;
        held = { from, pageY, startY: y, y };
        return true;
      },
      onResponderMove({ nativeEvent: { pageY } }) {
        if (held) held.y = held.startY + pageY - held.pageY;
        show(current());
      },
      onResponderRelease: () => end(true),
      onResponderTerminate: () => end(false),
    }),
    tick() {
      const { top, height } = list.viewport.current;
      const direction = held ? Number(held.y > height - EDGE) - Number(held.y < EDGE) : 0;
      if (direction === 0) return;
      list.ref.current?.scrollToOffset({ offset: top + direction * SCROLL_STEP, animated: false });
      show(current());
    },
  };
}

/** Dragging in a list of equal rows, which scrolls while a row is held at its edge. */
export function useDrag(list: List): {
  drag: Drag | undefined;
  gripOf: (index: number) => GestureResponderHandlers;
} {
  const [drag, setDrag] = useState<Drag>();
  const [{ gripOf, tick }] = useState(() => createDragging(list, setDrag));
  const isDragging = drag !== undefined;
  useEffect(() => {
    const timer = isDragging ? setInterval(tick, 16) : undefined;
    return () => clearInterval(timer);
  }, [isDragging, tick]);
  return { drag, gripOf };
}
