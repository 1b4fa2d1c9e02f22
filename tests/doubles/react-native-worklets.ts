import { runInNewContext } from 'node:vm';
import { scheduleOnUI as onNextFrame } from 'react-native-worklets/lib/module';
import { queueOnUiThread } from '../phone/uiThread';
import { workletSource } from '../support/workletSource';

export * from 'react-native-worklets/lib/module';

/** The app's worklets keep their order with its queued writes. */
export const scheduleOnUI = (worklet, ...args) =>
  worklet.__initData?.location?.includes('node_modules') === false
    ? queueOnUiThread(() => worklet(...args))
    : onNextFrame(worklet, ...args);

export const createWorkletRuntime = ({ name }) => ({ name });

/** A result is copied into the app's runtime, and a typed array by its class name. */
const copied = (value) => {
  if (typeof value !== 'object' || value === null) return value;
  if (ArrayBuffer.isView(value))
    return new globalThis[value.constructor.name](value);
  if (Array.isArray(value)) return Array.from(value, copied);
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, copied(each)]),
  );
};

/** Runs the worklet from its text, where nothing of the app is in reach. */
export const runOnRuntimeAsync = async (_, worklet, OpenCV, ...args) => {
  await OpenCV.started;
  const call = `${workletSource(worklet, OpenCV)}(OpenCV, ...${workletSource(args, OpenCV)})`;
  return copied(runInNewContext(call, { OpenCV }));
};
