// Builds SVG path data from positions, `{ x, y, segmentKey, isInterpolated? }`. Each layer of a
// chart is one path, so the number of native views does not grow with the number of points.

const MARKER_RADIUS = 3.25;
// The mean horizontal distance between points that markers need, and that a line needs.
const MIN_MARKER_SPACING = 7;
const MIN_LINE_SPACING = 2;
const BUCKET_WIDTH = 8;

function formatCoordinates({ x, y }) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function buildLinePath(positions) {
  return `M${positions.map(formatCoordinates).join('L')}`;
}

export function buildRectanglePath({ left, right, top, bottom }) {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

function buildAreaPath(positions, bottom) {
  const corners = [positions.at(-1), positions[0]].map(({ x }) => ({ x, y: bottom }));
  return `${buildLinePath([...positions, ...corners])}Z`;
}

function buildRangePath(buckets) {
  const upperEdge = buckets.map(({ x, minY }) => ({ x, y: minY }));
  const lowerEdge = buckets.map(({ x, maxY }) => ({ x, y: maxY }));
  return `${buildLinePath([...upperEdge, ...lowerEdge.toReversed()])}Z`;
}

function buildMarkerPath({ x, y }) {
  const start = formatCoordinates({ x: x - MARKER_RADIUS, y });
  const arc = `a${MARKER_RADIUS} ${MARKER_RADIUS} 0 1 0`;
  return `M${start}${arc} ${2 * MARKER_RADIUS} 0${arc} ${-2 * MARKER_RADIUS} 0Z`;
}

function groupConsecutive(positions, getKey) {
  const groups = [];
  for (const position of positions) {
    const group = groups.at(-1);
    if (group && getKey(group[0]) === getKey(position)) group.push(position);
    else groups.push([position]);
  }
  return groups;
}

function calculateMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function aggregateSegment(segment) {
  return groupConsecutive(segment, ({ x }) => Math.floor(x / BUCKET_WIDTH)).map((bucket) => {
    const yValues = bucket.map(({ y }) => y);
    return {
      x: calculateMean(bucket.map(({ x }) => x)),
      y: calculateMean(yValues),
      minY: Math.min(...yValues),
      maxY: Math.max(...yValues),
    };
  });
}

/**
 * Returns `{ linePath, fillPath, markerPath, isAggregated }`. When the points are too dense for a
 * line, it follows their local mean and the fill spans their lowest to highest values.
 */
export function buildSeriesPaths(positions, plot) {
  const spacing = (plot.right - plot.left) / positions.length;
  const isAggregated = spacing < MIN_LINE_SPACING;
  const rawSegments = groupConsecutive(positions, ({ segmentKey }) => segmentKey);
  const segments = isAggregated ? rawSegments.map(aggregateSegment) : rawSegments;
  // A segment of one point has no line, so it needs its marker at any density.
  const markedSegments = segments.filter(
    (segment) => spacing >= MIN_MARKER_SPACING || segment.length === 1,
  );
  const markedPositions = markedSegments.flat().filter(({ isInterpolated }) => !isInterpolated);
  const buildFillPath = (segment) =>
    isAggregated ? buildRangePath(segment) : buildAreaPath(segment, plot.bottom);

  return {
    isAggregated,
    linePath: segments.map(buildLinePath).join(''),
    fillPath: segments.map(buildFillPath).join(''),
    markerPath: markedPositions.map(buildMarkerPath).join(''),
  };
}
