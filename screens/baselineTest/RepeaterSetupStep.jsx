import RepeaterBand from '../../components/baseline/RepeaterBand';
import SetupNotice from '../../components/baseline/SetupNotice';
import NumberedList from '../../components/ui/NumberedList';
import Card from '../../components/ui/Card';
import {
  calculateRepeaterSetup,
  REPEATER_LOAD_PERCENT,
  REPEATER_REST_SEC,
  REPEATER_TIMING,
} from '../../domain/baselineTest';
import { formatTotalLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import HangSetupScreen from './HangSetupScreen';

/** The rest before the repeater, with its load and its instructions. */
export default function RepeaterSetupStep({ test }) {
  const { draft, profile } = test;
  const setup = calculateRepeaterSetup(draft.attempts, profile);
  const startAction = {
    label: t('baselineTest.repeater.start'),
    onPress: () => test.openStep('repeaterTimer'),
  };

  return (
    <HangSetupScreen
      test={test}
      name={t('baselineTest.repeater.name')}
      restSec={REPEATER_REST_SEC}
      band={<RepeaterBand title={t('baselineTest.repeater.title')} profile={profile} />}
      startAction={startAction}
    >
      <Card title={t('baselineTest.repeater.instructionsTitle')}>
        <SetupNotice
          setup={setup}
          units={profile.units}
          message={t('baselineTest.repeater.load', {
            total: formatTotalLoad(setup.totalKg, profile.units),
            percent: REPEATER_LOAD_PERCENT,
          })}
          onOpenSetupGuide={test.openSetupGuide}
        />
        <NumberedList
          items={t('baselineTest.repeater.instructions', {
            ...REPEATER_TIMING,
            returnObjects: true,
          })}
        />
      </Card>
    </HangSetupScreen>
  );
}
