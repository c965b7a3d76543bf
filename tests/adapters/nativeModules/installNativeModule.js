import { EventEmitter } from 'node:events';

/**
 * Registers a native Expo module, so that the library's own JavaScript runs on top of `functions`.
 * Call it before the library is imported. Returns the emitter that sends the module's events.
 */
export function installNativeModule(name, functions) {
  const emitter = new EventEmitter();
  globalThis.expo.modules[name] = {
    __expo_module_name__: name,
    ...functions,
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  return emitter;
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
