import { formatChangeCause, formatSessionOutcome } from '../../utils/formatSessionOutcome';
import { t } from '../../utils/i18n';
import VariableChangeRow from '../protocols/VariableChangeRow';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Tag from '../ui/Tag';

/** What a session did to its protocol. `review` is the result of `loadSessionReview`. */
export default function SessionChangeCard({ review, units }) {
  const { session, change, laterChange } = review;
  const hasChanged = change !== null && change.from !== change.to;
  return (
    <Card
      title={t('sessionDetail.changeTitle')}
      accessory={!hasChanged && <Tag tone="neutral" label={t('change.none')} />}
    >
      {hasChanged && <VariableChangeRow change={change} units={units} />}
      <AppText color="textSecondary">{formatSessionOutcome(session, change)}</AppText>
      {laterChange && (
        <Notice title={t('sessionDetail.laterChange')} message={formatChangeCause(laterChange)} />
      )}
    </Card>
  );
}
