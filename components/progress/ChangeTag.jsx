import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import Tag from '../ui/Tag';

/** The change from the first chart point that is comparable with the latest one, if there is any. */
export default function ChangeTag({ points, formatChange }) {
  if (points.length === 0) return null;
  const latestPoint = points.at(-1);
  const firstPoint = points.find(({ segmentKey }) => segmentKey === latestPoint.segmentKey);
  const change = latestPoint.value - firstPoint.value;
  if (change === 0) return null;

  const label = formatChange(change);
  return (
    <View accessible role="group" aria-label={t('progress.change', { change: label })}>
      <Tag
        label={label}
        icon={change > 0 ? faArrowTrendUp : faArrowTrendDown}
        tone={change > 0 ? 'success' : 'neutral'}
      />
    </View>
  );
}
