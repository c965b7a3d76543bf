import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faWeightHanging } from '@fortawesome/free-solid-svg-icons/faWeightHanging';

/** Each protocol's palette keys, icon and LineArt drawing. */
export const PROTOCOL_THEMES = {
  max: { bandColor: 'bandMax', lineColor: 'lineMax', icon: faWeightHanging, drawing: 'plate' },
  power: { bandColor: 'bandPower', lineColor: 'linePower', icon: faBolt, drawing: 'repeaters' },
  capacity: {
    bandColor: 'bandCapacity',
    lineColor: 'lineCapacity',
    icon: faWater,
    drawing: 'waves',
  },
};
