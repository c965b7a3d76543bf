import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import IconBadge from './IconBadge';
import Row from './Row';

/** One point of an explanation: an icon, a title and a sentence. `tone` is a key of TONES. */
export default function ExplanationRow({ icon, tone, title, description }) {
  return (
    <Row accessible style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 2 },
  text: { flex: 1 },
});
