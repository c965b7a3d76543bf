import { View } from 'react-native';
import { CHECK_IN_RATING, listIntegers } from '../../domain/limits';
import { t } from '../../utils/i18n';
import Card from '../ui/Card';
import FieldError from '../ui/FieldError';
import OptionGrid from '../ui/OptionGrid';
import ScaleEnds from './ScaleEnds';

const END_KEYS_BY_VALUE = { [CHECK_IN_RATING.min]: 'min', [CHECK_IN_RATING.max]: 'max' };

function formatOptionLabel(field, value) {
  const name = t(`checkIn.${field}.name`);
  const endKey = END_KEYS_BY_VALUE[value];
  if (!endKey) return t('checkIn.option', { name, value });
  return t('checkIn.endOption', { name, value, meaning: t(`checkIn.${field}.${endKey}`) });
}

/** One question of the check-in. `field` is 'soreness', 'sleep' or 'energy'. */
export default function RatingScale({ ref, field, value, isMissing, onChange }) {
  const question = t(`checkIn.${field}.question`);
  const options = listIntegers(CHECK_IN_RATING).map((rating) => ({
    value: rating,
    label: String(rating),
    accessibilityLabel: formatOptionLabel(field, rating),
  }));

  return (
    <View ref={ref} collapsable={false}>
      <Card title={question}>
        <OptionGrid
          label={question}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
        />
        <ScaleEnds field={field} />
        {isMissing && <FieldError message={t('checkIn.unanswered', CHECK_IN_RATING)} />}
      </Card>
    </View>
  );
}
