import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { StyleSheet } from 'react-native';
import { t } from '../../utils/i18n';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A read-only label and value. With `previousValue` it shows the change from that value. */
export default function ValueRow({ label, value, previousValue }) {
  const isChange = previousValue !== undefined;
  const description = isChange
    ? t('change.fromTo', { label, from: previousValue, to: value })
    : `${label}: ${value}`;

  return (
    <Row accessible role="group" aria-label={description} style={styles.row}>
      <AppText color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      <Row style={styles.values}>
        {isChange && <AppText color="textSecondary">{previousValue}</AppText>}
        {isChange && <Icon icon={faArrowRight} size={13} color="textSecondary" />}
        <AppText variant="bodyBold" style={styles.text}>
          {value}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  values: { flexShrink: 1, flexWrap: 'wrap', columnGap: 8, rowGap: 0 },
  text: { flexShrink: 1 },
});
