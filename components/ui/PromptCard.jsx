import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconBadge from './IconBadge';
import Row from './Row';

/**
 * A card that asks for one decision. Each button needs its handler. Neither is yellow, which is
 * kept for the screen's main action.
 */
export default function PromptCard({
  icon,
  tone,
  overline,
  title,
  message,
  acceptLabel,
  dismissLabel,
  onAccept,
  onDismiss,
  children,
}) {
  return (
    <Card>
      <Row>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.headings}>
          {overline && (
            <AppText variant="overline" color="textSecondary">
              {overline}
            </AppText>
          )}
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </View>
      </Row>
      <AppText>{message}</AppText>
      {children}
      <View style={styles.buttons}>
        {onAccept && (
          <Button
            label={acceptLabel}
            variant="secondary"
            onPress={onAccept}
            style={styles.button}
          />
        )}
        {onDismiss && (
          <Button label={dismissLabel} variant="text" onPress={onDismiss} style={styles.button} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 2 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
