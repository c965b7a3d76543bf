import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { StyleSheet, View } from 'react-native';
import { t } from '../../utils/i18n';
import Button from '../ui/Button';

/** "Warm up" beside "Start": on the session card, or in the footer when `isPinned`. */
export default function StartButtons({ isPinned, onWarmUp, onStart }) {
  return (
    <View style={styles.row}>
      <Button
        label={t('common.warmUp')}
        variant={isPinned ? 'secondary' : 'onBand'}
        onPress={onWarmUp}
        style={styles.warmUp}
      />
      <Button label={t('common.start')} icon={faPlay} onPress={onStart} style={styles.start} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  warmUp: { flexShrink: 1 },
  start: { flexGrow: 1 },
});
