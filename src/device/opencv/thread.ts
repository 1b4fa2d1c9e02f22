import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type { PatchedOpenCv } from './routines';

let runtime: WorkletRuntime | undefined;

/**
 * The library keeps its objects in one map without a lock, so every routine
 * runs to its end on this one thread.
 */
export const runWithOpenCv = async <Args extends unknown[], Result>(
  routine: (library: PatchedOpenCv, ...args: Args) => Result,
  ...args: Args
): Promise<Result> => {
  const { OpenCV } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it starts the native library
    require('react-native-fast-opencv') as { OpenCV: PatchedOpenCv };
  runtime ??= createWorkletRuntime({ name: 'opencv' });
  return runOnRuntimeAsync(runtime, routine, OpenCV, ...args);
};
