import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { isProtocolHidden } from '../../domain/readiness';
import { formatProtocolName } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Button from '../ui/Button';
import Row from '../ui/Row';
import PausedNotice from './PausedNotice';

/** Warm up and Start for an extra session on a ProtocolBand, or why the protocol is hidden. */
export default function StartActions({ protocolId, restRecommendation, onStart }) {
  if (isProtocolHidden(protocolId, restRecommendation)) {
    return <PausedNotice restRecommendation={restRecommendation} />;
  }
  const name = formatProtocolName(protocolId);
  return (
    <Row style={styles.actions}>
      <Button
        label={t('common.warmUp')}
        accessibilityLabel={t('protocolList.warmUp', { name })}
        variant="onBand"
        onPress={() => onStart({ protocolId, hasWarmUp: true })}
        style={styles.button}
      />
      <Button
        label={t('common.start')}
        accessibilityLabel={t('protocolList.start', { name })}
        variant="onBand"
        icon={faPlay}
        onPress={() => onStart({ protocolId })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', alignItems: 'stretch', gap: SPACING.compact, marginTop: 4 },
  button: { flexGrow: 1, minWidth: '45%' },
});
