import 'react-native-gesture-handler/jestSetup';
import '../support/seed';
import { configure } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { isAndroid, phone, resetPhone, wipePhone } from './phone';

// The router's testing library would swap in a mock that is too thin for the grid.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Tests wait for real encoders, on machines of any speed.
configure({ asyncUtilTimeout: 30_000 });

Object.defineProperty(Platform, 'Version', {
  configurable: true,
  get: () => (isAndroid ? phone.androidApi : '18.0'),
});

// A phone's timers end with the app; Node's would outlive the test file.
const timers = new Set<NodeJS.Timeout>();
const nodeSetTimeout = setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = nodeSetTimeout(...args);
  timers.add(timer);
  return timer;
};

resetPhone();
beforeEach(resetPhone);
afterAll(() => {
  timers.forEach(clearTimeout);
  wipePhone();
});
