import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { View } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { SPACING } from '../../assets/theme/tokens';
import { formatPersonalBest, formatPersonalBestValue } from '../../utils/formatPersonalBest';
import { joinPhrases } from '../../utils/formatRecordSummary';
import { formatDatePattern } from '../../utils/formatTime';
import { formatEdge, formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import { createThemedStyles, useIsNarrowScreen } from '../../utils/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

function describeBest({ kind, protocolId, edgeMm }) {
  if (kind === 'baseline') {
    const badge = { icon: faStopwatch, bandColor: 'bandAccent' };
    return { badge, title: t('personalBest.baseline'), detail: formatEdge(edgeMm) };
  }
  if (kind === 'volume') {
    const badge = { icon: faHourglassHalf, bandColor: 'bandProgress' };
    return {
      badge,
      title: t('personalBest.volume'),
      detail: formatProtocolName(protocolId),
    };
  }
  const badge = PROTOCOL_THEMES[protocolId];
  return { badge, title: formatProtocolName(protocolId), detail: formatEdge(edgeMm) };
}

/** The all-time bests. `onOpenBest(best)` opens the record that set one. */
export default function PersonalBestsCard({ personalBests, units, onOpenBest }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card title={t('personalBest.title')} subtitle={t('personalBest.subtitle')}>
      {personalBests.map((best) => {
        const { badge, title, detail } = describeBest(best);
        const dateLabel = formatDatePattern(best.localDate, 'd MMM yyyy');
        return (
          <Touchable
            key={`${best.kind}-${best.recordId}`}
            label={`${formatPersonalBest(best, units)}. ${dateLabel}`}
            accessibilityHint={t('progress.openRecord')}
            onPress={() => onOpenBest(best)}
            style={styles.row}
          >
            {!isNarrowScreen && <IconBadge icon={badge.icon} bandColor={badge.bandColor} />}
            <Row style={styles.textAndValue}>
              <View style={styles.text}>
                <AppText variant="bodyBold">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {joinPhrases([detail, dateLabel])}
                </AppText>
              </View>
              <AppText variant="heading">{formatPersonalBestValue(best, units)}</AppText>
            </Row>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  textAndValue: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', gap: 0 },
  text: { flexShrink: 1 },
}));
