import { REPEATER_TIMING, selectTestEdge } from '../../domain/baselineTest';
import { t } from '../../utils/i18n';
import Band from '../ui/Band';
import HangTags from './HangTags';

/** The heading of the steps before and after the repeater. */
export default function RepeaterBand({ title, profile }) {
  return (
    <Band overline={t('baselineTest.repeater.name')} title={title} drawing="repeaters">
      <HangTags edgeMm={selectTestEdge(profile.edgesMm)} timing={REPEATER_TIMING} />
    </Band>
  );
}
