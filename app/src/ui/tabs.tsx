import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  tabs: { value: Value; label: string }[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function Tabs<Value>({ tabs, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const [widths, setWidths] = useState({ bar: 0, tabs: 0, scrolled: 0 });
  const measure = (change: Partial<typeof widths>): void =>
    setWidths((known) => ({ ...known, ...change }));
  const start = starts[String(value)] ?? 0;
  useEffect(
    () => scroll.current?.scrollTo({ x: Math.max(0, start - 120), animated: false }),
    [start],
  );
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroll}
        onLayout={({ nativeEvent }) => measure({ bar: nativeEvent.layout.width })}
        onContentSizeChange={(width) => measure({ tabs: width })}
        onScroll={({ nativeEvent }) => measure({ scrolled: nativeEvent.contentOffset.x })}
        scrollEventThrottle={100}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.list}>
          {tabs.map((tab) => {
            const isCurrent = tab.value === value;
            return (
              <Touchable
                key={String(tab.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setStarts((known) => ({ ...known, [String(tab.value)]: layout.x }))
                }
                role="tab"
                aria-selected={isCurrent}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                <Text variant="label" ink={isCurrent ? 'ink' : 'muted'}>
                  {tab.label}
                </Text>
                {isCurrent && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {widths.tabs - widths.scrolled > widths.bar + 12 && (
        <View style={styles.more}>
          <Icon glyph={ChevronRight} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours, gutter, controlHeight }) => ({
  bar: { borderBottomWidth: 1, borderColor: colours.line },
  list: { flexDirection: 'row', paddingHorizontal: gutter - 10 },
  tab: { justifyContent: 'center', minHeight: Math.max(40, controlHeight), paddingHorizontal: 10 },
  more: {
    position: 'absolute',
    end: 0,
    top: 0,
    bottom: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colours.surface,
  },
  underline: {
    position: 'absolute',
    start: 10,
    end: 10,
    bottom: 0,
    height: 2,
    backgroundColor: colours.accent,
  },
}));
