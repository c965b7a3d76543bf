export function createTestTimerAdapters() {
  const activeTags = new Set();
  return {
    haptics: { playCue: jest.fn() },
    audio: { prepare: jest.fn(async () => {}), playCue: jest.fn(), release: jest.fn() },
    keepAwake: {
      activate: jest.fn(async (tag) => activeTags.add(tag)),
      deactivate: jest.fn(async (tag) => activeTags.delete(tag)),
      isActive: () => activeTags.size > 0,
    },
  };
}
