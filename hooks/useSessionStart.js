import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isProtocolHidden } from '../domain/readiness';
import { isHardProtocol } from '../domain/schedule';
import { listStartConfirmations } from '../domain/sessionStart';
import { useTrainingData } from './useTrainingData';

/**
 * The only way to start a session, warm-up or retest, so that each passes the same checks. Pass the
 * result to StartConfirmationSheet.
 */
export function useSessionStart() {
  const navigation = useNavigation();
  const { restRecommendation, lastHardDate, currentDate } = useTrainingData();
  const [request, setRequest] = useState(null);
  const isRetestAvailable = !isProtocolHidden('max', restRecommendation);

  function continueRequest({ route, confirmations }) {
    setRequest(confirmations.length > 0 ? { route, confirmations } : null);
    if (confirmations.length === 0) navigation.navigate(route.name, route.params);
  }

  function requestStart(route, isHard) {
    const facts = { isHard, restRecommendation, lastHardDate, currentDate };
    continueRequest({ route, confirmations: listStartConfirmations(facts) });
  }

  return {
    isRetestAvailable,
    confirmation: request?.confirmations[0] ?? null,
    cancelStart: () => setRequest(null),
    confirmStart() {
      continueRequest({ ...request, confirmations: request.confirmations.slice(1) });
    },
    /** `plannedDate` is the date of the planned session, or null for an extra session. */
    startSession({ protocolId, plannedDate = null, hasWarmUp = false }) {
      if (isProtocolHidden(protocolId, restRecommendation)) return;
      const name = hasWarmUp ? 'WarmUp' : 'SessionTimer';
      requestStart({ name, params: { protocolId, plannedDate } }, isHardProtocol(protocolId));
    },
    startRetest() {
      if (isRetestAvailable) requestStart({ name: 'BaselineTest' }, true);
    },
  };
}
