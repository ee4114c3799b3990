// Built-ins that the app's runtime has and Hermes 0.12 lacks. Add nothing that the app's runtime
// lacks too (toSorted, Object.groupBy), or code that fails on a phone would pass here.

function defineMethod(target, name, value) {
  Object.defineProperty(target, name, { value, configurable: true, writable: true });
}

function getElementAt(index) {
  return this[index < 0 ? this.length + index : index];
}

defineMethod(Array.prototype, 'at', getElementAt);
defineMethod(String.prototype, 'at', getElementAt);
defineMethod(Object.getPrototypeOf(Uint8Array.prototype), 'at', getElementAt);

// The resolution is 1 ms: time a loop, not one short call.
globalThis.performance = { now: Date.now };
globalThis.console = { log: globalThis.print, warn: globalThis.print, error: globalThis.print };
