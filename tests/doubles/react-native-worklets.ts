import { runInNewContext } from 'node:vm';
import { workletSource } from '../support/workletSource';

export * from 'react-native-worklets/lib/module';

export const createWorkletRuntime = ({ name }) => ({ name });

/** Runs the worklet from its text, where nothing of the app is in reach. */
export const runOnRuntimeAsync = async (_, worklet, OpenCV, ...args) => {
  await OpenCV.started;
  const call = `${workletSource(worklet, OpenCV)}(OpenCV, ...${workletSource(args, OpenCV)})`;
  const result = runInNewContext(`JSON.stringify(${call})`, { OpenCV });
  return JSON.parse(result);
};
