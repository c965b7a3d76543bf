import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Row from './Row';

// Below this screen width, a badge and a label do not fit side by side.
const MIN_BADGE_LAYOUT_WIDTH = 390;

/** A row of two `{ icon, value, label }` figures. */
export default function StatCards({ stats }) {
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / fontScale >= MIN_BADGE_LAYOUT_WIDTH;

  return (
    <View style={styles.row}>
      {stats.map(({ icon, value, label }) => (
        <Card key={label} style={[styles.card, hasBadge && styles.badgeCard]}>
          {hasBadge && <IconBadge icon={icon} />}
          <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.text}>
            <Row style={styles.value}>
              {!hasBadge && <Icon icon={icon} size={20} color="accent" />}
              <AppText variant="title">{value}</AppText>
            </Row>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  card: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.compact,
    paddingVertical: 10,
    paddingRight: 4,
  },
  badgeCard: { alignItems: 'center', paddingLeft: 11 },
  text: { flex: 1 },
  value: { flexWrap: 'wrap', columnGap: 6, rowGap: 0, marginBottom: -3 },
});
