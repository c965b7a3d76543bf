import { clock } from '../../adapters/clock';

/** Marks each monotonic reading. The benchmark takes the first as the start of the timer. */
export const browserClock = {
  ...clock,
  getMonotonicMs() {
    const monotonicMs = clock.getMonotonicMs();
    performance.mark('clock:read', { startTime: monotonicMs });
    return monotonicMs;
  },
};
