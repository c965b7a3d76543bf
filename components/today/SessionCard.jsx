import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { StyleSheet } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { SPACING } from '../../assets/theme/tokens';
import { isHardProtocol } from '../../domain/schedule';
import { isWithinHardRecovery } from '../../domain/sessionStart';
import { buildTimeline, calculateDurationSec } from '../../domain/timeline';
import { formatDate, formatDuration } from '../../utils/formatTime';
import { formatParameterLabels, formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import { useIsNarrowScreen } from '../../utils/theme';
import SetupLink from '../protocols/SetupLink';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Button from '../ui/Button';
import LineArt from '../ui/LineArt';
import Row from '../ui/Row';
import TagList from '../ui/TagList';
import LoadFigure from './LoadFigure';

function formatOverline({ proposal, protocolState, currentDate }) {
  const duration = formatDuration(calculateDurationSec(buildTimeline(protocolState)));
  if (proposal.isSubstitute) return t('today.session.lighter', { duration });
  if (proposal.plannedDate === currentDate) return t('today.session.due', { duration });
  return t('today.session.upcoming', { duration, date: formatDate(proposal.plannedDate) });
}

function formatDayOffAdvice({ protocolId, isSubstitute }, calendar) {
  if (isSubstitute) return t('today.session.soreDayOff');
  if (calendar.testDate === calendar.currentDate) return t('today.session.tested');
  const needsRecovery = isHardProtocol(protocolId) && isWithinHardRecovery(calendar);
  return t(needsRecovery ? 'today.session.recovering' : 'today.session.dayOff');
}

/**
 * The session that Start begins, with its actions as children. `proposal` and the optional
 * `alternative` come from `listProposals`.
 */
export default function SessionCard({
  trainingData,
  proposal,
  alternative,
  onSelectAlternative,
  onOpenSetupGuide,
  children,
}) {
  const { protocolStates, profile, currentDate, dailyPlan, calendar } = trainingData;
  const protocolState = protocolStates[proposal.protocolId];
  const { protocolId, loadKg } = protocolState;
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Band
      color="surfaceInverse"
      overline={formatOverline({ proposal, protocolState, currentDate })}
      overlineColor="action"
      title={formatProtocolName(protocolId)}
    >
      <Row style={styles.load}>
        <LoadFigure loadKg={loadKg} profile={profile} />
        {!isNarrowScreen && <LineArt drawing={PROTOCOL_THEMES[protocolId].drawing} width={80} />}
      </Row>
      <SetupLink loadKg={loadKg} profile={profile} onPress={() => onOpenSetupGuide(loadKg)} />
      <TagList labels={formatParameterLabels(protocolState)} />
      {dailyPlan.status === 'dayOff' && (
        <AppText variant="caption" color="onHeaderMuted">
          {formatDayOffAdvice(proposal, calendar)}
        </AppText>
      )}
      {children}
      {alternative && (
        <Button
          label={t('today.session.switch', { name: formatProtocolName(alternative.protocolId) })}
          variant="onBandText"
          icon={faRightLeft}
          onPress={onSelectAlternative}
          style={styles.switchButton}
        />
      )}
    </Band>
  );
}

const styles = StyleSheet.create({
  load: { marginTop: -SPACING.gap, marginBottom: -6 },
  switchButton: { marginTop: -6, marginBottom: -SPACING.gap, paddingHorizontal: 0 },
});
