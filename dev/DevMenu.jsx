import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/ui/AppText';
import BottomSheet from '../components/ui/BottomSheet';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import OptionGrid from '../components/ui/OptionGrid';
import Touchable from '../components/ui/Touchable';
import { createThemedStyles } from '../utils/theme';
import { ToastProvider } from '../utils/toast';
import { ENTITLEMENT_STATES } from './fakeEntitlements';
import { DATABASE_FAULTS } from './faultySqlite';
import { SCENARIOS } from './scenarios';

const CLOCK_STEPS_DAYS = [-1, 1, 7, 30];

const OPTION_VALUES = {
  entitlement: ENTITLEMENT_STATES,
  storeRejection: ['none', 'cancelled', 'refused', 'pending'],
  offersRejection: ['none', 'unreachable', 'refused'],
  storeDelayMs: ['0', '600', '5000', '15000'],
  notifications: ['granted', 'denied'],
  databaseFault: DATABASE_FAULTS,
  renderFault: ['none', 'time-picker'],
  scenario: Object.keys(SCENARIOS),
};

/** A strip under the app that opens the launch options, so that it covers no app control. */
export default function DevMenu({ options, adapters, onChange }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const currentValues = { ...options, entitlement: adapters?.entitlements.getSettings().state };

  function selectOption(name, value) {
    // A scenario brings its own entitlement.
    onChange(name === 'scenario' ? { scenario: value, entitlement: null } : { [name]: value });
  }

  function tapReminder() {
    setIsOpen(false);
    adapters.reminders.tapReminder();
  }

  return (
    <ToastProvider>
      <Touchable
        label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={[styles.strip, { paddingBottom: insets.bottom + 4 }]}
      >
        <AppText variant="overline" color="onBand">
          Dev menu
        </AppText>
      </Touchable>
      {isOpen && (
        <BottomSheet title="Dev menu" onClose={() => setIsOpen(false)}>
          <Card title={`dayOffset: ${options.dayOffset}`}>
            <OptionGrid
              label="Move the clock"
              options={CLOCK_STEPS_DAYS.map((value) => ({
                value,
                label: `${value > 0 ? '+' : ''}${value} d`,
              }))}
              selectedValues={[]}
              onSelect={(step) => onChange({ dayOffset: String(Number(options.dayOffset) + step) })}
            />
          </Card>
          {Object.entries(OPTION_VALUES).map(([name, values]) => (
            <Card key={name} title={name}>
              <OptionGrid
                label={name}
                options={values.map((value) => ({ value, label: value }))}
                selectedValues={[currentValues[name]]}
                onSelect={(value) => selectOption(name, value)}
                columnCount={2}
                textVariant="captionBold"
              />
            </Card>
          ))}
          <Button label="Tap the daily reminder" variant="secondary" onPress={tapReminder} />
        </BottomSheet>
      )}
    </ToastProvider>
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: { alignItems: 'center', paddingTop: 4, backgroundColor: palette.bandNeutral },
}));
