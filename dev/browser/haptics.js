/** A browser has no haptics. Each cue leaves a performance mark, which the benchmark reads. */
export const browserHaptics = {
  playCue(cueKind) {
    performance.mark(`cue:${cueKind}`);
  },
};
