import { scaleLinear } from 'd3-scale';
import { clampToRange } from '../../domain/limits';
import { createValueAxis, listDateTicks } from './chartAxes';
import { buildLinePath, buildRectanglePath, buildSeriesPaths } from './chartPaths';

const PLOT_HEIGHT = 116;
// Keeps the marker of a selected point on any border of the plot inside the canvas.
const PLOT_MARGIN = 10;
const MIN_PERIOD_WIDTH = 2;
// SVG text cannot be measured before it is drawn. These sizes are multiples of the font size.
const CHARACTER_WIDTH_EM = 0.62;
const DATE_TICK_WIDTH_EM = 4.4;
const DATE_AXIS_HEIGHT_EM = 1.4;

function estimateTextWidth(text, fontSize) {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

function createPlot({ width, fontSize, valueLabels }) {
  const labelWidth = Math.max(...valueLabels.map((label) => estimateTextWidth(label, fontSize)));
  return {
    left: Math.ceil(labelWidth) + PLOT_MARGIN,
    right: width - PLOT_MARGIN,
    top: PLOT_MARGIN,
    bottom: PLOT_MARGIN + PLOT_HEIGHT,
  };
}

function buildRulePath(plot, y) {
  return buildLinePath([plot.left, plot.right].map((x) => ({ x, y })));
}

function buildPeriodPath(plot, left, right) {
  return buildRectanglePath({ ...plot, left, right: Math.max(right, left + MIN_PERIOD_WIDTH) });
}

/** Returns where the line from `precedingPoint` to `firstPoint` crosses `startDate`, or null. */
function interpolateEntryPoint(precedingPoint, firstPoint, startDate) {
  if (!precedingPoint || precedingPoint.segmentKey !== firstPoint.segmentKey) return null;
  const getValue = scaleLinear(
    [Date.parse(precedingPoint.date), Date.parse(firstPoint.date)],
    [precedingPoint.value, firstPoint.value],
  );
  return { ...precedingPoint, date: startDate, value: getValue(Date.parse(startDate)) };
}

/** Lays out the data props of LineChart on a canvas of `width`, with labels of `fontSize`. */
export function createChartGeometry({
  points,
  precedingPoint,
  dateRange = { startDate: points[0].date, endDate: points.at(-1).date },
  valueRange,
  thresholdValue,
  periods = [],
  formatTick = String,
  width,
  fontSize,
}) {
  const entryPoint = interpolateEntryPoint(precedingPoint, points[0], dateRange.startDate);
  const values = (entryPoint ? [entryPoint, ...points] : points).map(({ value }) => value);
  const { domain, ticks } = createValueAxis(values, valueRange);
  const plot = createPlot({ width, fontSize, valueLabels: ticks.map((tick) => formatTick(tick)) });
  const getY = scaleLinear(domain, [plot.bottom, plot.top]);
  const timeDomain = [Date.parse(dateRange.startDate), Date.parse(dateRange.endDate)];
  const timeScale = scaleLinear(timeDomain, [plot.left, plot.right]).clamp(true);
  const getX = (date) => timeScale(Date.parse(date));
  const getPosition = ({ date, value, segmentKey }) => ({
    x: getX(date),
    y: getY(value),
    segmentKey,
  });

  const positions = points.map(getPosition);
  const entryPositions = entryPoint ? [{ ...getPosition(entryPoint), isInterpolated: true }] : [];
  const maxDateTickCount = Math.floor((plot.right - plot.left) / (DATE_TICK_WIDTH_EM * fontSize));
  const dateTicks = listDateTicks(dateRange, maxDateTickCount).map(({ date, label }) => {
    const halfWidth = estimateTextWidth(label, fontSize) / 2;
    return { label, x: clampToRange(getX(date), { min: halfWidth, max: width - halfWidth }) };
  });

  return {
    width,
    height: Math.ceil(plot.bottom + PLOT_MARGIN + DATE_AXIS_HEIGHT_EM * fontSize),
    fontSize,
    plot,
    positions,
    dateTicks,
    dateLabelY: plot.bottom + PLOT_MARGIN + fontSize,
    valueTicks: ticks.map((tick) => ({ label: formatTick(tick), y: getY(tick) })),
    gridPath: ticks.map((tick) => buildRulePath(plot, getY(tick))).join(''),
    thresholdPath: thresholdValue === undefined ? '' : buildRulePath(plot, getY(thresholdValue)),
    periodPath: periods
      .map(({ startDate, endDate }) => buildPeriodPath(plot, getX(startDate), getX(endDate)))
      .join(''),
    ...buildSeriesPaths([...entryPositions, ...positions], plot),
  };
}
