import { View } from 'react-native';
import { TWEAK_REDUCTION_PERCENT } from '../../domain/progression';
import { t } from '../../utils/i18n';
import { useIsNarrowScreen } from '../../utils/theme';
import SetupLink from '../protocols/SetupLink';
import VariableChangeRow from '../protocols/VariableChangeRow';
import Card from '../ui/Card';

/** The loads before and after a tweak's cut. `hasSetup` adds the set-up of those still in use. */
export default function LoadCutCard({
  changes,
  hasSetup,
  protocolStates,
  profile,
  onOpenSetupGuide,
}) {
  const nameKey = useIsNarrowScreen() ? 'shortName' : 'name';
  return (
    <Card
      title={t('tweak.detail.loadCutTitle', { percent: TWEAK_REDUCTION_PERCENT })}
      subtitle={t('tweak.detail.loadCutSubtitle')}
    >
      {changes.map((change) => (
        <View key={change.id}>
          <VariableChangeRow
            label={t(`protocol.${nameKey}.${change.protocolId}`)}
            change={change}
            units={profile.units}
          />
          {hasSetup && change.to === protocolStates[change.protocolId].loadKg && (
            <SetupLink
              loadKg={change.to}
              profile={profile}
              color="accent"
              onPress={() => onOpenSetupGuide(change.to)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}
