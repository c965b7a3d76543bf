import { useState } from 'react';
import StartConfirmationSheet from '../components/protocols/StartConfirmationSheet';
import MoveSessionSheet from '../components/schedule/MoveSessionSheet';
import CheckInCard from '../components/today/CheckInCard';
import CurrentPrompt from '../components/today/CurrentPrompt';
import DoneCard from '../components/today/DoneCard';
import { formatStartCaption } from '../components/today/formatStartCaption';
import NavigationTiles from '../components/today/NavigationTiles';
import OverrideOptions from '../components/today/OverrideOptions';
import PinningScrollView from '../components/today/PinningScrollView';
import QuickActions from '../components/today/QuickActions';
import RestCard from '../components/today/RestCard';
import SessionCard from '../components/today/SessionCard';
import StartButtons from '../components/today/StartButtons';
import StreakCards from '../components/today/StreakCards';
import TweakBanner from '../components/today/TweakBanner';
import WeekStrip from '../components/today/WeekStrip';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import { createCapacityProposal, listProposals } from '../domain/dailyPlan';
import { usePromptActions } from '../hooks/usePromptActions';
import { useSessionMove } from '../hooks/useSessionMove';
import { useSessionStart } from '../hooks/useSessionStart';
import { useTrainingData } from '../hooks/useTrainingData';
import { formatVisibleProtocolName } from '../utils/formatDailyPlan';
import { formatDate } from '../utils/formatTime';
import { t } from '../utils/i18n';

/** The root screen: the week, readiness, both streaks, and what to do today. */
export default function TodayScreen({ navigation }) {
  const { navigate } = navigation;
  const trainingData = useTrainingData();
  const { currentDate, dailyPlan, restRecommendation, unratedSession } = trainingData;
  const { trainingStreak, checkInStreak } = trainingData;
  const sessionStart = useSessionStart();
  const sessionMove = useSessionMove();
  const promptActions = usePromptActions(sessionStart);

  // The choice of the planned session over Capacity lasts for the day on which it was made.
  const [switchedDate, setSwitchedDate] = useState(null);
  const isSwitched = switchedDate === currentDate;
  const proposals = listProposals(dailyPlan);
  const [proposal, alternative] = isSwitched ? proposals.toReversed() : proposals;

  const openRpeEntry = () => navigate('RpeEntry', { sessionId: unratedSession.id });

  function renderMainActions({ isPinned }) {
    if (dailyPlan.status === 'done' && unratedSession) {
      return <Button label={t('today.unrated.rate')} onPress={openRpeEntry} />;
    }
    if (!proposal) return null;
    return (
      <StartButtons
        isPinned={isPinned}
        onWarmUp={() => sessionStart.startSession({ ...proposal, hasWarmUp: true })}
        onStart={() => sessionStart.startSession(proposal)}
      />
    );
  }

  function renderDailyCard(actionSlot) {
    if (dailyPlan.status === 'rest') {
      const overrideRest = () => sessionStart.startSession(createCapacityProposal(dailyPlan));
      return <RestCard trainingData={trainingData} onOverride={overrideRest} />;
    }
    if (dailyPlan.status === 'done') {
      const openSession = (sessionId) => navigate('SessionDetail', { sessionId });
      return (
        <DoneCard trainingData={trainingData} onOpenSession={openSession}>
          {actionSlot}
        </DoneCard>
      );
    }
    // nextSession is null when the system date is weeks before the first plan's startsOn.
    if (!proposal) return null;
    return (
      <SessionCard
        trainingData={trainingData}
        proposal={proposal}
        alternative={alternative}
        onSelectAlternative={() => setSwitchedDate(isSwitched ? null : currentDate)}
        onOpenSetupGuide={(loadKg) => navigate('SetupGuide', { loadKg })}
      >
        {actionSlot}
      </SessionCard>
    );
  }

  return (
    <Screen title={t('today.title')} detail={formatDate(currentDate)} isScrollable={false}>
      <PinningScrollView
        renderActions={renderMainActions}
        caption={proposal && formatStartCaption(proposal, trainingData)}
      >
        {(actionSlot) => (
          <>
            {trainingData.activeTweaks.map((tweak) => (
              <TweakBanner
                key={tweak.id}
                tweak={tweak}
                currentDate={currentDate}
                onPress={() => navigate('TweakDetail', { tweakId: tweak.id })}
              />
            ))}
            <WeekStrip trainingData={trainingData} onPress={() => navigate('Schedule')} />
            <CheckInCard
              checkIn={trainingData.checkIn}
              isTrainingDay={dailyPlan.status === 'training'}
              onPress={() => navigate('CheckIn')}
            />
            <StreakCards trainingStreak={trainingStreak} checkInStreak={checkInStreak} />
            <CurrentPrompt
              trainingData={trainingData}
              actions={promptActions}
              onRate={openRpeEntry}
              onMove={sessionMove.beginMove}
            />
            {renderDailyCard(actionSlot)}
            <QuickActions
              movableSession={dailyPlan.dueSession ?? dailyPlan.nextSession}
              onMove={sessionMove.beginMove}
              onLogTweak={() => navigate('TweakEntry')}
            />
            <NavigationTiles onOpen={navigate} />
          </>
        )}
      </PinningScrollView>

      <StartConfirmationSheet sessionStart={sessionStart}>
        {sessionStart.confirmation === 'restOverride' && (
          <OverrideOptions
            trainingData={trainingData}
            session={sessionStart.requestedSession}
            onChange={sessionStart.startSession}
          />
        )}
      </StartConfirmationSheet>
      {sessionMove.session && (
        <MoveSessionSheet
          sessionMove={sessionMove}
          sessionName={formatVisibleProtocolName(
            sessionMove.session.protocolId,
            restRecommendation,
          )}
        />
      )}
    </Screen>
  );
}
