import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useServiceContext } from './useServiceContext';
import { useTrainingData } from './useTrainingData';

/**
 * Runs the query `service(context, parameters)` for a focused screen, and again after each write or
 * change of `parameters`, which must be JSON. `data` is undefined until the first result and after
 * a failure; during a reload it is the previous result.
 */
export function useScreenQuery(service, parameters = {}) {
  const context = useServiceContext();
  const trainingData = useTrainingData();
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState({ data: undefined, hasFailed: false });

  const parametersJson = JSON.stringify(parameters);
  // The identity of `request` changes exactly when the loaded result becomes stale.
  const request = useMemo(
    () => ({ parameters: JSON.parse(parametersJson), trainingData, attemptCount }),
    [parametersJson, trainingData, attemptCount],
  );
  const latestRequestRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (latestRequestRef.current === request) return;
      latestRequestRef.current = request;
      const settleQuery = (nextOutcome) => {
        if (latestRequestRef.current === request) setOutcome(nextOutcome);
      };
      service(context, request.parameters).then(
        (data) => settleQuery({ data, hasFailed: false }),
        (error) => {
          console.warn(`${service.name} failed; the screen offers a retry`, error);
          settleQuery({ data: undefined, hasFailed: true });
        },
      );
    }, [service, context, request]),
  );

  function retryQuery() {
    setOutcome({ data: undefined, hasFailed: false });
    setAttemptCount(attemptCount + 1);
  }

  return { ...outcome, retryQuery };
}
