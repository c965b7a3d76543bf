import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { calculateSetup } from '../../domain/equipment';
import { formatProtocolName } from '../../utils/formatTraining';
import { formatLoad, formatSetup } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import ChoiceRow from '../ui/ChoiceRow';
import ToggleRow from '../ui/ToggleRow';

const OVERRIDE_PROTOCOL_IDS = ['capacity', 'power'];

function describeLoad({ loadKg }, profile) {
  const setupSentence = formatSetup(calculateSetup(loadKg, profile), profile.units);
  return `${formatLoad(loadKg, profile)}\n${setupSentence}`;
}

/** Edits the `protocolId` and `hasWarmUp` of a `session` that overrides a rest recommendation. */
export default function OverrideOptions({ trainingData, session, onChange }) {
  const { protocolStates, profile } = trainingData;
  return (
    <View>
      <View role="radiogroup" aria-label={t('today.rest.overrideOptions')} style={styles.options}>
        {OVERRIDE_PROTOCOL_IDS.map((protocolId) => (
          <ChoiceRow
            key={protocolId}
            label={formatProtocolName(protocolId)}
            description={describeLoad(protocolStates[protocolId], profile)}
            isSelected={protocolId === session.protocolId}
            onPress={() => onChange({ ...session, protocolId })}
          />
        ))}
      </View>
      <ToggleRow
        label={t('today.rest.warmUpFirst')}
        isOn={session.hasWarmUp}
        onChange={(hasWarmUp) => onChange({ ...session, hasWarmUp })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.compact, marginBottom: 4 } });
