import SetupGuideCard from '../components/equipment/SetupGuideCard';
import AppText from '../components/ui/AppText';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import { calculateSetup, getWeightStepKg } from '../domain/equipment';
import { ASSIST_METHODS } from '../domain/limits';
import { convertFromKg } from '../domain/units';
import { useTrainingData } from '../hooks/useTrainingData';
import { formatCompactWeight, formatLoad, formatSetup } from '../utils/formatWeight';
import { t } from '../utils/i18n';

const RIG_TOPICS = [...ASSIST_METHODS, 'harness'];

/**
 * How to rig a load and hold the edge, starting with the set-up for the `loadKg` param. The
 * `profile` param carries equipment choices that are not saved yet.
 */
export default function SetupGuideScreen({ navigation, route }) {
  const trainingData = useTrainingData();
  const { loadKg, profile = trainingData.profile } = route.params ?? {};
  const { units } = profile;
  const setup = loadKg === undefined ? null : calculateSetup(loadKg, profile);
  const selectedMethod = setup?.method ?? profile.assistMethod;

  return (
    <Screen title={t('setupGuide.title')} onBack={navigation.goBack}>
      {setup && (
        <Band
          color="surfaceInverse"
          overline={t('setupGuide.ownSetup')}
          overlineColor="action"
          title={formatSetup(setup, units)}
          titleVariant="title"
        >
          <AppText color="onBand">{formatLoad(loadKg, profile)}</AppText>
          {convertFromKg(setup.totalKg, units) !== convertFromKg(loadKg, units) && (
            <AppText variant="caption" color="onHeaderMuted">
              {t('setupGuide.rounded', {
                step: formatCompactWeight(getWeightStepKg(profile), units),
              })}
            </AppText>
          )}
        </Band>
      )}
      {RIG_TOPICS.includes(selectedMethod) && <SetupGuideCard topic={selectedMethod} />}
      <SetupGuideCard topic="halfCrimp" />
      <AppText variant="overline" color="textSecondary" role="heading">
        {t('setupGuide.otherSetups')}
      </AppText>
      {RIG_TOPICS.filter((topic) => topic !== selectedMethod).map((topic) => (
        <SetupGuideCard key={topic} topic={topic} />
      ))}
      <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
    </Screen>
  );
}
