import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  builtFromSource,
  libraryManifests,
  permissionsIn,
  prebuild,
} from './nativeProjects';

let generated: (file: string) => string;

beforeAll(async () => {
  generated = await prebuild();
});

describe('Android', () => {
  const manifest = () => generated('android/app/src/main/AndroidManifest.xml');

  test('with its libraries, the app holds only these permissions', async () => {
    const own = permissionsIn(manifest());
    const ofLibraries = (await libraryManifests()).flatMap((file) =>
      permissionsIn(readFileSync(file, 'utf8')),
    );
    const removed = own.filter((each) => each.removed).map(({ name }) => name);
    const held = [...own, ...ofLibraries]
      .map(({ name }) => name)
      .filter((name) => !removed.includes(name));

    expect([...new Set(held)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the storage permission is for old versions alone', () => {
    expect(permissionsIn(manifest())).toContainEqual({
      name: 'WRITE_EXTERNAL_STORAGE',
      removed: false,
      maxSdk: '32',
    });
  });

  test('one picture or many can be shared in, and nothing else', () => {
    const filters = manifest().match(/<intent-filter.*?<\/intent-filter>/gs);
    const shares = filters
      .filter((filter) => filter.includes('action.SEND'))
      .map((filter) => filter.match(/SEND\w*|(?<=mimeType=")[^"]+/g));

    expect(shares).toEqual([
      ['SEND', 'image/*'],
      ['SEND_MULTIPLE', 'image/*'],
    ]);
    expect(manifest()).toContain('android:launchMode="singleTask"');
    expect(generated('android/app/src/main/res/values/strings.xml')).toMatch(
      /"share_into_scheme"[^>]*>imagecompressor</,
    );
  });

  test('the camera is built from source, without its barcode scanner', async () => {
    expect(generated('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(await builtFromSource()).toEqual(['expo-camera']);
  });

  test('backup is off', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });
});

describe('iOS', () => {
  const plist = () => generated('ios/ImageCompressorScanner/Info.plist');

  test('the app can ask only for the camera and photos, and says why', () => {
    const texts = plist().matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)<\/string>/g,
    );

    expect(Object.fromEntries([...texts].map((text) => text.slice(1)))).toEqual(
      {
        Camera: expect.stringMatching(/scan paper.*stay on this device/),
        PhotoLibrary: expect.stringMatching(/Only the photos that you pick/),
        PhotoLibraryAdd: expect.stringMatching(/when you choose Save/),
        LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
      },
    );
  });

  test("a release drops the development launcher's network key", () => {
    expect(
      generated('ios/ImageCompressorScanner.xcodeproj/project.pbxproj'),
    ).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test('the app has a scene, without which iOS 27 stops it', () => {
    expect(plist()).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>\w*ExpoAppSceneDelegate/s,
    );
  });

  test('there is no sharing extension', () => {
    expect(
      generated('ios/ImageCompressorScanner.xcodeproj/project.pbxproj'),
    ).not.toContain('app-extension');
  });

  test('nothing is shared with iCloud or the Files app', () => {
    const entitlements = generated(
      'ios/ImageCompressorScanner/ImageCompressorScanner.entitlements',
    );
    expect(entitlements).not.toContain('<key>');
    expect(plist()).not.toMatch(/UIFileSharingEnabled|UIBackgroundModes/);
  });
});
