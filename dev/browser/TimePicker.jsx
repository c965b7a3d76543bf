import Card from '../../components/ui/Card';
import NumberStepper from '../../components/ui/NumberStepper';

const HOUR_RANGE = { min: 0, max: 23 };
const MINUTE_RANGE = { min: 0, max: 59 };

function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Stands in for the native time picker, which renders nothing in a browser. */
export default function BrowserTimePicker({ value, onChange }) {
  const [hour, minute] = value.split(':').map(Number);

  // A native picker has no invalid state, so invalid text keeps the last valid time.
  function changeTime(nextHour, nextMinute) {
    if (nextHour === null || nextMinute === null) return;
    onChange(`${formatTwoDigits(nextHour)}:${formatTwoDigits(nextMinute)}`);
  }

  return (
    <Card>
      <NumberStepper
        label="Hour"
        unit="h"
        value={hour}
        range={HOUR_RANGE}
        formatValue={formatTwoDigits}
        onChange={(nextHour) => changeTime(nextHour, minute)}
      />
      <NumberStepper
        label="Minute"
        unit="min"
        value={minute}
        range={MINUTE_RANGE}
        formatValue={formatTwoDigits}
        onChange={(nextMinute) => changeTime(hour, nextMinute)}
      />
    </Card>
  );
}
