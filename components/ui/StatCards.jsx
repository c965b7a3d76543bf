import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';

/** A row of `{ icon, value, label }` figures. Text that does not fit wraps under its icon. */
export default function StatCards({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ icon, value, label }) => (
        <Card key={label} style={styles.card}>
          <IconBadge icon={icon} />
          <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.text}>
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" color="textSecondary" style={styles.label}>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.compact,
    rowGap: 2,
    padding: 11,
    paddingRight: 6,
  },
  text: { maxWidth: '100%' },
  label: { marginTop: -3 },
});
