import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { installed, run } from './expo';
import { freeGlobals } from './freeGlobals';
import { builtIntoHermes, harmless, installedAtStart } from './knownGlobals';
import { exportRelease, ownerOf, type Bundle } from './releaseBundle';

const hermesc = installed(
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const bytecodeMagic = 'c61fbc03c103191f';

const browserOnly =
  /^(@techstark\/|@?tesseract|comlink|react-dom|react-native-web|workbox)|^\/src\/.*(\.web\.|\/web\/)/;

test.each(Object.entries(installedAtStart))(
  '%s still names its globals',
  (file, globals) => {
    const words = new Set(readFileSync(installed(file), 'utf8').match(/\w+/g));
    expect(globals.filter((name) => !words.has(name))).toEqual([]);
  },
);

describe.each(['android', 'ios'])('the release for %s', (platform) => {
  let bundle: Bundle;

  beforeAll(async () => {
    bundle = await exportRelease(platform);
  });

  test('compiles to Hermes bytecode', async () => {
    const out = `${bundle.file}.hbc`;
    await run(hermesc, ['-emit-binary', '-O', '-w', '-out', out, bundle.file]);
    expect(readFileSync(out).toString('hex', 0, 8)).toBe(bytecodeMagic);
  });

  test("holds the phone's adapters and nothing of the browser's", () => {
    const owners = bundle.sources.map(ownerOf);
    expect(owners).toContain('/src/device/codec.ts');
    expect(owners.filter((owner) => browserOnly.test(owner))).toEqual([]);
  });

  test('ships only fonts and icons as assets', () => {
    expect(bundle.assets).toContainEqual(expect.stringContaining('Ionicons'));
    expect(
      bundle.assets.filter((file) => !/\.(ttf|png|xml)$/.test(file)),
    ).toEqual([]);
  });

  test('has no device check', () => {
    expect(
      bundle.sources.filter((file) => /device-?check|contracts/i.test(file)),
    ).toEqual([]);
    expect(bundle.code.includes('./device-check.tsx')).toBe(false);
  });

  test('needs no global that a phone lacks', () => {
    const provided = new Set(
      [builtIntoHermes, ...Object.values(installedAtStart)].flat(),
    );
    const lacking = freeGlobals(bundle)
      .filter(({ name }) => !provided.has(name))
      .filter(({ name, owner }) => !harmless[owner]?.includes(name))
      .map(({ name, owner }) => `${name} in ${owner}`);
    expect([...new Set(lacking)]).toEqual([]);
  });
});
