import { ActivityIndicator, StyleSheet } from 'react-native';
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
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={palette.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 48 } });
