import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runOne } from '../../support/jobs';
import { assertSoundPdf } from '../../support/pdfReaders';
import { colourAt } from '../../support/photos';
import { pdfDevice } from './pdfDevice';

const lines = Array.from(
  { length: 50 },
  (_, line) =>
    `<text x="60" y="${100 + line * 28}" font-size="20">Line ${line} of the letter asks for ${line * 7919} boxes of quartz and five jugs by the middle of spring</text>`,
);
const page = await sharp(
  Buffer.from(
    `<svg width="1200" height="1600"><rect width="100%" height="100%" fill="#c8b898"/>${lines.join('')}</svg>`,
  ),
)
  .jpeg({ quality: 95 })
  .toBuffer();
const bitDepthOf = (png) => png[24];

test('White paper is never passed over for an original that fits', async () => {
  const { output, image } = await runOne(page, {
    paper: 'white',
    targetKB: 5000,
  });
  expect(image).toMatchObject({ mime: 'image/jpeg', width: 1200, notes: [] });
  expect(Math.min(...(await colourAt(output, 20, 20)))).toBeGreaterThan(245);
});

test('black and white is one bit a pixel under Auto', async () => {
  const { output, image, device } = await runOne(page, {
    paper: 'bw',
    format: 'auto',
    targetKB: 100,
  });
  expect(image).toMatchObject({
    name: 'photo_small.png',
    width: 1200,
    notes: [],
  });
  expect(bitDepthOf(output)).toBe(1);
  expect(device.held.size).toBe(0);
});

test('black and white is one bit a pixel in a PDF', async () => {
  const { output, record, device } = await runOne(
    page,
    {
      paper: 'bw',
      output: 'pdf',
    },
    pdfDevice(),
  );
  expect(bitDepthOf(output)).toBe(1);
  assertSoundPdf(device.files.at(record.bundle.uri));
});

test('black and white is grey in a JPEG', async () => {
  const { output } = await runOne(page, { paper: 'bw', format: 'jpeg' });
  const [red, , blue] = (await sharp(output).stats()).channels;
  expect(red.mean).toBeCloseTo(blue.mean, 1);
  expect(red.mean).toBeGreaterThan(200);
});

test.each([
  ['white', 10, ['textTooSmall']],
  ['original', 10, ['textTooSmall']],
  ['white', 150, []],
])(
  'a page on %s paper at %i KB is noted %j',
  async (paper, targetKB, notes) => {
    const { image } = await runOne(page, { paper, targetKB });
    expect(image).toMatchObject({ targetMet: true, notes });
  },
);
