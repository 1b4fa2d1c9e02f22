import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { installed } from './expo';
import { linkedPodspecs, prebuild } from './nativeProjects';

test('no linked pod needs a newer iOS than the app', async () => {
  const podfile = (await prebuild())('ios/Podfile');
  const target = Number(/^platform :ios.*'([\d.]+)'$/m.exec(podfile)?.[1]);
  const needs = (await linkedPodspecs()).flatMap((file) => {
    const stated = /:ios(?: =>|,) ['"]([\d.]+)/.exec(
      readFileSync(file, 'utf8'),
    );
    return stated ? [{ pod: path.basename(file), ios: Number(stated[1]) }] : [];
  });

  expect(needs.map(({ pod }) => pod)).toContain(
    'RNMLKitTextRecognition.podspec',
  );
  expect(needs.filter(({ ios }) => !(ios <= target))).toEqual([]);
});

test('the patches are applied', () => {
  const source = (file: string) => readFileSync(installed(file), 'utf8');

  expect(
    source(
      '@react-native-ml-kit/text-recognition/RNMLKitTextRecognition.podspec',
    ).match(/GoogleMLKit\/\w+/g),
  ).toEqual(['GoogleMLKit/TextRecognition']);
  expect(
    source('@react-native-ml-kit/text-recognition/ios/TextRecognition.m'),
  ).toContain('lang.languageCode ?: @"und"');
  expect(source('react-native-fast-opencv/ios/FastOpencv.mm')).not.toContain(
    '<React-callinvoker/',
  );
});
