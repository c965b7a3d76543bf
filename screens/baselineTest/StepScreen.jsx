import { useNavigation } from '@react-navigation/native';
import StepActions from '../../components/baseline/StepActions';
import Screen from '../../components/ui/Screen';
import { isRetest } from '../../domain/baselineDraft';
import { t } from '../../utils/i18n';

/** The frame of an untimed step. `actions` is a list of Button props for its footer. */
export default function StepScreen({ draft, actions, stageNumber = 2, ...screenProps }) {
  const navigation = useNavigation();
  return (
    <Screen
      title={t(isRetest(draft) ? 'baselineTest.retestTitle' : 'baselineTest.title')}
      detail={isRetest(draft) ? null : t('onboarding.stage', { number: stageNumber })}
      onBack={navigation.goBack}
      // The key restarts the double-tap window when the main action changes within a step.
      footer={<StepActions key={actions.at(-1).label} actions={actions} />}
      {...screenProps}
    />
  );
}
