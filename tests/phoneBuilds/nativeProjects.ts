import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../support/diskFiles';
import { expo, installed, run } from './expo';

/** Generates android/ and ios/ in a copy, since prebuild edits package.json. */
export const prebuild = async () => {
  const copy = scratchFolder();
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(name, path.join(copy, name), { recursive: true });
  }
  symlinkSync(installed(), path.join(copy, 'node_modules'));
  await expo(['prebuild', '--no-install'], copy);
  return (file: string) => readFileSync(path.join(copy, file), 'utf8');
};

const autolinking = async (command: string, platform = 'android') => {
  const program = installed('.bin/expo-modules-autolinking');
  return JSON.parse(await run(program, [command, '-p', platform, '--json']));
};

/** Gradle takes every other Expo module ready-built, whatever its options. */
export const builtFromSource = async () =>
  (await autolinking('resolve')).configuration?.buildFromSource;

/** The manifests that Gradle merges into a release, by path. */
export const libraryManifests = async () => {
  const { modules } = await autolinking('resolve');
  const { dependencies } = await autolinking('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    { sourceDir: installed('react-native/ReactAndroid') },
  ]
    .flatMap((project) =>
      ['main', 'release'].map((set) =>
        path.join(project.sourceDir, 'src', set, 'AndroidManifest.xml'),
      ),
    )
    .filter(existsSync);
};

export const linkedPodspecs = async (): Promise<string[]> => {
  const { modules } = await autolinking('resolve', 'apple');
  const { dependencies } = await autolinking('react-native-config', 'ios');
  return [
    ...modules
      .flatMap(({ pods }) => pods)
      .map(({ podspecDir, podName }) =>
        path.join(podspecDir, `${podName}.podspec`),
      ),
    ...Object.values(dependencies).map(
      ({ platforms }) => platforms.ios.podspecPath,
    ),
  ];
};

export const permissionsIn = (manifest: string) =>
  [
    ...manifest
      .replace(/<!--.*?-->/gs, '')
      .matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
  ].map(([tag, name]) => ({
    name: name.replace('android.permission.', ''),
    removed: tag.includes('tools:node="remove"'),
    maxSdk: /android:maxSdkVersion="(\d+)"/.exec(tag)?.[1],
  }));
