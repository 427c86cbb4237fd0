import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui/Text';
import { colors, fonts } from '@/styles/tokens';
import { axisLabel, axisStep, type SalesBar } from './salesBars';

const HEIGHT = 168;
const SECTIONS = 4;
const AXIS_WIDTH = 46;
const WIDEST_BAR = 64;
const LABEL_WIDTH = 64;

export type SalesChartProps = {
  label: string;
  bars: SalesBar[];
  chosen: number;
  onChoose: (index: number) => void;
  labelOf: (bar: SalesBar) => string;
};

/** A picture only: the card above it reads out each bar. */
export function SalesChart({
  label,
  bars,
  chosen,
  onChoose,
  labelOf,
}: SalesChartProps) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const gap = slot - barWidth;
  // The library applies `initialSpacing` twice, so an empty bar centres the others in their slots.
  const leadIn = {
    value: 0,
    barWidth: gap / 4,
    spacing: gap / 4,
    labelComponent: () => null,
  };
  const step = axisStep(Math.max(...bars.map(({ cents }) => cents)), SECTIONS);
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);

  return (
    <View
      role="figure"
      aria-label={label}
      testID="sales-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <>
          <BarChart
            data={[
              leadIn,
              ...bars.map(({ cents }, index) => ({
                value: cents / 100,
                frontColor: index === chosen ? colors.primary : colors.outline,
              })),
            ]}
            height={HEIGHT}
            width={plotWidth}
            barWidth={barWidth}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            noOfSections={SECTIONS}
            maxValue={step * SECTIONS}
            formatYLabel={(dollars) => axisLabel(Number(dollars))}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.label}
            yAxisThickness={0}
            xAxisColor={colors.outline}
            rulesType="solid"
            rulesColor={colors.chip}
            disableScroll
            disablePress
          />
          {/* The library's labels are as narrow as its bars, and a year's bars are too narrow for a date or a finger. */}
          <View
            style={styles.plot}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onChoose(Math.floor(nativeEvent.locationX / slot))
            }
          >
            {bars.map((bar, index) => {
              const left = (index + 0.5) * slot - LABEL_WIDTH / 2;
              const fits = left + LABEL_WIDTH * 0.8 <= plotWidth;
              return (
                index % labelEvery === 0 &&
                fits && (
                  <Text
                    key={bar.from}
                    align="center"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.15}
                    style={[styles.label, styles.date, { left }]}
                  >
                    {labelOf(bar)}
                  </Text>
                )
              );
            })}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT + 38 },
  plot: {
    ...StyleSheet.absoluteFillObject,
    left: AXIS_WIDTH,
    pointerEvents: 'box-only',
  },
  label: { fontFamily: fonts.regular, fontSize: 12, color: colors.muted },
  date: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
