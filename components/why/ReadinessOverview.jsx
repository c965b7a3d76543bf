import { faBandage } from '@fortawesome/free-solid-svg-icons/faBandage';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import {
  HIGH_SORENESS_THRESHOLD,
  REST_PAIN_THRESHOLD,
  REST_READINESS_THRESHOLD,
} from '../../domain/readiness';
import { formatCheckInRatings } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import ValueRow from '../ui/ValueRow';
import MethodOverview from './MethodOverview';

const RULES = [
  {
    id: 'lowScore',
    icon: faMoon,
    tone: 'warning',
    values: { threshold: REST_READINESS_THRESHOLD },
  },
  { id: 'pain', icon: faBandage, tone: 'warning', values: { threshold: REST_PAIN_THRESHOLD } },
  { id: 'soreness', icon: faHand, tone: 'accent', values: { threshold: HIGH_SORENESS_THRESHOLD } },
];

/** How readiness decides on rest, with today's `checkIn`, which can be null. */
export default function ReadinessOverview({ checkIn, checkInStreak }) {
  return (
    <>
      <MethodOverview topic="readiness" color="bandAccent" drawing="moon" rules={RULES} />
      <Notice
        title={t('why.readiness.disclaimer.title')}
        message={t('why.readiness.disclaimer.message')}
      />
      <Card title={t('why.numbersTitle')} subtitle={checkIn && formatCheckInRatings(checkIn)}>
        <ValueRow
          label={t('why.readiness.score')}
          value={checkIn?.readiness ?? t('why.readiness.noCheckIn')}
        />
        <ValueRow label={t('common.checkInStreak')} value={checkInStreak} />
      </Card>
    </>
  );
}
