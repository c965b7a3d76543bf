import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

/** The title of a chart, with an `accessory` beside it and an optional large `value` under it. */
export default function TrendHeader({ title, accessory, value, unit }) {
  return (
    <View>
      <Row style={styles.titleRow}>
        <AppText variant="overline" color="textSecondary" role="heading" style={styles.text}>
          {title}
        </AppText>
        {accessory}
      </Row>
      {value !== undefined && (
        <Row accessible role="group" aria-label={`${value} ${unit}`} style={styles.valueRow}>
          <AppText variant="display">{value}</AppText>
          <AppText variant="heading" color="textSecondary" style={styles.text}>
            {unit}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a Tag, so that the chart does not move when one appears.
  titleRow: {
    minHeight: 26,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 4,
  },
  valueRow: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, rowGap: 0, marginTop: -4 },
  text: { flexShrink: 1 },
});
