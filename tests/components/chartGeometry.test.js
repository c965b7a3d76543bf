import { createValueAxis, listDateTicks } from '../../components/charts/chartAxes';
import { createChartGeometry } from '../../components/charts/chartGeometry';
import { findNearestIndex } from '../../components/charts/chartSelection';
import { listDates } from '../../domain/dates';

const TEN_DAYS = { startDate: '2027-01-01', endDate: '2027-01-11' };

/** The plot spans `x` 25 to 225, and `y` 126 at the value 0 to 10 at the value 10. */
function createGeometry(options) {
  return createChartGeometry({
    valueRange: { min: 0, max: 10 },
    width: 235,
    fontSize: 12,
    ...options,
  });
}

function createAlternatingPoints(dayCount) {
  return listDates('2017-01-11', dayCount).map((date, index) => ({
    date,
    value: (index % 2) * 10,
  }));
}

function countCommands(path, command) {
  return path.split(command).length - 1;
}

describe('createValueAxis', () => {
  test.each([
    ['one value', [120], [110, 130]],
    ['equal values', [67, 67, 67], [60, 75]],
    ['a small change', [67, 67.5], [60, 75]],
    ['a large change', [33.5, 98.5], [20, 100]],
    ['only zeros', [0, 0], [0, 0.6]],
  ])('fits round limits around %s', (_, values, expectedDomain) => {
    expect(createValueAxis(values).domain).toEqual(expectedDomain);
  });

  test('keeps a fixed range whatever the values are', () => {
    expect(createValueAxis([75], { min: 0, max: 100 }).ticks).toEqual([0, 50, 100]);
  });
});

describe('listDateTicks', () => {
  test.each([
    ['one day', '2027-01-11', ['11 Jan']],
    ['two days', '2027-01-10', ['10 Jan', '11 Jan']],
    ['four weeks', '2026-12-15', ['20 Dec', '27 Dec', '3 Jan', '10 Jan']],
    ['three months', '2026-10-12', ['Nov', 'Dec', 'Jan']],
    ['two years', '2025-01-11', ['Apr ’25', 'Oct ’25', 'Apr ’26', 'Oct ’26']],
    ['ten years', '2017-01-11', ['2018', '2020', '2022', '2024', '2026']],
  ])('labels a range of %s', (_, startDate, expectedLabels) => {
    const ticks = listDateTicks({ startDate, endDate: '2027-01-11' }, 5);

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('createChartGeometry', () => {
  test('spaces points by date', () => {
    const points = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({ date, value: 5 }));

    expect(createGeometry({ points }).linePath).toBe('M25 68L45 68L225 68');
  });

  test('centres the only point of a one-day range', () => {
    const { positions } = createGeometry({ points: [{ date: '2027-01-11', value: 5 }] });

    expect(positions).toEqual([{ x: 125, y: 68 }]);
  });

  test('breaks the line where segmentKey changes', () => {
    const points = [
      { date: '2027-01-01', value: 0, segmentKey: 20 },
      { date: '2027-01-02', value: 5, segmentKey: 20 },
      { date: '2027-01-06', value: 5, segmentKey: 15 },
      { date: '2027-01-11', value: 10, segmentKey: 20 },
    ];

    expect(createGeometry({ points }).linePath).toBe('M25 126L45 68M125 68M225 10');
  });

  test('draws the threshold across the plot', () => {
    const points = [{ date: '2027-01-11', value: 2 }];

    expect(createGeometry({ points, thresholdValue: 5 }).thresholdPath).toBe('M25 68L225 68');
  });

  test.each([
    ['clips a period to the plot', '2026-12-01', '2027-01-06', 'M25 10H125V126H25Z'],
    ['gives a one-day period a visible width', '2027-01-06', '2027-01-06', 'M125 10H127V126H125Z'],
  ])('%s', (_, startDate, endDate, expectedPath) => {
    const { periodPath } = createGeometry({
      points: [{ date: '2027-01-11', value: 2 }],
      dateRange: TEN_DAYS,
      periods: [{ startDate, endDate }],
    });

    expect(periodPath).toBe(expectedPath);
  });

  describe('with a preceding point', () => {
    const options = {
      dateRange: TEN_DAYS,
      precedingPoint: { date: '2026-12-27', value: 0, segmentKey: 20 },
      points: [{ date: '2027-01-06', value: 10, segmentKey: 20 }],
    };

    test('starts the line at the border of the plot', () => {
      expect(createGeometry(options).linePath).toBe('M25 68L125 10');
    });

    test('marks only the real point', () => {
      expect(countCommands(createGeometry(options).markerPath, 'M')).toBe(1);
    });

    test('ignores one of another segment', () => {
      const precedingPoint = { ...options.precedingPoint, segmentKey: 15 };

      expect(createGeometry({ ...options, precedingPoint }).linePath).toBe('M125 10');
    });
  });

  describe('with ten years of daily points', () => {
    test('draws one vertex for each 8 points of width', () => {
      const { linePath } = createGeometry({ points: createAlternatingPoints(3652) });

      expect(countCommands(linePath, 'L')).toBe(25);
    });

    test('keeps every point selectable', () => {
      expect(createGeometry({ points: createAlternatingPoints(3652) }).positions).toHaveLength(
        3652,
      );
    });

    test('marks only a point that no line reaches', () => {
      const isolatedPoint = { date: '2027-01-11', value: 5, segmentKey: 15 };

      const { markerPath } = createGeometry({
        points: [...createAlternatingPoints(3652), isolatedPoint],
      });

      expect(countCommands(markerPath, 'M')).toBe(1);
    });
  });
});

describe('findNearestIndex', () => {
  test('selects by date when the tap is far below the point', () => {
    const positions = [
      { x: 50, y: 10 },
      { x: 100, y: 120 },
    ];

    expect(findNearestIndex(positions, { x: 55, y: 120 }, 1)).toBe(0);
  });

  test('selects by height between two points of one date', () => {
    const positions = [
      { x: 50, y: 10 },
      { x: 50, y: 90 },
    ];

    expect(findNearestIndex(positions, { x: 200, y: 20 }, 1)).toBe(0);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('moves from index %i to %i between coinciding points', (selectedIndex, expectedIndex) => {
    const positions = [
      { x: 50, y: 10 },
      { x: 50, y: 10 },
    ];

    expect(findNearestIndex(positions, { x: 50, y: 10 }, selectedIndex)).toBe(expectedIndex);
  });
});
