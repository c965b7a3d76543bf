import { Children } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { createThemedStyles } from '../../utils/theme';
import AppText from './AppText';
import Card from './Card';

/** A card of ListRow and ToggleRow children with dividers, under an optional label. */
export default function ListGroup({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="overline" color="textSecondary" role="heading">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { gap: SPACING.compact },
  card: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: palette.border },
}));
