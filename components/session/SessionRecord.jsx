import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { countPlannedHangs } from '../../domain/sessionReview';
import { countCompletedHangs, isDifferentFromSetup } from '../../domain/sessions';
import { formatDate } from '../../utils/formatTime';
import {
  formatEdge,
  formatProtocolName,
  formatRhythm,
  formatSets,
} from '../../utils/formatTraining';
import { formatLoad, formatTotalLoad, formatWeight } from '../../utils/formatWeight';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Band from '../ui/Band';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Tag from '../ui/Tag';
import TagList from '../ui/TagList';
import ValueRow from '../ui/ValueRow';
import SessionStats from './SessionStats';

function formatCount(completedCount, plannedCount) {
  return t('sessionDetail.count', { completedCount, plannedCount });
}

/** What was done in a stored session, at the body weight of that day. */
export default function SessionRecord({ session, units, currentDate }) {
  const { protocolId, paramsSnapshot, bodyWeightKg } = session;
  const { bandColor, drawing } = PROTOCOL_THEMES[protocolId];
  const statusTag =
    session.status === 'completed' ? (
      <Tag tone="success" label={t('sessionDetail.completed')} />
    ) : (
      <Tag tone="warning" label={t('sessionDetail.endedEarly')} />
    );

  return (
    <>
      <Band
        color={bandColor}
        overline={formatDate(session.localDate, currentDate)}
        title={formatProtocolName(protocolId)}
        titleVariant="title"
        drawing={drawing}
      >
        <AppText variant="bodyBold" color="onBand">
          {formatLoad(session.actualLoadKg, { bodyWeightKg, units })}
        </AppText>
        <TagList
          labels={[
            formatEdge(paramsSnapshot.edgeMm),
            formatSets(paramsSnapshot),
            formatRhythm(paramsSnapshot),
          ]}
        />
      </Band>
      {session.overrideReadiness && (
        <Notice
          tone="warning"
          icon={faMoon}
          title={t('sessionDetail.override.title')}
          message={t('sessionDetail.override.message')}
        />
      )}
      <SessionStats
        session={session}
        firstStat={{
          icon: faGaugeHigh,
          value: session.rpe ?? t('sessionDetail.noRpe'),
          label: t('sessionDetail.rpe', { targetRpe: paramsSnapshot.targetRpe }),
        }}
      />
      <Card title={t('rpeEntry.detailsTitle')} accessory={statusTag}>
        <ValueRow
          label={t('sessionDetail.sets')}
          value={formatCount(session.completedSets, paramsSnapshot.sets)}
        />
        <ValueRow
          label={t('sessionDetail.hangs')}
          value={formatCount(countCompletedHangs(session), countPlannedHangs(paramsSnapshot))}
        />
        {isDifferentFromSetup(session) && (
          <ValueRow
            label={t('sessionDetail.setupLoad')}
            value={formatTotalLoad(session.setupLoadKg, units)}
          />
        )}
        <ValueRow label={t('sessionDetail.bodyWeight')} value={formatWeight(bodyWeightKg, units)} />
      </Card>
    </>
  );
}
