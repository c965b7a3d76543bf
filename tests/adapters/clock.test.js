import { clock, convertToLocalDate } from '../../adapters/clock';

describe('convertToLocalDate', () => {
  test.each([
    ['before midnight', 'Europe/Berlin', '2027-01-08T22:59:59.999Z', '2027-01-08'],
    ['at midnight', 'Europe/Berlin', '2027-01-08T23:00:00Z', '2027-01-09'],
    ['at the end of a 23-hour day', 'Europe/London', '2027-03-28T22:59:59Z', '2027-03-28'],
    ['after a 23-hour day', 'Europe/London', '2027-03-28T23:00:00Z', '2027-03-29'],
    ['at the end of a 25-hour day', 'America/Denver', '2027-11-08T06:59:59Z', '2027-11-07'],
    ['after a 25-hour day', 'America/Denver', '2027-11-08T07:00:00Z', '2027-11-08'],
    ['on a day that starts at 01:00', 'America/Havana', '2024-03-10T05:00:00Z', '2024-03-10'],
    ['with a 45-minute offset', 'Asia/Kathmandu', '2027-01-08T18:15:00Z', '2027-01-09'],
    ['at UTC+14', 'Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
    ['at UTC-11', 'Pacific/Pago_Pago', '2027-01-01T10:00:00Z', '2026-12-31'],
    ['on a leap day', 'Asia/Tokyo', '2028-02-28T15:00:00Z', '2028-02-29'],
  ])('returns the local date %s in %s', (description, timeZone, timestamp, expectedDate) => {
    expect(convertToLocalDate(Date.parse(timestamp), timeZone)).toBe(expectedDate);
  });
});

describe('clock', () => {
  const { DateTimeFormat } = Intl;

  /** Changes the default time zone of formatters that are created from now on. */
  function setDeviceTimeZone(timeZone) {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, timeZone }),
      );
  }

  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T20:00:00Z') }));

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('getLocalDate follows a change of time zone without a restart', () => {
    setDeviceTimeZone('Europe/London');
    const dateInLondon = clock.getLocalDate();
    setDeviceTimeZone('Asia/Tokyo');
    const dateInTokyo = clock.getLocalDate();

    expect([dateInLondon, dateInTokyo]).toEqual(['2027-01-08', '2027-01-09']);
  });

  test('getTimestampMs follows a change of the system clock', () => {
    jest.setSystemTime(1_700_000_000_000);

    expect(clock.getTimestampMs()).toBe(1_700_000_000_000);
  });

  test('getMonotonicMs ignores a change of the system clock', () => {
    const startMs = clock.getMonotonicMs();

    jest.setSystemTime(1_700_000_000_000);
    jest.advanceTimersByTime(7000);

    expect(clock.getMonotonicMs() - startMs).toBe(7000);
  });
});
