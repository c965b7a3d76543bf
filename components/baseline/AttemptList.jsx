import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { formatSignedWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

/** The finished attempts, if any. With `onEditLast` the last one can be corrected. */
export default function AttemptList({ attempts, units, onEditLast }) {
  if (attempts.length === 0) return null;
  return (
    <Card>
      {attempts.map(({ addedKg, isHeld }, index) => {
        const name = t('baselineTest.attempts.name', { number: index + 1 });
        const load = formatSignedWeight(addedKg, units);
        const outcome = t(isHeld ? 'baselineTest.attempts.held' : 'baselineTest.attempts.failed');
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${load}, ${outcome}`}
            style={styles.row}
          >
            <AppText color="textSecondary" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="heading">{load}</AppText>
            <Tag
              label={outcome}
              icon={isHeld ? faCheck : faXmark}
              tone={isHeld ? 'success' : 'neutral'}
            />
          </Row>
        );
      })}
      {onEditLast && (
        <Button
          label={t('baselineTest.attempts.edit', { number: attempts.length })}
          variant="text"
          icon={faPen}
          onPress={onEditLast}
          style={styles.editButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: SPACING.compact, rowGap: 2 },
  name: { flexGrow: 1 },
  editButton: { marginTop: -4, marginBottom: -10 },
});
