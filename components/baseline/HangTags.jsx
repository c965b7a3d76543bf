import { formatDuration } from '../../utils/formatTime';
import { formatEdge, formatRhythm } from '../../utils/formatTraining';
import { t } from '../../utils/i18n';
import TagList from '../ui/TagList';

/** The edge, grip and timing of a test hang, for a Band. */
export default function HangTags({ edgeMm, timing }) {
  const duration = timing.reps === 1 ? formatDuration(timing.hangSec) : formatRhythm(timing);
  return <TagList labels={[formatEdge(edgeMm), t('setupGuide.halfCrimp.title'), duration]} />;
}
