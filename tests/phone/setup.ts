import 'react-native-gesture-handler/jestSetup';
import '../support/seed';
import { configure } from '@testing-library/react-native/pure';
import { Buffer } from 'buffer/';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { stopTimers, watchTimers } from './clock';
import { isAndroid, phone, resetPhone, wipePhone } from './phone';
import { watchGestures } from './uiThread';
import { strayWorkletCalls, watchWorklets } from './worklets';

// The router's testing library would swap in a mock that is too thin for the grid.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);
jest.mock('react-native-reanimated/lib/module/mutables', () => {
  const actual = jest.requireActual(
    'react-native-reanimated/lib/module/mutables',
  );
  const { withQueuedWrites } = jest.requireActual('./uiThread');
  return {
    ...actual,
    makeMutable: (value) => withQueuedWrites(actual.makeMutable(value)),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Without native views, the grid and the sheets warn that they have none.
const { warn } = console;
console.warn = (message, ...rest) =>
  /animatedRef is not initialized|scrollable node handle/.test(message) ||
  warn(message, ...rest);

// Tests wait for real encoders, on machines of any speed.
configure({ asyncUtilTimeout: 30_000 });

Object.defineProperty(Platform, 'Version', {
  configurable: true,
  get: () => (isAndroid ? phone.androidApi : '18.0'),
});

Object.defineProperty(AppState, 'currentState', {
  configurable: true,
  get: () => (phone.inBackground ? 'background' : 'active'),
});

Linking.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(type, listener);

// Hermes gives a part of a Buffer as a plain array, without Buffer's methods.
Buffer.prototype.subarray = function (start, end) {
  const { buffer, byteOffset, length } = this;
  return new Uint8Array(buffer, byteOffset, length).subarray(start, end);
};

watchTimers();
watchWorklets();
watchGestures();
resetPhone();
beforeEach(() => {
  resetPhone();
  // Jobs go on between taps, so an update outside `act` is no mistake.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => expect([...new Set(strayWorkletCalls())]).toEqual([]));
afterAll(() => {
  // A phone's timers end with the app; Node's would outlive the test file.
  stopTimers();
  wipePhone();
});
