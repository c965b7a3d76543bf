import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { StyleSheet, View } from 'react-native';
import { calculateTotalLoad } from '../../domain/loads';
import { isWithinHardRecovery } from '../../domain/sessionStart';
import { SESSIONS_BEFORE_RETEST, STALL_THRESHOLD } from '../../domain/suggestions';
import { formatVisibleProtocolName } from '../../utils/formatDailyPlan';
import { formatProtocolName } from '../../utils/formatTraining';
import { formatTotalLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import { useIsNarrowScreen } from '../../utils/theme';
import VariableChangeRow from '../protocols/VariableChangeRow';
import AppText from '../ui/AppText';
import PromptCard from '../ui/PromptCard';
import ValueRow from '../ui/ValueRow';

const ICONS = {
  layoff: faArrowTrendDown,
  tweakRecovery: faArrowTrendUp,
  retest: faStopwatch,
  stallDeload: faArrowTrendDown,
  stallAdvance: faArrowTrendUp,
};

function formatReason(suggestion, units) {
  const { kind } = suggestion;
  if (kind === 'retest') return t(`suggestion.retest.${suggestion.cause}`, suggestion);
  if (kind === 'layoff') {
    const key = suggestion.isLongLayoff ? 'longMessage' : 'message';
    return t(`suggestion.layoff.${key}`, { ...suggestion, sessionCount: SESSIONS_BEFORE_RETEST });
  }

  const name = formatProtocolName(suggestion.protocolId);
  if (kind === 'tweakRecovery') {
    const load = formatTotalLoad(suggestion.preTweakLoadKg, units);
    return t('suggestion.tweakRecovery.message', { name, load });
  }
  return t(`suggestion.${kind}.message`, { ...suggestion, name, sessionCount: STALL_THRESHOLD });
}

/** The current suggestion: its reason, the numbers that it changes, and one tap for each answer. */
export default function SuggestionCard({ trainingData, onAccept, onDismiss }) {
  const { suggestion, baseline, protocolStates, restRecommendation, profile } = trainingData;
  const { kind, percent, updates } = suggestion;
  const { units } = profile;
  const isNarrowScreen = useIsNarrowScreen();
  const baselineTotalKg = calculateTotalLoad(baseline.maxAddedKg, baseline.bodyWeightKg);

  function formatUpdateLabel({ protocolId }) {
    if (kind !== 'layoff') return undefined;
    // The full name of this protocol does not fit beside its two loads.
    if (isNarrowScreen && protocolId === 'power') return t('protocol.shortName.power');
    return formatVisibleProtocolName(protocolId, restRecommendation);
  }

  return (
    <PromptCard
      icon={ICONS[kind]}
      overline={t('suggestion.overline')}
      title={t(`suggestion.${kind}.title`)}
      message={formatReason(suggestion, units)}
      acceptLabel={t(`suggestion.${kind}.accept`, { percent })}
      dismissLabel={t('suggestion.dismiss')}
      onAccept={onAccept}
      onDismiss={onDismiss}
    >
      <View style={styles.values}>
        {updates.map(({ protocolState, change }) => (
          <VariableChangeRow
            key={protocolState.protocolId}
            label={formatUpdateLabel(protocolState)}
            change={change}
            units={units}
          />
        ))}
        {kind === 'retest' && (
          <>
            <ValueRow
              label={t('suggestion.retest.baseline')}
              value={formatTotalLoad(baselineTotalKg, units)}
            />
            <ValueRow
              label={t('suggestion.retest.currentLoad', { name: formatProtocolName('max') })}
              value={formatTotalLoad(protocolStates.max.loadKg, units)}
            />
          </>
        )}
      </View>
      {kind === 'retest' && isWithinHardRecovery(trainingData.calendar) && (
        <AppText variant="captionBold" color="warning">
          {t('suggestion.retest.recovering')}
        </AppText>
      )}
    </PromptCard>
  );
}

const styles = StyleSheet.create({ values: { gap: 4 } });
