import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { formatChangeCause } from '../../utils/formatSessionOutcome';
import { formatRelativeDate } from '../../utils/formatTime';
import { formatChangeSummary, formatVariableValue } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import Row from '../ui/Row';

const CHEVRON_SIZE = 14;

function getBadge({ from, to }) {
  if (from === to) return { icon: faEquals, tone: 'neutral' };
  return to > from ? { icon: faArrowUp, tone: 'success' } : { icon: faArrowDown, tone: 'warning' };
}

function formatChangedValues({ variable, from, to }, units) {
  if (from === to) return null;
  return t('protocolDetail.changedValues', {
    from: formatVariableValue(variable, from, units),
    to: formatVariableValue(variable, to, units),
  });
}

/** One ProgressionChange with its date and reason. With `onPress` it is a button. */
export default function ChangeRow({ change, units, currentDate, onPress }) {
  const summary = formatChangeSummary(change);
  const date = formatRelativeDate(change.localDate, currentDate);
  const changedValues = formatChangedValues(change, units);
  const cause = formatChangeCause(change);
  const label = [summary, date, changedValues, cause].filter(Boolean).join('. ');

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <IconBadge {...getBadge(change)} />
      <View style={styles.text}>
        <Row style={styles.header}>
          <AppText variant="bodyBold" style={styles.headerText}>
            {summary}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.headerText}>
            {date}
          </AppText>
        </Row>
        {changedValues && <AppText variant="captionBold">{changedValues}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {cause}
        </AppText>
      </View>
      <View style={styles.chevron}>
        {onPress && <Icon icon={faChevronRight} size={CHEVRON_SIZE} color="textSecondary" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.compact,
    padding: SPACING.gap,
  },
  text: { flex: 1 },
  chevron: { width: CHEVRON_SIZE },
  header: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  headerText: { flexShrink: 1 },
});
