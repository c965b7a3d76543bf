import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { PROTOCOL_THEMES } from '../../assets/theme/protocolThemes';
import { TONES } from '../../assets/theme/tokens';

/** Returns a day's `{ icon?, foreground, background?, border? }`. The colours are palette keys. */
export function getDayMark({ status, protocolId }) {
  const theme = PROTOCOL_THEMES[protocolId];
  switch (status) {
    case 'trained':
      return { icon: theme.icon, foreground: 'onBand', background: theme.bandColor };
    case 'planned':
      return { icon: theme.icon, foreground: theme.lineColor, border: theme.lineColor };
    case 'rested':
      return { icon: faMoon, foreground: 'onBand', background: 'bandNeutral' };
    case 'tested':
      return { icon: faStopwatch, foreground: 'onBand', background: 'bandAccent' };
    case 'missed':
      return { icon: faXmark, ...TONES.danger };
    default:
      return { foreground: 'textSecondary' };
  }
}

export function getMarkStyle({ background, border }, palette) {
  return {
    backgroundColor: palette[background],
    borderWidth: 1,
    borderColor: palette[border] ?? 'transparent',
  };
}
