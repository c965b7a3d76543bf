import { t } from '../../utils/i18n';
import IllustratedMessage from '../ui/IllustratedMessage';

const DRAWINGS_BY_FILTER = { sessions: 'hangboard', checkIns: 'calendar', tweaks: 'tapedFinger' };

/** Says that no record matches `filter`, and offers the step that creates one. */
export default function EmptyHistory({ filter, onAction }) {
  return (
    <IllustratedMessage
      drawing={DRAWINGS_BY_FILTER[filter]}
      title={t(`history.empty.${filter}.title`)}
      message={t(`history.empty.${filter}.message`)}
      actionLabel={t(`history.empty.${filter}.action`)}
      onAction={onAction}
    />
  );
}
