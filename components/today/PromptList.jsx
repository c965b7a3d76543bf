import HardDaysNotice from './HardDaysNotice';
import InterruptionCard from './InterruptionCard';
import SuggestionCard from './SuggestionCard';
import UnratedSessionCard from './UnratedSessionCard';

/** The notices and the suggestion above the day's card. `actions` come from `usePromptActions`. */
export default function PromptList({ trainingData, actions, onRate, onMove }) {
  const { interruption, unratedSession, suggestion, dailyPlan } = trainingData;
  // Once the day is done, DoneCard asks for the rating.
  const isRatingOverdue = unratedSession !== null && dailyPlan.status !== 'done';

  return (
    <>
      {interruption && (
        <InterruptionCard
          trainingData={trainingData}
          onRevert={actions.revertInterruption}
          onDismiss={actions.dismissInterruption}
        />
      )}
      {isRatingOverdue && <UnratedSessionCard trainingData={trainingData} onRate={onRate} />}
      {suggestion && (
        <SuggestionCard
          trainingData={trainingData}
          onAccept={actions.acceptSuggestion}
          onDismiss={actions.dismissSuggestion}
        />
      )}
      {dailyPlan.hardDayConflict && <HardDaysNotice trainingData={trainingData} onMove={onMove} />}
    </>
  );
}
