import { useState } from 'react';
import { movePlannedSession } from '../services/schedule';
import { formatDate } from '../utils/formatTime';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';
import { useTrainingData } from './useTrainingData';
import { useWriteAction } from './useWriteAction';

/**
 * Moves one planned session. After `beginMove({ date, protocolId })` the result has that `session`
 * and the `calendar` as of then, for MoveSessionSheet.
 */
export function useSessionMove() {
  const { calendar, currentDate } = useTrainingData();
  const showToast = useShowToast();
  const moveAction = useWriteAction(movePlannedSession);
  const [request, setRequest] = useState(null);

  // The free days of a request belong to the day on which it was made.
  if (request !== null && request.calendar.currentDate !== currentDate) setRequest(null);

  return {
    ...request,
    isPending: moveAction.isPending,
    beginMove: (session) => setRequest({ session, calendar }),
    cancelMove: () => setRequest(null),
    confirmMove(targetDate) {
      moveAction.execute({ plannedDate: request.session.date, targetDate }, () => {
        const message = t('schedule.move.moved', { date: formatDate(targetDate) });
        setRequest(null);
        showToast({ tone: 'success', message });
      });
    },
  };
}
