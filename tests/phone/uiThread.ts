import { DeviceEventEmitter } from 'react-native';

let isRunning = false;

const runOnUiThread = (work) => {
  const wasRunning = isRunning;
  isRunning = true;
  try {
    return work();
  } finally {
    isRunning = wasRunning;
  }
};

/** It runs once the JavaScript that asked for it has returned. */
export const queueOnUiThread = (work) =>
  void Promise.resolve().then(() => runOnUiThread(work));

/** Gestures call their worklets on the UI thread. */
export const watchGestures = () => {
  const emit = DeviceEventEmitter.emit.bind(DeviceEventEmitter);
  DeviceEventEmitter.emit = (name, ...event) =>
    name.startsWith('onGestureHandler')
      ? runOnUiThread(() => emit(name, ...event))
      : emit(name, ...event);
};

/** Reanimated's build for Jest writes at once. A phone's queues a write from JavaScript's thread. */
export const withQueuedWrites = (shared) =>
  Object.create(shared, {
    set: {
      value: (next) =>
        isRunning ? shared.set(next) : queueOnUiThread(() => shared.set(next)),
    },
  });
