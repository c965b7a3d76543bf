import { useEffect, useState } from 'react';
import { startApp } from '../services/startup';

async function attemptStartup(adapters) {
  try {
    return { result: await startApp(adapters), error: null };
  } catch (error) {
    console.warn('startApp failed; RecoveryScreen offers a retry', error);
    return { result: null, error };
  }
}

/** Runs `startApp`. `result` and `error` are both null until it settles. */
export function useStartup(adapters) {
  const [outcome, setOutcome] = useState({ result: null, error: null });
  // An effect can run again, but the database must be opened only once.
  const [firstAttempt] = useState(() => attemptStartup(adapters));

  useEffect(() => {
    firstAttempt.then(setOutcome);
  }, [firstAttempt]);

  /** Resolves to whether the app started. */
  async function retryStartup() {
    const nextOutcome = await attemptStartup(adapters);
    setOutcome(nextOutcome);
    return nextOutcome.result !== null;
  }

  return { ...outcome, retryStartup };
}
