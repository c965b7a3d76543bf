import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../utils/i18n';
import { usePalette } from '../../utils/theme';
import IllustratedMessage from './IllustratedMessage';

/** The loading or failed state of a `useScreenQuery` result that has no data. */
export default function QueryFallback({ query }) {
  const palette = usePalette();
  if (query.hasFailed) {
    return (
      <IllustratedMessage
        drawing="warningSign"
        title={t('error.loadFailedTitle')}
        message={t('error.loadFailedMessage')}
        actionLabel={t('common.retry')}
        onAction={query.retryQuery}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.spinner}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', padding: 48 },
});
