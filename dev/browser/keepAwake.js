/** A browser can refuse a wake lock, and a desktop preview does not need one. */
export const browserKeepAwake = {
  activate: () => Promise.resolve(),
  deactivate: () => Promise.resolve(),
};
