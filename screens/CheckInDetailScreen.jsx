import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import CheckInSummary from '../components/checkIn/CheckInSummary';
import ReadinessWhyRow from '../components/checkIn/ReadinessWhyRow';
import Button from '../components/ui/Button';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import ListGroup from '../components/ui/ListGroup';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { loadCheckIn, removeCheckIn } from '../services/checkIns';
import { formatDate } from '../utils/formatTime';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** The check-in of `date`, with edit and confirmed delete. */
export default function CheckInDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const { currentDate } = useTrainingData();
  const showToast = useShowToast();
  const query = useScreenQuery(loadCheckIn, { date });
  const deleteAction = useWriteAction(removeCheckIn, { isSingleUse: true });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const checkIn = query.data;

  function deleteCheckIn() {
    deleteAction.execute({ checkInId: checkIn.id }, () => {
      setIsConfirmingDelete(false);
      showToast({ tone: 'success', message: t('checkIn.detail.deleted') });
      navigation.goBack();
    });
  }

  const footer = checkIn && (
    <Button
      label={t('checkIn.detail.edit')}
      icon={faPen}
      onPress={() => navigation.navigate('CheckIn', { date })}
    />
  );

  return (
    <Screen
      title={t('checkIn.title')}
      detail={formatDate(date, currentDate)}
      onBack={navigation.goBack}
      footer={footer}
    >
      {checkIn === undefined && <QueryFallback query={query} />}
      {checkIn === null && (
        <IllustratedMessage drawing="calendar" message={t('checkIn.detail.missing')} />
      )}
      {checkIn && (
        <>
          <CheckInSummary checkIn={checkIn} />
          <ListGroup>
            <ReadinessWhyRow onPress={() => navigation.navigate('Why', { topic: 'readiness' })} />
          </ListGroup>
          <Button
            label={t('checkIn.detail.delete')}
            variant="dangerText"
            icon={faTrash}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </>
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('checkIn.detail.deleteTitle')}
          message={t('checkIn.detail.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={deleteAction.isPending}
          onConfirm={deleteCheckIn}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
