import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// An expo-haptics impact is too faint for a phone on the floor, so phase changes use the vibrator.
// The number of pulses names the cue: one, two, three or four.
const VIBRATION_PATTERNS = Platform.select({
  // Milliseconds off and on, alternating.
  android: {
    hang: [0, 600],
    rest: [0, 130, 110, 130],
    setEnd: [0, 250, 130, 250, 130, 250],
    finish: [0, 110, 80, 110, 80, 110, 80, 800],
  },
  // Milliseconds from the start of one pulse to the next. Each is the fixed system vibration.
  ios: {
    hang: [0],
    rest: [0, 550],
    setEnd: [0, 600, 600],
    finish: [0, 550, 900, 550],
  },
});

export const haptics = {
  playCue(cueKind) {
    if (cueKind === 'countdown') {
      impactAsync(ImpactFeedbackStyle.Heavy).catch((error) => {
        console.warn('impactAsync failed; the tone and the digits still count down', error);
      });
      return;
    }
    // iOS ignores a pattern while another one is running.
    Vibration.cancel();
    Vibration.vibrate(VIBRATION_PATTERNS[cueKind]);
  },
};
