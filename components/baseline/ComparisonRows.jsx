import ValueRow from '../ui/ValueRow';

/** A row for each label of `values`, which shows a change where `previousValues` differs. */
export default function ComparisonRows({ values, previousValues }) {
  return Object.entries(values).map(([label, value]) => (
    <ValueRow
      key={label}
      label={label}
      value={value}
      previousValue={previousValues[label] === value ? undefined : previousValues[label]}
    />
  ));
}
