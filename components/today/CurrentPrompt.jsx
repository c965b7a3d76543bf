import HardDaysNotice from './HardDaysNotice';
import InterruptionCard from './InterruptionCard';
import SuggestionCard from './SuggestionCard';
import UnratedSessionCard from './UnratedSessionCard';

function selectPromptKind({ interruption, unratedSession, suggestion, dailyPlan }) {
  // After a layoff the other prompts are weeks old, and the loads are too high to start with.
  if (suggestion?.kind === 'layoff') return 'suggestion';
  if (interruption) return 'interruption';
  // A suggestion waits for the rating, because accepting it can cancel that session's progression.
  // On the day of the session, DoneCard asks for the rating.
  if (unratedSession) return dailyPlan.status === 'done' ? null : 'unratedSession';
  if (suggestion) return 'suggestion';
  // This notice is last because it cannot be dismissed, and Start asks about hard days anyway.
  return dailyPlan.hardDayConflict ? 'hardDays' : null;
}

/** At most one notice or suggestion, the most urgent. `actions` come from `usePromptActions`. */
export default function CurrentPrompt({ trainingData, actions, onRate, onMove }) {
  const isRetest = trainingData.suggestion?.kind === 'retest';

  switch (selectPromptKind(trainingData)) {
    case 'interruption':
      return (
        <InterruptionCard
          trainingData={trainingData}
          onRevert={actions.revertInterruption}
          onDismiss={actions.dismissInterruption}
        />
      );
    case 'unratedSession':
      return <UnratedSessionCard trainingData={trainingData} onRate={onRate} />;
    case 'suggestion':
      return (
        <SuggestionCard
          trainingData={trainingData}
          onAccept={isRetest ? actions.acceptRetest : actions.acceptSuggestion}
          onDismiss={actions.dismissSuggestion}
        />
      );
    case 'hardDays':
      return <HardDaysNotice trainingData={trainingData} onMove={onMove} />;
    default:
      return null;
  }
}
