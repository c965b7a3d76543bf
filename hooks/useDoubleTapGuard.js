import { useRef } from 'react';
import { useServiceContext } from './useServiceContext';

// Longer than a slow double tap, and shorter than the time to read a question.
const LOCK_DURATION_MS = 700;

/**
 * For a question that the next one replaces in the same position. Call `lockInput` when one is
 * answered, and ignore answers while `isInputLocked()`, so that a double tap cannot answer both.
 */
export function useDoubleTapGuard() {
  const { clock } = useServiceContext();
  const lockedUntilMsRef = useRef(0);

  return {
    isInputLocked: () => clock.getMonotonicMs() < lockedUntilMsRef.current,
    lockInput() {
      lockedUntilMsRef.current = clock.getMonotonicMs() + LOCK_DURATION_MS;
    },
  };
}
