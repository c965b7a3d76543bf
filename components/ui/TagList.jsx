import { StyleSheet, View } from 'react-native';
import Tag from './Tag';

/** A wrapping row of tags. */
export default function TagList({ labels, tone = 'band', style }) {
  return (
    <View style={[styles.list, style]}>
      {labels.map((label) => (
        <Tag key={label} label={label} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
