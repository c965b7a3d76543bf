import { ATTEMPT_TIMING, MAX_ATTEMPT_COUNT, selectTestEdge } from '../../domain/baselineTest';
import { t } from '../../utils/i18n';
import Band from '../ui/Band';
import HangTags from './HangTags';

/** The heading of the attempt that follows the finished `attempts`. */
export default function AttemptBand({ title, attempts, profile }) {
  const position = { number: attempts.length + 1, max: MAX_ATTEMPT_COUNT };
  return (
    <Band overline={t('baselineTest.attempts.position', position)} title={title} drawing="plate">
      <HangTags edgeMm={selectTestEdge(profile.edgesMm)} timing={ATTEMPT_TIMING} />
    </Band>
  );
}
