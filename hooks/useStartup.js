import { useEffect, useState } from 'react';
import { startApp } from '../services/startup';

/** Runs `startApp`. `result` and `error` are both null until it settles. */
export function useStartup(adapters) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState({ result: null, error: null });

  useEffect(() => {
    startApp(adapters).then(
      (result) => setOutcome({ result, error: null }),
      (error) => setOutcome({ result: null, error }),
    );
  }, [adapters, attemptCount]);

  return { ...outcome, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
