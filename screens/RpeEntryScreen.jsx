import { useState } from 'react';
import ActualResultsFields from '../components/session/ActualResultsFields';
import RatingFields from '../components/session/RatingFields';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { areActualResultsValid } from '../domain/sessionReview';
import { canRateSession } from '../domain/sessions';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useExpiryDeferral } from '../hooks/useEntitlement';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { loadSessionReview } from '../services/sessionReview';
import { rateSession } from '../services/sessions';
import { formatProtocolName } from '../utils/formatTraining';
import { t } from '../utils/i18n';
import { useIsNarrowScreen } from '../utils/theme';

function formatTitle(session, isEditing) {
  if (isEditing) return t('rpeEntry.editTitle');
  return t(session?.status === 'abandoned' ? 'rpeEntry.endedEarlyTitle' : 'rpeEntry.title');
}

/** Rates a session that has just ended, or with `isEditing` edits a stored one. */
export default function RpeEntryScreen({ navigation, route }) {
  const { sessionId, isEditing = false } = route.params;
  useExpiryDeferral();
  const { profile } = useTrainingData();
  const isNarrowScreen = useIsNarrowScreen();
  const query = useScreenQuery(loadSessionReview, { sessionId });
  const rateAction = useWriteAction(rateSession, { isSingleUse: true });
  const [editedFields, setEditedFields] = useState({});

  const storedSession = query.data?.session;
  const guard = useDiscardGuard(
    Object.entries(editedFields).some(([field, value]) => value !== storedSession?.[field]),
  );
  const title = formatTitle(storedSession, isEditing);

  if (!storedSession) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryFallback query={query} />
        <DiscardSheet guard={guard} />
      </Screen>
    );
  }

  const session = { ...storedSession, ...editedFields };
  const isValid = areActualResultsValid(session);
  const isRpeMissing = !isEditing && session.rpe === null;
  const Fields = canRateSession(session) ? RatingFields : ActualResultsFields;

  function saveSession() {
    rateAction.execute({ sessionId, ...editedFields }, ({ progressionStatus }) => {
      guard.allowRemoval();
      if (isEditing) navigation.popTo('SessionDetail', { sessionId, progressionStatus });
      else navigation.replace('SessionResult', { sessionId });
    });
  }

  const footer = (
    <>
      {isRpeMissing && session.status === 'abandoned' && (
        <Button
          label={t('rpeEntry.skip')}
          variant="text"
          isDisabled={!isValid}
          onPress={saveSession}
        />
      )}
      <Button
        label={t(isEditing ? 'rpeEntry.saveChanges' : 'rpeEntry.save')}
        isBusy={rateAction.isPending}
        isDisabled={!isValid || isRpeMissing}
        onPress={saveSession}
      />
    </>
  );

  return (
    <Screen
      title={title}
      detail={isNarrowScreen ? null : formatProtocolName(session.protocolId)}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Fields
        session={session}
        profile={profile}
        onChange={(fields) => setEditedFields((previous) => ({ ...previous, ...fields }))}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
