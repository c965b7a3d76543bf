import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { faWeightHanging } from '@fortawesome/free-solid-svg-icons/faWeightHanging';
import { useRef } from 'react';
import { View } from 'react-native';
import NextStepCard from '../components/protocols/NextStepCard';
import ParameterRows from '../components/protocols/ParameterRows';
import PausedNotice from '../components/protocols/PausedNotice';
import ResultBand from '../components/session/ResultBand';
import ResultExplanation from '../components/session/ResultExplanation';
import SessionStats from '../components/session/SessionStats';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Notice from '../components/ui/Notice';
import PromptCard from '../components/ui/PromptCard';
import QueryFallback from '../components/ui/QueryFallback';
import Screen from '../components/ui/Screen';
import { isProtocolHidden } from '../domain/readiness';
import { findActualLoadOffer, listStateDifferences } from '../domain/sessionReview';
import { useExpiryDeferral } from '../hooks/useEntitlement';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { adoptActualLoad, revertSessionChange } from '../services/adjustments';
import { loadSessionResult } from '../services/sessionReview';
import { formatPersonalBest } from '../utils/formatPersonalBest';
import { formatLoad, formatTotalLoad, formatWeight } from '../utils/formatWeight';
import { t } from '../utils/i18n';

/**
 * What the next session of a protocol will be, and why. It compares the session with the protocol's
 * current state, so it stays true after a revert, an adopted load or a new tweak.
 */
export default function SessionResultScreen({ navigation, route }) {
  const { sessionId } = route.params;
  useExpiryDeferral();
  const { profile, trainingStreak, activeTweaks, restRecommendation } = useTrainingData();
  const query = useScreenQuery(loadSessionResult, { sessionId });
  const revertAction = useWriteAction(revertSessionChange, { isSingleUse: true });
  const adoptAction = useWriteAction(adoptActualLoad, { isSingleUse: true });
  const scrollRef = useRef(null);
  const bandRef = useRef(null);

  function adoptLoad() {
    // The new load appears in the band, which can be scrolled out of view.
    adoptAction.execute({ sessionId }, () => scrollRef.current?.revealView(bandRef.current));
  }

  function renderResult(result) {
    const { session, protocolState, laterChange, newBests } = result;
    const differences = listStateDifferences(session.paramsSnapshot, protocolState);
    const bandVariables =
      differences.length > 0 ? differences.map(({ variable }) => variable) : ['load'];
    const offeredLoadKg = findActualLoadOffer(result, { activeTweaks, restRecommendation });
    return (
      <>
        <View ref={bandRef} collapsable={false}>
          <ResultBand
            protocolState={protocolState}
            differences={differences}
            profile={profile}
            onOpenSetupGuide={() =>
              navigation.navigate('SetupGuide', { loadKg: protocolState.loadKg })
            }
          />
        </View>
        {isProtocolHidden(session.protocolId, restRecommendation) && (
          <PausedNotice tone="warning" restRecommendation={restRecommendation} />
        )}
        {newBests.length > 0 && (
          <Notice
            tone="success"
            icon={faTrophy}
            title={t('sessionResult.newBest', { count: newBests.length })}
            message={newBests.map((best) => formatPersonalBest(best, profile.units)).join('\n')}
          />
        )}
        <ResultExplanation
          result={result}
          isReverting={revertAction.isPending}
          onRevert={() => revertAction.execute({ sessionId })}
        />
        {session.status === 'abandoned' && laterChange?.cause !== 'newTweak' && (
          <PromptCard
            icon={faBandage}
            tone="warning"
            title={t('sessionResult.tweak.title')}
            message={t('sessionResult.tweak.message')}
            acceptLabel={t('common.logTweak')}
            onAccept={() => navigation.navigate('TweakEntry')}
          />
        )}
        {offeredLoadKg !== null && (
          <PromptCard
            icon={faWeightHanging}
            title={t('sessionResult.actualLoad.title')}
            message={t('sessionResult.actualLoad.message', {
              actualLoad: formatLoad(session.actualLoadKg, { ...session, units: profile.units }),
              setupLoad: formatTotalLoad(session.setupLoadKg, profile.units),
            })}
            acceptLabel={t('sessionResult.actualLoad.accept', {
              weight: formatWeight(offeredLoadKg, profile.units),
            })}
            onAccept={adoptLoad}
          />
        )}
        <SessionStats
          session={session}
          firstStat={{ icon: faFire, value: trainingStreak, label: t('common.trainingStreak') }}
        />
        <Card title={t('sessionResult.unchanged')}>
          <ParameterRows
            protocolState={protocolState}
            profile={profile}
            omittedVariables={bandVariables}
          />
        </Card>
        <NextStepCard protocolState={protocolState} profile={profile} />
      </>
    );
  }

  return (
    <Screen
      title={t('sessionResult.title')}
      scrollRef={scrollRef}
      footer={<Button label={t('common.backToToday')} onPress={navigation.popToTop} />}
    >
      {query.data ? renderResult(query.data) : <QueryFallback query={query} />}
    </Screen>
  );
}
