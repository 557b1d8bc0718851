// Gives the bare VM what the app has on a phone, and nothing more: the globals
// that React Native sets up, and the methods that its newer Hermes has gained.
import {TextEncoder} from '@kayahr/text-encoding/no-encodings';

const addMethod = (owner, name, value) =>
  owner[name] ??
  Object.defineProperty(owner, name, {
    configurable: true,
    writable: true,
    value,
  });

const setUp = () => {
  // With no native module to find, React Native's own URL loads as it is.
  globalThis.nativeModuleProxy = {};
  const {atobPolyfill, btoaPolyfill} = require('js-base64');
  // eslint-disable-next-line @react-native/no-deep-imports
  const {URL, URLSearchParams} = require('react-native/Libraries/Blob/URL');
  const {
    AbortController,
    AbortSignal,
  } = require('abort-controller/dist/abort-controller');

  Object.assign(globalThis, {
    window: globalThis,
    self: globalThis,
    navigator: {product: 'ReactNative'},
    performance: {now: Date.now},
    console: {...console, log: print, warn: print, error: print},
    queueMicrotask: task => Promise.resolve().then(task),
    atob: atobPolyfill,
    btoa: btoaPolyfill,
    AbortController,
    AbortSignal,
    TextEncoder,
    URL,
    URLSearchParams,
  });

  globalThis.WeakRef ??= function (target) {
    this.deref = () => target;
  };
  [Array, String, Object.getPrototypeOf(Uint8Array)].forEach(({prototype}) =>
    addMethod(prototype, 'at', function (index) {
      return this[index < 0 ? this.length + index : index];
    }),
  );
  addMethod(Array.prototype, 'toReversed', function () {
    return this.slice().reverse();
  });
  addMethod(Promise, 'allSettled', promises =>
    Promise.all(
      Array.from(promises, promise =>
        Promise.resolve(promise).then(
          value => ({status: 'fulfilled', value}),
          reason => ({status: 'rejected', reason}),
        ),
      ),
    ),
  );
};

if (globalThis.HermesInternal) {
  setUp();
}
