import { View } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { formatDate } from '../../utils/formatTime';
import { formatProtocolName, formatSets } from '../../utils/formatTraining';
import { formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** The next planned session on a Band that has no Start. It renders nothing if there is none. */
export default function NextSessionSummary({ trainingData }) {
  const styles = useStyles();
  const { dailyPlan, protocolStates, profile, currentDate } = trainingData;
  if (dailyPlan.nextSession === null) return null;
  const { date, protocolId } = dailyPlan.nextSession;
  const protocolState = protocolStates[protocolId];

  return (
    <View accessible style={styles.summary}>
      <AppText variant="overline" color="onBand">
        {date === currentDate
          ? t('today.session.skipped')
          : t('today.session.next', { date: formatDate(date) })}
      </AppText>
      <Row style={styles.heading}>
        <Icon icon={PROTOCOL_THEMES[protocolId].icon} color="onBand" />
        <AppText variant="heading" color="onBand" style={styles.name}>
          {formatProtocolName(protocolId)}
        </AppText>
      </Row>
      <AppText variant="caption" color="onBand">
        {t('today.session.parameters', {
          sets: formatSets(protocolState),
          load: formatLoad(protocolState.loadKg, profile),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: palette.bandInset,
  },
  heading: { gap: 6 },
  name: { flexShrink: 1 },
}));
