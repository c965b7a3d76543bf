export const haptics = { playCue() {} };
