import { t } from '../utils/i18n';
import { getStoreName } from '../utils/formatStore';
import { useShowToast } from '../utils/toast';
import { useServiceContext } from './useServiceContext';

/** Opens settings pages outside the app. If one does not open, a toast says where to find it. */
export function useSystemSettings() {
  const { entitlements, reminders } = useServiceContext();
  const showToast = useShowToast();

  function reportFailure(request, message = t('settings.systemSettingsFailed')) {
    request.catch(() => showToast({ tone: 'danger', message }));
  }

  return {
    openNotificationSettings: () => reportFailure(reminders.openNotificationSettings()),
    openExactAlarmSettings: () => reportFailure(reminders.openExactAlarmSettings()),
    openSubscriptionSettings(productId) {
      const message = t('settings.subscription.openFailed', { store: getStoreName() });
      reportFailure(entitlements.openManagement(productId), message);
    },
  };
}
