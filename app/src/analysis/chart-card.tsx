import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { Card, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';

export interface Figure {
  label: string;
  value: number;
  /** The columns of its line in the table. */
  cells: string[];
  colour?: string;
  onPress?: () => void;
}

function FigureLine({
  label,
  cells,
  colour,
  onPress,
  isHead,
  width,
}: Omit<Figure, 'value'> & { isHead?: boolean; width: number }): ReactNode {
  const styles = useStyles();
  const look = isHead
    ? ({ variant: 'caption', ink: 'muted', role: 'columnheader' } as const)
    : ({ role: 'cell' } as const);
  return (
    <Row role="row" style={styles.line}>
      <Row fill role={look.role}>
        {colour ? <View style={[styles.swatch, { backgroundColor: colour }]} /> : null}
        {onPress ? (
          <Stack fill>
            <Button variant="link" label={label} onPress={onPress} />
          </Stack>
        ) : (
          <Text {...look} role={undefined}>
            {label}
          </Text>
        )}
      </Row>
      {cells.map((cell, index) => (
        <Text key={index} {...look} style={[styles.cell, { minWidth: width }]}>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  title: string;
  hint?: string;
  heads: [string, ...string[]];
  figures: Figure[];
  /** How many lines of the table show before it is opened. */
  firstLines?: number;
  isWide?: boolean;
  cellWidth?: number;
  chart?: (width: number) => ReactNode;
}

/** A chart with its table. The table says all that the chart does. */
export function ChartCard({
  title,
  hint,
  heads: [head, ...heads],
  figures,
  firstLines = 8,
  cellWidth = 76,
  isWide,
  chart,
}: Props): ReactNode {
  const { t } = useTranslation('analysis');
  const [width, setWidth] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const lines = isOpen ? figures : figures.slice(0, firstLines);
  return (
    <Card
      gap={3}
      role="region"
      aria-label={title}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: isWide ? '100%' : 420 }}
    >
      <Stack>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Hint>{hint}</Hint>
      </Stack>
      {chart && (
        <View
          role="figure"
          aria-label={title}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ overflow: 'hidden' }}
        >
          {width > 0 && chart(width)}
        </View>
      )}
      {lines.length > 0 && (
        <View role="table" aria-label={title}>
          <FigureLine isHead label={head} cells={heads} width={cellWidth} />
          {lines.map((figure, index) => (
            <FigureLine key={index} {...figure} width={cellWidth} />
          ))}
        </View>
      )}
      {figures.length > firstLines && (
        <Button
          variant="link"
          label={isOpen ? t('showLess') : t('showTable')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, controlHeight }) => ({
  line: { minHeight: controlHeight, borderBottomWidth: 1, borderColor: colours.line },
  cell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
