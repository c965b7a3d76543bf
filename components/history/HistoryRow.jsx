import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE, SPACING } from '../../assets/theme/tokens';
import { formatRelativeDate } from '../../utils/formatTime';
import { t } from '../../utils/i18n';
import { useIsNarrowScreen } from '../../utils/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import { describeEntry } from './describeEntry';
import RecordSummary from './RecordSummary';

/** One record of the history. The first of a day carries that day's heading. */
export default function HistoryRow({ entry, isFirstOfDay, currentDate, units, onOpen }) {
  const { badge, iconColor, title, summary, figure, figureLabel } = describeEntry(entry, units);
  const isNarrowScreen = useIsNarrowScreen();
  const dateLabel = formatRelativeDate(entry.date, currentDate);

  return (
    <View style={styles.item}>
      {isFirstOfDay && (
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.heading}>
          {dateLabel}
        </AppText>
      )}
      <Card
        label={[title, dateLabel, summary, figureLabel].join('. ')}
        onPress={() => onOpen(entry)}
        style={styles.card}
      >
        {isNarrowScreen ? (
          <Icon icon={badge.icon} size={22} color={iconColor} />
        ) : (
          <IconBadge {...badge} />
        )}
        <RecordSummary title={title} summary={summary} />
        <View style={styles.figure}>
          <AppText variant="heading">{figure}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.title}
            style={styles.figureCaption}
          >
            {t(`history.figureCaption.${entry.kind}`)}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.compact },
  heading: { paddingVertical: SPACING.compact },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap },
  figure: { minWidth: 36, alignItems: 'center' },
  figureCaption: { marginTop: -3 },
});
