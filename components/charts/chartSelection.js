// A tap far above or below a point still means that date, so vertical distance counts for less.
const VERTICAL_WEIGHT = 0.25;

/**
 * Returns the index of the position nearest to `tap`, `{ x, y }`. Where points coincide, repeated
 * taps select each of them in turn, starting after `selectedIndex`.
 */
export function findNearestIndex(positions, tap, selectedIndex) {
  const distances = positions.map(({ x, y }) =>
    Math.hypot(x - tap.x, (y - tap.y) * VERTICAL_WEIGHT),
  );
  const minDistance = Math.min(...distances);
  const nextIndex = distances.indexOf(minDistance, selectedIndex + 1);
  return nextIndex === -1 ? distances.indexOf(minDistance) : nextIndex;
}
