import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import SessionChangeCard from '../components/session/SessionChangeCard';
import SessionRecord from '../components/session/SessionRecord';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import Notice from '../components/ui/Notice';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { loadSessionReview } from '../services/sessionReview';
import { removeSession } from '../services/sessions';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** A stored session, with edit and delete. An edit returns here with its `progressionStatus`. */
export default function SessionDetailScreen({ navigation, route }) {
  const { sessionId, progressionStatus } = route.params;
  const { profile, currentDate, unratedSession } = useTrainingData();
  const showToast = useShowToast();
  const query = useScreenQuery(loadSessionReview, { sessionId });
  const removeAction = useWriteAction(removeSession, { isSingleUse: true });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const review = query.data;

  if (!review) {
    return (
      <Screen title={t('sessionDetail.title')} onBack={navigation.goBack}>
        {review === null ? (
          <IllustratedMessage drawing="calendar" message={t('sessionDetail.missing')} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  function deleteSession() {
    removeAction.execute({ sessionId }, () => {
      setIsConfirmingDelete(false);
      showToast({ tone: 'success', message: t('sessionDetail.deleted') });
      navigation.goBack();
    });
  }

  const footer =
    unratedSession?.id === sessionId ? (
      <Button
        label={t('sessionDetail.rate')}
        onPress={() => navigation.navigate('RpeEntry', { sessionId })}
      />
    ) : (
      <Button
        label={t('sessionDetail.edit')}
        variant="secondary"
        icon={faPen}
        onPress={() => navigation.navigate('RpeEntry', { sessionId, isEditing: true })}
      />
    );

  return (
    <Screen title={t('sessionDetail.title')} onBack={navigation.goBack} footer={footer}>
      {progressionStatus && (
        <Notice
          tone="success"
          icon={faCircleCheck}
          title={t('sessionDetail.saved')}
          message={t(`sessionDetail.progressionStatus.${progressionStatus}`)}
        />
      )}
      <SessionRecord session={review.session} units={profile.units} currentDate={currentDate} />
      <SessionChangeCard review={review} units={profile.units} />
      {review.session.note.trim() !== '' && (
        <Card title={t('common.note')}>
          <AppText selectable>{review.session.note}</AppText>
        </Card>
      )}
      <Button
        label={t('sessionDetail.delete')}
        variant="dangerText"
        icon={faTrash}
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('sessionDetail.deleteTitle')}
          message={t('sessionDetail.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={removeAction.isPending}
          onConfirm={deleteSession}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
