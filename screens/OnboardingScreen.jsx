import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import LegalLinks from '../components/paywall/LegalLinks';
import BodyWeightCard from '../components/profile/BodyWeightCard';
import EdgesCard from '../components/profile/EdgesCard';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import FieldError from '../components/ui/FieldError';
import NumberStepper from '../components/ui/NumberStepper';
import OptionGrid from '../components/ui/OptionGrid';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import SegmentedControl from '../components/ui/SegmentedControl';
import { BOULDER_GRADES, UNITS, YEARS_CLIMBING } from '../domain/limits';
import { convertToKg } from '../domain/units';
import { useProfileValidation } from '../hooks/useProfileValidation';
import { useTrainingData } from '../hooks/useTrainingData';
import { useWriteAction } from '../hooks/useWriteAction';
import { saveProfile } from '../services/profile';
import { t } from '../utils/i18n';

const INITIAL_BODY_WEIGHTS = { kg: 70, lb: 155 };
const GRADE_OPTIONS = BOULDER_GRADES.map((grade) => ({ value: grade, label: grade }));

function createInitialFields(units = 'kg') {
  const bodyWeightKg = convertToKg(INITIAL_BODY_WEIGHTS[units], units);
  return { bodyWeightKg, units, edgesMm: [20], yearsClimbing: 2, maxGrade: null };
}

/** Asks for the profile that the baseline test needs, and opens the test. */
export default function OnboardingScreen({ navigation }) {
  const { profile } = useTrainingData();
  const saveAction = useWriteAction(saveProfile);
  const [changes, setChanges] = useState({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const fields = { ...(profile ?? createInitialFields(changes.units)), ...changes };
  const { scrollRef, registerField, validateFields } = useProfileValidation(fields);

  // A stored profile means that the app closed during the test, so the test resumes.
  const [hadProfileAtMount] = useState(profile !== null);
  useEffect(() => {
    if (hadProfileAtMount) navigation.navigate('BaselineTest');
  }, [hadProfileAtMount, navigation]);

  function changeFields(changedFields) {
    setChanges({ ...changes, ...changedFields });
  }

  function submitProfile() {
    setWasSubmitted(true);
    if (!validateFields()) return;
    saveAction.execute(fields, () => {
      setChanges({});
      navigation.navigate('BaselineTest');
    });
  }

  const unitsControl = (
    <SegmentedControl
      label={t('onboarding.units')}
      options={UNITS.map((units) => ({ value: units, label: t(`unit.${units}`) }))}
      value={fields.units}
      onChange={(units) => changeFields({ units })}
      style={styles.units}
    />
  );
  const footer = (
    <Button
      label={t('onboarding.continue')}
      trailingIcon={faArrowRight}
      isBusy={saveAction.isPending}
      onPress={submitProfile}
    />
  );

  return (
    <Screen
      title={t('onboarding.title')}
      detail={t('onboarding.stage', { number: 1 })}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Row style={styles.links}>
        <AppText color="textSecondary">{t('onboarding.newPhone')}</AppText>
        <Button
          label={t('onboarding.restore')}
          variant="text"
          onPress={() => navigation.navigate('Restore')}
          style={styles.restoreButton}
        />
      </Row>
      <View {...registerField('bodyWeightKg')}>
        <BodyWeightCard
          bodyWeightKg={fields.bodyWeightKg}
          units={fields.units}
          accessory={unitsControl}
          onChange={(bodyWeightKg) => changeFields({ bodyWeightKg })}
        />
      </View>
      <View {...registerField('edgesMm')}>
        <EdgesCard edgesMm={fields.edgesMm} onChange={(edgesMm) => changeFields({ edgesMm })} />
      </View>
      <View {...registerField('yearsClimbing')}>
        <Card title={t('onboarding.years.title')} subtitle={t('onboarding.years.hint')}>
          <NumberStepper
            label={t('onboarding.years.title')}
            value={fields.yearsClimbing}
            range={YEARS_CLIMBING}
            isInteger={false}
            unit={t('onboarding.years.unit', { count: fields.yearsClimbing ?? 0 })}
            onChange={(yearsClimbing) => changeFields({ yearsClimbing })}
          />
        </Card>
      </View>
      <View {...registerField('maxGrade')}>
        <Card title={t('onboarding.grade.title')} subtitle={t('onboarding.grade.hint')}>
          {wasSubmitted && fields.maxGrade === null && (
            <FieldError message={t('onboarding.grade.required')} />
          )}
          <OptionGrid
            label={t('onboarding.grade.title')}
            options={GRADE_OPTIONS}
            columnCount={4}
            selectedValues={[fields.maxGrade]}
            onSelect={(maxGrade) => changeFields({ maxGrade })}
          />
        </Card>
      </View>
      <Row style={styles.links}>
        <LegalLinks onNavigate={navigation.navigate} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { width: 120 },
  links: { flexWrap: 'wrap', justifyContent: 'center', gap: 0, marginVertical: -10 },
  restoreButton: { paddingHorizontal: 6 },
});
