import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';

/** A record's title over its summary. It takes the free width of its row. */
export default function RecordSummary({ title, summary }) {
  return (
    <View style={styles.text}>
      <AppText variant="bodyBold">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
