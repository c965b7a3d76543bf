import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../assets/theme/tokens';
import { t } from '../../utils/i18n';
import Button from '../ui/Button';
import LegalLinks from './LegalLinks';

/** Restore, Terms and Privacy, and Delete all data where there is training data to delete. */
export default function PaywallLinks({ pendingType, hasTrainingData, onRestore, onNavigate }) {
  return (
    <View style={styles.links}>
      <Button
        label={t('paywall.restore')}
        variant="text"
        isBusy={pendingType === 'restore'}
        isDisabled={pendingType === 'purchase'}
        onPress={onRestore}
        style={styles.link}
      />
      <LegalLinks linkStyle={styles.link} onNavigate={onNavigate} />
      {hasTrainingData && (
        <Button
          label={t('settings.deleteData')}
          variant="dangerText"
          isDisabled={pendingType !== null}
          onPress={() => onNavigate('DeleteData')}
          style={styles.deleteLink}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.compact },
  link: { flexGrow: 1, minWidth: '33%', paddingHorizontal: 4 },
  deleteLink: { width: '100%' },
});
