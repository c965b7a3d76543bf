import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { createDraft, isAtHangboard, isTestUnderWay } from '../domain/baselineDraft';
import { saveBaselineDraft } from '../services/baseline';
import { useBaselineTestExit } from './useBaselineTestExit';
import { useExpiryDeferral } from './useEntitlement';
import { useKeepAwake } from './useKeepAwake';
import { useServiceContext } from './useServiceContext';
import { useTrainingData } from './useTrainingData';
import { useWriteAction } from './useWriteAction';

/**
 * Holds a baseline test, which starts from `storedDraft` unless that is null. The returned
 * `profile` includes the draft's unsaved changes. The draft is stored from the first hang on.
 */
export function useBaselineTest(storedDraft) {
  const navigation = useNavigation();
  const { clock } = useServiceContext();
  const trainingData = useTrainingData();
  // Each has its own lock, so that a hang's pending write cannot drop the answer that follows it.
  const hangWrite = useWriteAction(saveBaselineDraft);
  const answerWrite = useWriteAction(saveBaselineDraft);
  const [draft, setDraft] = useState(() => storedDraft ?? createDraft(trainingData.baseline));
  const profile = { ...trainingData.profile, ...draft.profileChanges };

  const editDraft = (changes) => setDraft({ ...draft, ...changes });
  const openStep = (step) => editDraft({ step });
  const exit = useBaselineTestExit(draft, openStep);
  useExpiryDeferral(isTestUnderWay(draft));
  useKeepAwake(isAtHangboard(draft));

  return {
    draft,
    profile,
    exit,
    editDraft,
    openStep,
    editProfile: (fields) => editDraft({ profileChanges: { ...draft.profileChanges, ...fields } }),
    openSetupGuide: (loadKg) => navigation.navigate('SetupGuide', { loadKg, profile }),
    /** Applies `changes` once they are stored. */
    saveDraft(changes) {
      const nextDraft = { ...draft, ...changes };
      answerWrite.execute(nextDraft, () => setDraft(nextDraft));
    },
    /** Applies `changes` before they are stored, so that a failed write cannot lose the hang. */
    finishHang(changes) {
      const nextDraft = { ...draft, ...changes, lastHangEndMs: clock.getTimestampMs() };
      setDraft(nextDraft);
      hangWrite.execute(nextDraft);
    },
  };
}
