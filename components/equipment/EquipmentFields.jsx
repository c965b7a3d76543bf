import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { ASSIST_METHODS } from '../../domain/limits';
import { listWeightSteps } from '../../domain/weightSteps';
import { t } from '../../utils/i18n';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ChoiceRow from '../ui/ChoiceRow';
import OptionGrid from '../ui/OptionGrid';
import SetupIllustration from './SetupIllustration';

/** Edits `assistMethod` and `weightStepKg` of `profile`. `onChange` receives the changed field. */
export default function EquipmentFields({ profile, onChange, onOpenSetupGuide }) {
  const stepOptions = listWeightSteps(profile).map(({ size, weightStepKg }) => ({
    value: weightStepKg,
    label: t(`weight.${profile.units}`, { value: size }),
  }));

  return (
    <>
      <Card title={t('equipment.method.title')} subtitle={t('equipment.method.subtitle')}>
        <SetupIllustration topic={profile.assistMethod} height={150} />
        <View role="radiogroup" aria-label={t('equipment.method.title')} style={styles.methods}>
          {ASSIST_METHODS.map((assistMethod) => (
            <ChoiceRow
              key={assistMethod}
              label={t(`equipment.method.${assistMethod}.label`)}
              description={t(`equipment.method.${assistMethod}.description`)}
              isSelected={assistMethod === profile.assistMethod}
              onPress={() => onChange({ assistMethod })}
            />
          ))}
        </View>
      </Card>
      <Card title={t('equipment.step.title')} subtitle={t('equipment.step.subtitle')}>
        <OptionGrid
          label={t('equipment.step.title')}
          options={stepOptions}
          columnCount={3}
          selectedValues={[profile.weightStepKg]}
          onSelect={(weightStepKg) => onChange({ weightStepKg })}
        />
      </Card>
      <Button
        label={t('equipment.openGuide')}
        variant="secondary"
        icon={faBookOpen}
        onPress={onOpenSetupGuide}
      />
    </>
  );
}

const styles = StyleSheet.create({ methods: { gap: SPACING.compact } });
