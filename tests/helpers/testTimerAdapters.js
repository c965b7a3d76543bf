export function createTestTimerAdapters() {
  return {
    haptics: { playCue: jest.fn() },
    audio: { prepare: jest.fn(async () => {}), playCue: jest.fn(), release: jest.fn() },
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
  };
}
