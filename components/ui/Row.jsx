import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';

/** Lays out children side by side, centred vertically, with the standard gap. */
export default function Row({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
});
