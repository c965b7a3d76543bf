import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useState } from 'react';
import { PROTOCOL_THEMES } from '../assets/theme/protocolThemes';
import SetupLink from '../components/protocols/SetupLink';
import WarmUpView from '../components/timer/WarmUpView';
import AppText from '../components/ui/AppText';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import IllustratedMessage from '../components/ui/IllustratedMessage';
import Screen from '../components/ui/Screen';
import TagList from '../components/ui/TagList';
import { PREPARE_SEC } from '../domain/timeline';
import { buildWarmUpTimeline } from '../domain/warmUp';
import { useTimer } from '../hooks/useTimer';
import { useTrainingData } from '../hooks/useTrainingData';
import { formatDuration } from '../utils/formatTime';
import { formatParameterLabels, formatProtocolName } from '../utils/formatTraining';
import { formatLoad } from '../utils/formatWeight';
import { t } from '../utils/i18n';

/** Guides a warm-up toward the session's load, then waits for a tap. It stores nothing. */
export default function WarmUpScreen({ navigation, route }) {
  const { profile, protocolStates } = useTrainingData();
  const protocolState = protocolStates[route.params.protocolId];
  const { protocolId, loadKg } = protocolState;
  const [timeline] = useState(() => buildWarmUpTimeline(loadKg));
  const timer = useTimer(timeline);
  const startSession = () => navigation.replace('SessionTimer', route.params);

  if (!timer.hasEnded) return <WarmUpView timer={timer} profile={profile} />;

  const { bandColor, drawing } = PROTOCOL_THEMES[protocolId];
  return (
    <Screen
      title={t(`warmUp.ready.header.${timer.status}`)}
      onBack={navigation.goBack}
      footer={<Button label={t('warmUp.ready.start')} icon={faPlay} onPress={startSession} />}
    >
      <Band
        color={bandColor}
        overline={t('warmUp.ready.overline')}
        title={formatProtocolName(protocolId)}
        drawing={drawing}
      >
        <AppText variant="heading" color="onBand">
          {formatLoad(loadKg, profile)}
        </AppText>
        <SetupLink
          loadKg={loadKg}
          profile={profile}
          onPress={() => navigation.navigate('SetupGuide', { loadKg })}
        />
        <TagList labels={formatParameterLabels(protocolState)} />
      </Band>
      <IllustratedMessage
        drawing="hangboard"
        title={t('warmUp.ready.title')}
        message={t('warmUp.ready.message', { duration: formatDuration(PREPARE_SEC) })}
      />
    </Screen>
  );
}
