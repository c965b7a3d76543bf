import { View } from 'react-native';
import { ELEVATION, RADIUS, SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/**
 * A surface for related content. `accessory` stands beside the title. With `onPress` the whole
 * card is one button, named by `label`.
 */
export default function Card({ title, subtitle, accessory, label, onPress, style, children }) {
  const styles = useStyles();
  const content = (
    <>
      {title && (
        <View>
          <Row style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            {accessory}
          </Row>
          {subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: 10,
    padding: SPACING.page,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: ELEVATION.card,
  },
  header: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4 },
  title: { flexShrink: 1 },
}));
