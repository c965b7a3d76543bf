import { faCreditCard } from '@fortawesome/free-solid-svg-icons/faCreditCard';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useState } from 'react';
import RecordCounts from '../components/data/RecordCounts';
import AppText from '../components/ui/AppText';
import Band from '../components/ui/Band';
import Button from '../components/ui/Button';
import ConfirmSheet from '../components/ui/ConfirmSheet';
import ListGroup from '../components/ui/ListGroup';
import ListRow from '../components/ui/ListRow';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { useEntitlement } from '../hooks/useEntitlement';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { useSystemSettings } from '../hooks/useSystemSettings';
import { useWriteAction } from '../hooks/useWriteAction';
import { loadRecordCounts } from '../services/backup';
import { deleteAllData } from '../services/dataDeletion';
import { getStoreName } from '../utils/formatStore';
import { t } from '../utils/i18n';
import { useShowToast } from '../utils/toast';

/** Deletes all data after a confirmation. It is also reachable without a subscription. */
export default function DeleteDataScreen({ navigation }) {
  const { hasAccess, entitlement, resetEntitlement } = useEntitlement();
  const { openSubscriptionSettings } = useSystemSettings();
  const { data: counts } = useScreenQuery(loadRecordCounts);
  const deleteAction = useWriteAction(deleteAllData, { isSingleUse: true });
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted({ isCleanUpComplete }) {
    if (isCleanUpComplete) showToast({ tone: 'success', message: t('deleteData.deleted') });
    else showToast({ tone: 'danger', message: t('deleteData.cleanUpFailed') });
    setIsConfirming(false);
    // With access, the change of navigation gate closes this screen.
    if (!hasAccess) navigation.popToTop();
    resetEntitlement();
  }

  const footer = (
    <Button label={t('deleteData.action')} variant="danger" onPress={() => setIsConfirming(true)} />
  );

  return (
    <Screen title={t('deleteData.title')} onBack={navigation.goBack} footer={footer}>
      {hasAccess && (
        <ListGroup>
          <ListRow
            icon={faFileExport}
            label={t('deleteData.backUpFirst')}
            description={t('deleteData.backUpDescription')}
            onPress={() => navigation.navigate('Backup')}
          />
        </ListGroup>
      )}
      <Band
        color="bandNeutral"
        overline={t('deleteData.overline')}
        title={t('deleteData.heading')}
        titleVariant="title"
        drawing="warningSign"
      >
        <AppText color="onBand">{t('deleteData.message')}</AppText>
        <RecordCounts counts={counts} />
      </Band>
      <Notice
        tone="warning"
        icon={faCreditCard}
        title={t('deleteData.billingTitle')}
        message={t('deleteData.billingMessage', { store: getStoreName() })}
        onPress={hasAccess ? () => openSubscriptionSettings(entitlement.productId) : undefined}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteData.confirmTitle')}
          message={t('deleteData.confirmMessage', { store: getStoreName() })}
          confirmLabel={t('deleteData.confirm')}
          cancelLabel={t('deleteData.cancel')}
          isDestructive
          isBusy={deleteAction.isPending}
          onConfirm={() => deleteAction.execute({}, handleDeleted)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
