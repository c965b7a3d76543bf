import SetupLink from '../components/protocols/SetupLink';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import Screen from '../components/ui/Screen';
import ProgressionOverview from '../components/why/ProgressionOverview';
import ProtocolOverview from '../components/why/ProtocolOverview';
import ReadinessOverview from '../components/why/ReadinessOverview';
import ResearchCard from '../components/why/ResearchCard';
import { getDoiUrl, STUDIES_BY_TOPIC } from '../domain/studies';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTrainingData } from '../hooks/useTrainingData';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/**
 * The reasoning and research behind `topic`: a protocol id, 'readiness' or 'progression'. `preview`
 * holds the `{ baseline, protocolState }` of a plan that is not saved yet.
 */
export default function WhyScreen({ navigation, route }) {
  const { topic, preview } = route.params;
  const { links } = useServiceContext();
  const { profile, baseline, protocolStates, checkIn, checkInStreak } = useTrainingData();
  const showToast = useShowToast();

  async function openDoi(doi) {
    try {
      await links.openUrl(getDoiUrl(doi));
    } catch {
      showToast({ tone: 'danger', message: t('why.linkFailed', { doi }) });
    }
  }

  function renderOverview() {
    if (topic === 'readiness') {
      return <ReadinessOverview checkIn={checkIn} checkInStreak={checkInStreak} />;
    }
    if (topic === 'progression') {
      return <ProgressionOverview protocolStates={protocolStates} profile={profile} />;
    }
    // The equipment and body weight of a preview are not in `profile` yet, so it has no set-up.
    if (preview) return <ProtocolOverview {...preview} units={profile.units} />;
    const protocolState = protocolStates[topic];
    const { loadKg } = protocolState;
    return (
      <ProtocolOverview baseline={baseline} protocolState={protocolState} units={profile.units}>
        <SetupLink
          loadKg={loadKg}
          profile={profile}
          color="accent"
          onPress={() => navigation.navigate('SetupGuide', { loadKg })}
        />
      </ProtocolOverview>
    );
  }

  return (
    <Screen title={t('why.title')} onBack={navigation.goBack}>
      {renderOverview()}
      <ResearchCard studies={STUDIES_BY_TOPIC[topic]} onOpenDoi={openDoi} />
      <Card title={t('why.ownChoiceTitle')}>
        <AppText color="textSecondary">{t(`why.${topic}.ownChoice`)}</AppText>
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('why.scope')}
      </AppText>
    </Screen>
  );
}
