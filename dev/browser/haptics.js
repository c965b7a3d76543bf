export const browserHaptics = { playCue() {} };
