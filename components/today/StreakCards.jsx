import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { memo } from 'react';
import { t } from '../../utils/i18n';
import StatCards from '../ui/StatCards';

/** The training streak beside the check-in streak. */
function StreakCards({ trainingStreak, checkInStreak }) {
  const stats = [
    { icon: faFire, value: trainingStreak, label: t('common.trainingStreak') },
    { icon: faCalendarCheck, value: checkInStreak, label: t('common.checkInStreak') },
  ];
  return <StatCards stats={stats} />;
}

export default memo(StreakCards);
