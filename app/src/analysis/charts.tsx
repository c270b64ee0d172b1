import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { BarChart, PieChart } from 'react-native-gifted-charts';
import { flex, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { fontFamily, useTheme } from '../ui/theme';
import type { Figure } from './chart-card';

const AXIS = 48;
const SECTIONS = 4;
const LABEL_WIDTH = 72;

/** A round step, so that the axis shows whole numbers. */
function stepFor(most: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, most / SECTIONS)));
  return Math.max(1, Math.ceil(most / SECTIONS / magnitude)) * magnitude;
}

export function Bars({ figures, width }: { figures: Figure[]; width: number }): ReactNode {
  const { colours } = useTheme();
  const slot = (width - AXIS) / figures.length;
  const barWidth = Math.min(56, slot * 0.72);
  const barsPerLabel = figures.length > 8 ? Math.ceil(LABEL_WIDTH / slot) : 1;
  return (
    <>
      <BarChart
        data={figures.map(({ value, colour = colours.accent }) => ({ value, frontColor: colour }))}
        width={width - AXIS}
        height={150}
        barWidth={barWidth}
        spacing={slot - barWidth}
        // The library applies this twice.
        initialSpacing={(slot - barWidth) / 4}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        noOfSections={SECTIONS}
        maxValue={SECTIONS * stepFor(Math.max(...figures.map(({ value }) => value)))}
        yAxisLabelWidth={AXIS}
        yAxisThickness={0}
        yAxisTextStyle={{ fontFamily, fontSize: 12, color: colours.muted }}
        xAxisColor={colours.border}
        xAxisLabelsHeight={0}
        rulesColor={colours.line}
        rulesType="solid"
        disableScroll
        disablePress
      />
      {/* A bar's whole column takes the press. The keyboard has the table. */}
      <Row gap={0} align="stretch" style={[StyleSheet.absoluteFill, { marginStart: AXIS }]}>
        {figures.map(({ onPress }, index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            disabled={!onPress}
            onPress={onPress}
            style={flex.fill}
          />
        ))}
      </Row>
      <Row gap={0} style={{ marginStart: AXIS }}>
        {figures
          .filter(
            (_, index) => index % barsPerLabel === 0 && index + barsPerLabel <= figures.length,
          )
          .map(({ label }, index) => (
            <Text
              key={index}
              variant="caption"
              ink="muted"
              numberOfLines={1}
              style={{
                width: slot * barsPerLabel,
                textAlign: barsPerLabel > 1 ? 'left' : 'center',
              }}
            >
              {label}
            </Text>
          ))}
      </Row>
    </>
  );
}

export function Ring({ figures }: { figures: Figure[] }): ReactNode {
  const { colours } = useTheme();
  const data = figures.flatMap(({ value, colour, onPress }) =>
    value > 0 ? { value, color: colour, onPress } : [],
  );
  return (
    <Stack align="center">
      <PieChart
        data={data}
        donut
        radius={88}
        innerRadius={54}
        innerCircleColor={colours.surface}
        strokeWidth={2}
        strokeColor={colours.surface}
      />
    </Stack>
  );
}
