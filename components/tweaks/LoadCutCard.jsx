import { View } from 'react-native';
import { TWEAK_REDUCTION_PERCENT } from '../../domain/progression';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import SetupLink from '../protocols/SetupLink';
import VariableChangeRow from '../protocols/VariableChangeRow';
import Card from '../ui/Card';

/** The loads before and after a tweak's cut, with the set-up of each one that is still prescribed. */
export default function LoadCutCard({ changes, protocolStates, profile, onOpenSetupGuide }) {
  return (
    <Card
      title={t('tweak.detail.loadCutTitle', { percent: TWEAK_REDUCTION_PERCENT })}
      subtitle={t('tweak.detail.loadCutSubtitle')}
    >
      {changes.map((change) => (
        <View key={change.id}>
          <VariableChangeRow
            label={formatProtocolName(change.protocolId)}
            change={change}
            units={profile.units}
          />
          {change.to === protocolStates[change.protocolId].loadKg && (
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
