import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isProtocolHidden } from '../domain/readiness';
import { isHardProtocol } from '../domain/schedule';
import { listStartConfirmations } from '../domain/sessionStart';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useTrainingData } from './useTrainingData';

/**
 * The only way to start a session, warm-up or retest, so that each passes the same checks. Pass the
 * result to StartConfirmationSheet.
 */
export function useSessionStart() {
  const navigation = useNavigation();
  const { isInputLocked, lockInput } = useDoubleTapGuard();
  const { restRecommendation, calendar, currentDate } = useTrainingData();
  const [request, setRequest] = useState(null);
  const isRetestAvailable = !isProtocolHidden('max', restRecommendation);

  // Confirmations describe the day on which they were requested.
  if (request !== null && request.date !== currentDate) setRequest(null);

  function continueRequest(nextRequest) {
    const { route, confirmations } = nextRequest;
    setRequest(confirmations.length > 0 ? nextRequest : null);
    if (confirmations.length === 0) navigation.navigate(route.name, route.params);
  }

  function requestStart({ route, isHard, session = null }) {
    // A second tap can land while the screen slides away.
    if (!navigation.isFocused()) return;
    const confirmations = listStartConfirmations({ ...calendar, isHard, restRecommendation });
    continueRequest({ route, session, confirmations, date: currentDate });
  }

  return {
    isRetestAvailable,
    confirmation: request?.confirmations[0] ?? null,
    /** The argument of the `startSession` call that waits for `confirmation`, or null. */
    requestedSession: request?.session ?? null,
    cancelStart: () => setRequest(null),
    confirmStart() {
      if (isInputLocked()) return;
      lockInput();
      continueRequest({ ...request, confirmations: request.confirmations.slice(1) });
    },
    /** `plannedDate` is the date of the planned session, or null for an extra session. */
    startSession({ protocolId, plannedDate = null, hasWarmUp = false }) {
      if (isProtocolHidden(protocolId, restRecommendation)) return;
      requestStart({
        route: { name: hasWarmUp ? 'WarmUp' : 'SessionTimer', params: { protocolId, plannedDate } },
        isHard: isHardProtocol(protocolId),
        session: { protocolId, plannedDate, hasWarmUp },
      });
    },
    startRetest() {
      if (isRetestAvailable) requestStart({ route: { name: 'BaselineTest' }, isHard: true });
    },
  };
}
