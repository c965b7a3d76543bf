import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { FONT_FAMILY } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILY.display]: BarlowCondensed_700Bold,
  [FONT_FAMILY.medium]: Manrope_500Medium,
  [FONT_FAMILY.bold]: Manrope_700Bold,
  [FONT_FAMILY.extraBold]: Manrope_800ExtraBold,
};
