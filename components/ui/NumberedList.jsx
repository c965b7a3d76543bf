import { View } from 'react-native';
import { RADIUS, SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Row from './Row';

/** Sentences in order, each beside its number. */
export default function NumberedList({ items }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <Row key={item} accessible role="listitem" style={styles.item}>
          <View style={styles.number}>
            <AppText variant="captionBold" color="accent" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{item}</AppText>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: 10, paddingVertical: 4 },
  item: { alignItems: 'flex-start', gap: SPACING.compact },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentMuted,
  },
  text: { flex: 1, paddingTop: 1 },
}));
