import { useState } from 'react';
import SessionTimerView from '../components/timer/SessionTimerView';
import Button from '../components/ui/Button';
import DiscardSheet from '../components/ui/DiscardSheet';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import Screen from '../components/ui/Screen';
import { canRateSession } from '../domain/sessions';
import { buildTimeline } from '../domain/timeline';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTimer } from '../hooks/useTimer';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { createSessionRecorder } from '../services/sessionRecorder';
import { formatProtocolName } from '../utils/formatTraining';
import { t } from '../utils/i18n';

/** Runs a session and stores it as it goes, then leads to RPE entry or to the result. */
export default function SessionTimerScreen({ navigation, route }) {
  const { protocolId } = route.params;
  const context = useServiceContext();
  const { profile, protocolStates } = useTrainingData();
  // Ending the session can change the stored parameters while this screen is still shown.
  const [protocolState] = useState(protocolStates[protocolId]);
  const [recorder] = useState(() => createSessionRecorder(context, route.params));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const endAction = useWriteAction(saveSessionEnd, { isSingleUse: true });

  const timer = useTimer(buildTimeline(protocolState), {
    onProgress: recorder.saveProgress,
    onEnd: handleTimerEnd,
  });
  const discardGuard = useDiscardGuard(timer.hasEnded);

  async function saveSessionEnd(_context, snapshot) {
    try {
      return await recorder.saveEnd(snapshot);
    } catch (error) {
      setHasSaveFailed(true);
      throw error;
    }
  }

  function openNextScreen(session) {
    discardGuard.allowRemoval();
    const routeName = canRateSession(session) ? 'RpeEntry' : 'SessionResult';
    navigation.replace(routeName, { sessionId: session.id });
  }

  function handleTimerEnd(snapshot) {
    if (recorder.hasBegun()) endAction.execute(snapshot, openNextScreen);
    else navigation.goBack();
  }

  if (!hasSaveFailed) {
    return <SessionTimerView timer={timer} protocolState={protocolState} profile={profile} />;
  }
  return (
    <Screen
      title={formatProtocolName(protocolId)}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.retry')}
          isBusy={endAction.isPending}
          onPress={() => handleTimerEnd(timer)}
        />
      }
    >
      <IllustratedMessage
        drawing="warningSign"
        title={t('sessionTimer.saveFailed.title')}
        message={t('sessionTimer.saveFailed.message', {
          completedSets: timer.completedSets,
          sets: protocolState.sets,
        })}
      />
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
