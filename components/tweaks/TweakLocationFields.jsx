import { useWindowDimensions, View } from 'react-native';
import { NARROW_SCREEN_WIDTH } from '../../assets/theme/tokens';
import { HANDS, TWEAK_LOCATIONS } from '../../domain/limits';
import { t } from '../../utils/i18n';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import OptionGrid from '../ui/OptionGrid';
import SegmentedControl from '../ui/SegmentedControl';
import HandPicker from './HandPicker';

/** Picks a tweak's `hand`, `finger` and `location`. `onChange` receives the changed field. */
export default function TweakLocationFields({ hand, finger, location, onChange }) {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width / fontScale >= NARROW_SCREEN_WIDTH;

  return (
    <>
      <SegmentedControl
        label={t('tweak.handLabel')}
        options={HANDS.map((value) => ({ value, label: t(`tweak.hand.${value}`) }))}
        value={hand}
        onChange={(value) => onChange({ hand: value })}
      />
      <Card>
        <HandPicker
          hand={hand}
          finger={finger}
          location={location}
          onSelectFinger={(value) => onChange({ finger: value })}
        />
        <OptionGrid
          label={t('tweak.locationLabel')}
          options={TWEAK_LOCATIONS.map((value) => ({ value, label: t(`tweak.location.${value}`) }))}
          selectedValues={[location]}
          onSelect={(value) => onChange({ location: value })}
          columnCount={fitsOneRow ? TWEAK_LOCATIONS.length : 3}
        />
        <View aria-live="polite">
          <AppText variant="caption" color="textSecondary">
            {t(`tweak.locationHint.${location ?? 'none'}`)}
          </AppText>
        </View>
      </Card>
    </>
  );
}
