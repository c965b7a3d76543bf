export const audio = { async prepare() {}, playCue() {}, release() {} };
