import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import LineArt from '../ui/LineArt';

/** Stands in for a chart without points. `action` is an optional `{ label, onPress }`. */
export default function EmptyTrend({ message, action }) {
  return (
    <View style={styles.container}>
      <LineArt drawing="chart" width={84} color="textSecondary" />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.compact, paddingTop: SPACING.compact },
});
