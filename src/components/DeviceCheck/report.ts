import { Buffer } from 'buffer';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { device } from '@/device';
import { sections, type Entry } from './sections';
import type { CheckState } from './useOutcomes';

export const slowBuildWarning =
  'This is a debug build, whose JavaScript is slow. Take speeds from an optimised one.';

const system = (): string =>
  Platform.OS === 'android'
    ? `Android API ${Platform.Version}, ${Platform.constants.Model}`
    : `${Platform.OS} ${Platform.OS === 'web' ? navigator.userAgent : Platform.Version}`;

/** A failure's reason, or what a check measured. */
export const detailsOf = (state: CheckState): string[] => {
  if (state.status === 'failed') return [state.reason];
  return state.status === 'passed' ? state.figures : [];
};

const reportOf = (stateOf: (check: Entry) => CheckState): string =>
  [
    `${Constants.expoConfig?.name} ${Constants.expoConfig?.version} on ${system()}`,
    ...(__DEV__ ? [slowBuildWarning] : []),
    ...sections.flatMap(({ port, checks }) => [
      `\n${port}`,
      ...checks.flatMap((check) => [
        `  ${stateOf(check).status}: ${check.title}`,
        ...detailsOf(stateOf(check)).map((line) => `    ${line}`),
      ]),
    ]),
  ].join('\n');

export const shareReport = async (
  stateOf: (check: Entry) => CheckState,
): Promise<void> => {
  const name = 'device-check.txt';
  await device.files.write(name, Buffer.from(`${reportOf(stateOf)}\n`));
  await device.exporter.share([{ path: name, name, mime: 'text/plain' }]);
};
