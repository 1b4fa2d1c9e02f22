import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { run } from '../e2e/files';
import { expect, test } from '../e2e/fixtures';
import { corpusFile, corpusFolder } from '../support/corpus';
import { privateTags } from '../support/exiftool';
import { lookDifference } from '../support/photos';

const invented =
  /Canaryfield|Invented Lane|Nowhereton|Fictocam|FC-100|2021:03:04/;
const carriers = ['metadata', 'photos', 'orientation'].flatMap(corpusFolder);

/** ImageMagick's reading, since sharp ignores a PNG's gamma and guesses a CMYK profile. */
const asViewed = (file: string) => {
  const frame = `${file}[0]`;
  const gamma = execFileSync('identify', ['-format', '%[gamma]', frame]);
  const linear = Number(gamma) === 1 ? ['-set', 'colorspace', 'RGB'] : [];
  const args = [
    frame,
    ...linear,
    '-colorspace',
    'sRGB',
    '-resize',
    '512x512>',
    '-strip',
    'png32:-',
  ];
  return execFileSync('convert', args, { maxBuffer: 1e8 });
};

const ways = {
  'Clean only': ['clean', {}],
  'exact pixels': ['clean', { keepPixels: true }],
  'already optimal': ['compress', { mode: 'target', targetKB: 10_000 }],
  'Compress, same format': ['compress', { mode: 'target', targetKB: 100 }],
  'Compress to JPEG': ['compress', { format: 'jpeg', quality: 75 }],
  'Compress to WebP': [
    'compress',
    { format: 'webp', quality: 75, resize: 'longest', longestPx: 1600 },
  ],
};

for (const [way, [action, settings]] of Object.entries(ways)) {
  test(`through ${way}, nothing private survives and the picture does`, async ({
    app,
  }) => {
    const { saved, items } = await run(app, action, carriers, settings);
    expect(items).toMatchObject(
      carriers.map(() => ({ error: null, metaStripped: true })),
    );
    expect(privateTags(saved)).toEqual(carriers.map(() => []));
    for (const [index, output] of saved.entries()) {
      const source = carriers[index];
      expect(output.toString('latin1'), source).not.toMatch(invented);
      expect.soft(await lookDifference(output, source), source).toBeLessThan(3);
      if (!settings.keepPixels && way !== 'already optimal') continue;
      const { format, orientation, autoOrient } =
        await sharp(source).metadata();
      // Browsers ignore a PNG's or a WebP's tag, so its pixels are turned.
      if (!settings.keepPixels && format !== 'jpeg' && orientation > 1) {
        const turned = await sharp(output).metadata();
        expect(turned, source).toMatchObject(autoOrient);
        expect(turned.orientation, source).toBeUndefined();
        continue;
      }
      const [before, after] = await Promise.all(
        [source, output].map((image) =>
          sharp(image, { ignoreIcc: true }).raw().toBuffer(),
        ),
      );
      expect(after.equals(before), source).toBe(true);
    }
  });
}

for (const format of ['keep', 'jpeg', 'webp']) {
  test(`every format gives the right picture or refusal as ${format}`, async ({
    app,
  }) => {
    const { items, skipped } = await run(
      app,
      'compress',
      corpusFolder('formats'),
      { format, quality: 75 },
    );
    expect(skipped).toEqual(['unsupported.gif', 'unsupported.heic']);
    expect(items.filter(({ error }) => error)).toMatchObject([
      { source: 'empty.jpg', error: expect.stringMatching(/empty/) },
      { source: 'truncated.jpg', error: expect.stringMatching(/cut off/) },
    ]);
    for (const { source, output } of items.filter(({ error }) => !error)) {
      const original = corpusFile(`formats/${source}`);
      const [before, after] = await Promise.all(
        [original, output].map((file) => sharp(file).metadata()),
      );
      expect(after.autoOrient, source).toEqual(before.autoOrient);
      expect(after.format, source).toBe(
        format === 'keep' ? before.format : format,
      );
      // Lossy coding smears the saturated patterns of the 32 px test icons.
      expect
        .soft(
          await lookDifference(asViewed(output), asViewed(original)),
          source,
        )
        .toBeLessThan(before.width > 32 ? 3 : 8);
    }
  });
}

test('Clean only keeps an animation', async ({ app }) => {
  const source = corpusFile('formats/webp-animated.webp');
  const { saved } = await run(app, 'clean', [source]);
  const { pages } = await sharp(source).metadata();
  expect(pages).toBeGreaterThan(1);
  expect(await sharp(saved[0]).metadata()).toMatchObject({ pages });
});

test('fifty full-size photos with two corrupt give 48 results and two named failures', async ({
  app,
}) => {
  const photos = corpusFolder('photos');
  const files = Array.from(
    { length: 50 },
    (_, index) => photos[index % photos.length],
  );
  files[7] = corpusFile('formats/truncated.jpg');
  files[31] = corpusFile('formats/empty.jpg');
  const { outputs } = await run(app, 'compress', files, {
    mode: 'target',
    targetKB: 100,
  });

  expect(new Set(outputs.map((file) => path.basename(file))).size).toBe(48);
  for (const file of outputs) {
    expect(statSync(file).size).toBeGreaterThanOrEqual(92_160);
    expect(statSync(file).size).toBeLessThanOrEqual(100_000);
  }
  await app.results.status();
  await expect(
    app.text('2 files failed: truncated.jpg, empty.jpg.'),
  ).toBeVisible();
});

test('Extract text reads the source, not the compressed copy', async ({
  app,
}) => {
  const settings = { format: 'jpeg', resize: 'longest', longestPx: 100 };
  await run(
    app,
    'compress',
    [corpusFile('documents/text-simple.png')],
    settings,
  );
  await app.button('Extract text').click();
  const [{ text }] = await app.textResult.pages();
  const words = (all) => all.trim().split(/\s+/);
  expect(words(text)).toEqual(
    words(readFileSync(corpusFile('documents/text-simple.txt'), 'utf8')),
  );
});
