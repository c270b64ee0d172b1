import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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
  return (
    <View style={styles.bar}>
      <ScrollView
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
    </View>
  );
}

const useStyles = themedStyles(({ colours, gutter, controlHeight }) => ({
  bar: { borderBottomWidth: 1, borderColor: colours.line },
  list: { flexDirection: 'row', paddingHorizontal: gutter - 10 },
  tab: { justifyContent: 'center', minHeight: Math.max(40, controlHeight), paddingHorizontal: 10 },
  underline: {
    position: 'absolute',
    start: 10,
    end: 10,
    bottom: 0,
    height: 2,
    backgroundColor: colours.accent,
  },
}));
