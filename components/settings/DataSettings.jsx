import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { getProductPeriod } from '../../domain/subscription';
import { t } from '../../utils/i18n';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** The Settings rows for the subscription, stored data and the legal documents. */
export default function DataSettings({ productId, onManageSubscription, onNavigate }) {
  const period = getProductPeriod(productId);
  return (
    <>
      <ListGroup title={t('settings.group.data')}>
        <ListRow
          icon={faCreditCard}
          label={t('settings.subscription.label')}
          value={period && t(`store.plan.${period}`)}
          onPress={onManageSubscription}
        />
        <ListRow
          icon={faFileExport}
          label={t('settings.backup')}
          onPress={() => onNavigate('Backup')}
        />
        <ListRow
          icon={faFileImport}
          label={t('settings.restore')}
          onPress={() => onNavigate('Restore')}
        />
        <ListRow
          icon={faTrash}
          label={t('settings.deleteData')}
          isDestructive
          onPress={() => onNavigate('DeleteData')}
        />
      </ListGroup>
      <ListGroup title={t('settings.group.about')}>
        <ListRow
          icon={faFileLines}
          label={t('legal.terms.name')}
          onPress={() => onNavigate('Legal', { documentId: 'terms' })}
        />
        <ListRow
          icon={faShieldHalved}
          label={t('legal.privacy.name')}
          onPress={() => onNavigate('Legal', { documentId: 'privacy' })}
        />
      </ListGroup>
    </>
  );
}
