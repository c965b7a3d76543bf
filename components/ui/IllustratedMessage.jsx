import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import AppText from './AppText';
import Button from './Button';
import LineArt from './LineArt';

/** An empty or failed state: a drawing, what happened, and the next step. */
export default function IllustratedMessage({ drawing, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <LineArt drawing={drawing} width={150} color="textSecondary" />
      {title && (
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
      )}
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} variant="secondary" onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: 24,
  },
});
