import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, SPACING } from '../../assets/theme/tokens';
import { clampToRange } from '../../domain/limits';
import { t } from '../../utils/i18n';
import ChartCanvas from './ChartCanvas';
import { createChartGeometry } from './chartGeometry';
import ChartLegend from './ChartLegend';
import { findNearestIndex } from './chartSelection';

const AXIS_FONT_SIZE = 12;
// The page padding, card padding and card border on both sides. It sizes the first frame.
const CARD_INSET = 4 * SPACING.page + 2;
const INDEX_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_STEPS).map((name) => ({ name }));

/**
 * A line of values spaced by date, for use inside a Card. A tap anywhere selects the nearest point,
 * and a screen reader steps through the points. The parent shows the selected point's details.
 * Memoize the data props of a long series: a change to any of them lays the chart out again.
 *
 * - `label`: the accessible name.
 * - `points`: one or more `{ date, value, segmentKey? }`, oldest first. The line breaks wherever
 *   `segmentKey` changes.
 * - `selectedIndex`, `onSelect(index)`: the selection. Null or undefined selects the latest point.
 * - `describePoint(point)`: the text that a screen reader speaks for the selected point.
 * - `dateRange`: `{ startDate, endDate }`, by default from the first point to the last.
 * - `precedingPoint`: the last point before `dateRange`. The line enters the chart from it.
 * - `valueRange`: a fixed `{ min, max }`, by default fitted to the values.
 * - `formatTick(value)`: the labels of the value axis.
 * - `threshold`: `{ value, label }`, a dashed line within `valueRange`.
 * - `periods`, `periodLabel`: shaded `{ startDate, endDate }` ranges, and their name in the legend.
 * - `color`: the palette key of the line.
 */
export default function LineChart({
  label,
  points,
  selectedIndex,
  onSelect,
  describePoint,
  dateRange,
  precedingPoint,
  valueRange,
  formatTick,
  threshold,
  periods,
  periodLabel,
  color = 'accent',
}) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - CARD_INSET);
  const fontSize = AXIS_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE.title);
  const thresholdValue = threshold?.value;
  const geometry = useMemo(() => {
    const series = { points, precedingPoint, thresholdValue, periods };
    return createChartGeometry({ ...series, dateRange, valueRange, formatTick, width, fontSize });
  }, [
    points,
    precedingPoint,
    dateRange,
    valueRange,
    formatTick,
    thresholdValue,
    periods,
    width,
    fontSize,
  ]);

  const indexRange = { min: 0, max: points.length - 1 };
  const index = clampToRange(selectedIndex ?? indexRange.max, indexRange);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  function handleTap({ nativeEvent: { locationX, locationY } }) {
    onSelect(findNearestIndex(geometry.positions, { x: locationX, y: locationY }, index));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    onSelect(clampToRange(index + INDEX_STEPS[actionName], indexRange));
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        // iOS derives the adjustable trait from this role only, and not from `role="slider"`.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessibilityHint={t('chart.hint')}
        aria-label={label}
        aria-valuetext={describePoint(points[index])}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleTap}
      >
        <View style={styles.canvas}>
          <ChartCanvas geometry={geometry} color={color} selectedIndex={index} />
        </View>
      </View>
      <ChartLegend
        color={color}
        labelsByLayer={{
          line: geometry.isAggregated && t('chart.average'),
          fill: geometry.isAggregated && t('chart.range'),
          threshold: threshold?.label,
          period: periods?.length > 0 && periodLabel,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  // `locationX` is relative to the touched view, so no shape of the canvas may take the touch.
  canvas: { pointerEvents: 'none' },
});
