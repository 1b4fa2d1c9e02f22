import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const installed = (...parts: string[]) =>
  path.resolve('node_modules', ...parts);

/** Runs a program to its end, as a release build would, with no network. */
export const run = async (program: string, args: string[], cwd = '.') => {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_APP_VARIANT: undefined,
    NODE_ENV: undefined,
  };
  const options = { cwd, env, maxBuffer: 1e8 };
  return (await promisify(execFile)(program, args, options)).stdout;
};

export const expo = (args: string[], cwd?: string) =>
  run(process.execPath, [installed('expo/bin/cli'), ...args], cwd);
