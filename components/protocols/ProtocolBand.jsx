import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { View } from 'react-native';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { RADIUS, SPACING, TARGET_SIZE } from '../../assets/theme/tokens';
import { WEEKDAYS_FROM_MONDAY } from '../../domain/dates';
import { formatProtocolName, formatRhythm, formatSets } from '../../utils/formatTraining';
import { formatLoad } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import { createThemedStyles } from '../../utils/theme';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import TagList from '../ui/TagList';
import Touchable from '../ui/Touchable';
import SetupLink from './SetupLink';

function formatTrainingDays(protocolId, weeklySchedule) {
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weeklySchedule[weekday] === protocolId);
  if (weekdays.length === 0) return t('protocol.unscheduled');
  if (weekdays.length === 1) return t(`date.everyWeekday.${weekdays[0]}`);
  return weekdays.map((weekday) => t(`date.shortWeekday.${weekday}`)).join(', ');
}

/** A protocol's days, load, set-up and parameters on its colour, with children as its actions. */
export default function ProtocolBand({
  protocolState,
  profile,
  weeklySchedule,
  onOpenWhy,
  onOpenSetupGuide,
  children,
}) {
  const styles = useStyles();
  const { protocolId, loadKg } = protocolState;
  const { bandColor, drawing } = PROTOCOL_THEMES[protocolId];
  const name = formatProtocolName(protocolId);

  return (
    <Band
      color={bandColor}
      overline={formatTrainingDays(protocolId, weeklySchedule)}
      title={name}
      titleVariant="title"
      drawing={drawing}
    >
      <AppText variant="bodyBold" color="onBand" style={styles.load}>
        {formatLoad(loadKg, profile)}
      </AppText>
      <SetupLink loadKg={loadKg} profile={profile} onPress={onOpenSetupGuide} />
      <Row>
        <TagList
          labels={[formatSets(protocolState), formatRhythm(protocolState)]}
          style={styles.tags}
        />
        <Touchable label={t('protocol.why', { name })} onPress={onOpenWhy} style={styles.whyButton}>
          <AppText variant="captionBold" color="onBand">
            {t('common.why')}
          </AppText>
          <View style={styles.arrow}>
            <Icon icon={faArrowRight} size={14} color="onAction" />
          </View>
        </Touchable>
      </Row>
      {children}
    </Band>
  );
}

const useStyles = createThemedStyles((palette) => ({
  load: { marginVertical: -SPACING.compact },
  tags: { flex: 1 },
  whyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TARGET_SIZE.minimum,
    marginVertical: -SPACING.compact,
  },
  arrow: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: palette.action },
}));
