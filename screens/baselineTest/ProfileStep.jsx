import { View } from 'react-native';
import BodyWeightCard from '../../components/profile/BodyWeightCard';
import EdgesCard from '../../components/profile/EdgesCard';
import AppText from '../../components/ui/AppText';
import Band from '../../components/ui/Band';
import { useProfileValidation } from '../../hooks/useProfileValidation';
import { t } from '../../utils/i18n';
import StepScreen from './StepScreen';

/** Confirms body weight and edges before a retest. */
export default function ProfileStep({ test }) {
  const { draft, profile, editProfile } = test;
  const { scrollRef, registerField, validateFields } = useProfileValidation(profile);

  function confirmProfile() {
    if (validateFields()) test.openStep('warmUpSetup');
  }

  return (
    <StepScreen
      draft={draft}
      actions={[{ label: t('common.continue'), onPress: confirmProfile }]}
      scrollRef={scrollRef}
    >
      <Band
        overline={t('baselineTest.profile.overline')}
        title={t('baselineTest.profile.title')}
        drawing="sliders"
      >
        <AppText color="onBand">{t('baselineTest.profile.summary')}</AppText>
      </Band>
      <View {...registerField('bodyWeightKg')}>
        <BodyWeightCard
          bodyWeightKg={profile.bodyWeightKg}
          units={profile.units}
          onChange={(bodyWeightKg) => editProfile({ bodyWeightKg })}
        />
      </View>
      <View {...registerField('edgesMm')}>
        <EdgesCard edgesMm={profile.edgesMm} onChange={(edgesMm) => editProfile({ edgesMm })} />
      </View>
    </StepScreen>
  );
}
