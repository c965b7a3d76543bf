import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { getStoreName } from '../../utils/formatStore';
import { t } from '../../utils/i18n';
import Notice from '../ui/Notice';

const APPEARANCE_BY_CODE = {
  cancelled: { tone: 'neutral', icon: faCircleInfo },
  inactive: { tone: 'accent', icon: faCircleInfo },
  pending: { tone: 'accent', icon: faHourglassHalf },
  refused: { tone: 'danger', icon: faTriangleExclamation },
  unreachable: { tone: 'warning', icon: faWifi },
};

/** Says why a purchase or restore gave no access. `failure` comes from `useStoreTransaction`. */
export default function TransactionNotice({ failure }) {
  const { title, message } = t(`paywall.outcome.${failure.type}.${failure.code}`, {
    returnObjects: true,
    store: getStoreName(),
  });

  // Notice is a live region, which iOS does not have.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return <Notice {...APPEARANCE_BY_CODE[failure.code]} title={title} message={message} />;
}
