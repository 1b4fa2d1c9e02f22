import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { pdfRenderer } from '@/device/pdfRenderer.web';
import { keepOnlyPicture } from '@/engine/metadata';
import { join } from '@/engine/metadata/bytes';
import { writeSegment } from '@/engine/metadata/jpeg/segments';
import { pdfOverheadBytes } from '@/engine/pdf';
import { diskFiles } from '../../support/diskFiles';
import {
  assertSoundPdf,
  pdfPictures,
  renderPdf,
} from '../../support/pdfReaders';
import { spoiling } from '../zip/packing';
import {
  makePdf,
  markedPicture,
  pdfContract,
  plainPages,
  storePages,
} from './pdfContract';

const files = diskFiles();
const device = { files, pdfRenderer };
const pdf = files.at('out/all.pdf');
const smallPages = (count) => storePages(files, Array(count).fill([30, 40]));
const expectNoTrace = async () => expect(await files.list('out')).toEqual([]);

/** A renderer of batches of three that changes its PDF before handing it over. */
const meddling = (meddle) => ({
  files,
  pdfRenderer: {
    pagesPerBatch: 3,
    async render(run) {
      const rendered = await PDFDocument.load(await pdfRenderer.render(run));
      meddle(rendered, run);
      return rendered.save();
    },
  },
});

const storeOne = async (jpeg) => {
  await files.write('in/one.jpg', jpeg);
  return [{ path: 'in/one.jpg', width: 64, height: 64 }];
};

beforeEach(() => files.remove('out'));

describe('a PDF made in a browser', () => {
  pdfContract({ it, expect }, device, files.at);

  it('takes 200 pages in order, with progress', async () => {
    const shapes = Array.from({ length: 200 }, (_, n) => [20 + n, 120]);
    const images = await storePages(files, shapes);
    const fractions = [];
    await makePdf(device, images, {
      onProgress: (done) => fractions.push(done),
    });
    assertSoundPdf(pdf);
    expect(pdfPictures(pdf)).toEqual(
      images.map(({ jpeg }) => Buffer.from(jpeg)),
    );
    expect(fractions.length).toBeGreaterThan(200);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it.each([
    ['Display P3', (picture) => picture.withIccProfile('p3'), [20, 170, 60], 4],
    ['CMYK', (picture) => picture.withIccProfile('cmyk'), [180, 90, 60], 20],
    ['grey', (picture) => picture.toColourspace('b-w'), [90, 90, 90], 4],
  ])('keeps the colours of a %s JPEG', async (_, convert, colour, slack) => {
    const jpeg = await convert(markedPicture(64, 64, colour))
      .jpeg()
      .toBuffer();
    await makePdf(device, await storeOne(keepOnlyPicture(jpeg)));
    const [{ colourAt }] = await renderPdf(pdf);
    colourAt(500, 600).forEach((value, channel) =>
      expect(Math.abs(value - colour[channel])).toBeLessThanOrEqual(slack),
    );
  });

  it('gives a grey JPEG no profile of three channels', async () => {
    const picture = () => markedPicture(64, 64, [90, 90, 90]).jpeg();
    const { icc } = await sharp(
      await picture().withIccProfile('p3').toBuffer(),
    ).metadata();
    const grey = await picture().toColourspace('b-w').toBuffer();
    const profile = writeSegment(0xe2, 'ICC_PROFILE\0', [1, 1], icc);
    const jpeg = keepOnlyPicture(
      join([grey.subarray(0, 2), ...profile, grey.subarray(2)]),
    );
    expect(await sharp(jpeg).metadata()).toMatchObject({
      channels: 1,
      hasProfile: true,
    });
    await makePdf(device, await storeOne(jpeg));
    expect(execFileSync('pdfimages', ['-list', pdf]).toString()).toMatch(
      / gray +1 /,
    );
    expect(readFileSync(pdf, 'latin1')).not.toMatch(/ICCBased|acsp/);
  });
});

const bilevelPng = async (width, height) => {
  const dots = Uint8Array.from({ length: width * height }, (_, at) =>
    (at * at) % 7 < 2 ? 0 : 255,
  );
  const raw = `P5 ${width} ${height} 255\n`;
  const png = execFileSync(
    'convert',
    [
      'pgm:-',
      '-define',
      'png:bit-depth=1',
      '-define',
      'png:color-type=0',
      'png:-',
    ],
    { input: Buffer.concat([Buffer.from(raw), dots]) },
  );
  return { dots, file: keepOnlyPicture(png) };
};

describe('weight', () => {
  it('keeps every dot of a black and white page, at one bit', async () => {
    const { dots, file } = await bilevelPng(61, 64);
    await makePdf(device, await storeOne(file));
    assertSoundPdf(pdf);
    const stored = sharp(pdfPictures(pdf)[0]);
    expect((await stored.metadata()).bitsPerSample).toBe(1);
    expect(await stored.extractChannel(0).raw().toBuffer()).toEqual(
      Buffer.from(dots),
    );
  });

  const tinted = (profile) =>
    markedPicture(1001, 1000, [9, 99, 9]).withIccProfile(profile).jpeg();
  const kinds = {
    sRGB: () => tinted('srgb').toBuffer(),
    P3: () => tinted('p3').toBuffer(),
    '1-bit': async () => (await bilevelPng(1001, 1000)).file,
  };

  describe.each(Object.keys(kinds))('around %s pages', (kind) => {
    it.each([
      [1, 1],
      [5, 1],
      [50, 1],
      [5, 2],
      [50, 4],
    ])('is just within its bound for %d, %d a page', async (count, perPage) => {
      const pages = { ...plainPages, marginMm: 7, perPage };
      const file = keepOnlyPicture(await kinds[kind]());
      const [image] = await storeOne(file);
      const bytes = await makePdf(device, Array(count).fill(image), pages);
      const bound = pdfOverheadBytes(count, pages);
      const spare = count * file.length + bound - bytes;
      expect(spare).toBeGreaterThanOrEqual(0);
      expect(spare).toBeLessThan(50 + 150 * count);
    });
  });

  it('reaches a minimum with padding, and adds none unneeded', async () => {
    const images = await smallPages(2);
    const plain = await makePdf(device, images);
    expect(await makePdf(device, images, { minBytes: plain })).toBe(plain);
    for (const minBytes of [plain + 1, plain + 75, 51_200]) {
      const bytes = await makePdf(device, images, { minBytes });
      expect(await files.size('out/all.pdf')).toBe(bytes);
      expect(bytes).toBeGreaterThanOrEqual(minBytes);
      expect(bytes).toBeLessThan(minBytes + 80);
      assertSoundPdf(pdf);
      expect(await renderPdf(pdf)).toHaveLength(2);
    }
  });
});

describe('joining batches', () => {
  it('asks for short batches of one size, and drops blank pages', async () => {
    const [tall, wide] = [
      [30, 40],
      [40, 30],
    ];
    const images = await storePages(files, [
      tall,
      tall,
      tall,
      tall,
      wide,
      tall,
    ]);
    const runs = [];
    const withBlanks = meddling((rendered, run) => {
      runs.push(run.length);
      rendered.insertPage(1);
      rendered.addPage();
    });
    await makePdf(withBlanks, images);
    expect(runs).toEqual([3, 1, 1, 1]);
    const drawn = await renderPdf(pdf);
    expect(drawn.map(({ ink }) => ink.right > 500)).toEqual(
      Array(6).fill(true),
    );
  });

  it("leaves out the notes and profile in a renderer's own drawing", async () => {
    const noting = meddling(({ context, catalog }) => {
      const secret = () =>
        context.register(context.stream('Fictophone', { N: 3 }));
      const page = context.lookup(catalog.Pages().Kids().get(0));
      const group = context.register(
        context.stream('/Picture Do', {
          Subtype: 'Form',
          BBox: [0, 0, 1, 1],
          LastModified: PDFString.fromDate(new Date()),
          Metadata: secret(),
          Resources: {
            XObject: { Picture: drawings(page).values()[0] },
            ColorSpace: { Screen: ['ICCBased', secret()] },
          },
        }),
      );
      drawings(page).set(drawings(page).keys()[0], group);
    });
    const drawings = (page) => page.Resources().lookup(PDFName.XObject);
    await makePdf(noting, await smallPages(1));
    expect(readFileSync(pdf, 'latin1')).not.toMatch(/Fictophone|LastModified/);
    expect((await renderPdf(pdf))[0].ink.right).toBeGreaterThan(590);
  });

  it.each([
    ['drops a page', (rendered) => rendered.removePage(0), 'is missing'],
    ['fails', () => expect.fail('No printer.'), 'No printer.'],
  ])('names the pages when the renderer %s', async (_, meddle, reason) => {
    const faulty = meddling(
      (rendered, run) => run.length < 3 && meddle(rendered),
    );
    await expect(makePdf(faulty, await smallPages(5))).rejects.toThrow(
      new RegExp(`^Pages 4 to 5 could not be drawn: .*${reason}`),
    );
    await expectNoTrace();
  });

  it.each([0.1, 0.9])('stops at a cancel at %d', async (at) => {
    const cancel = new AbortController();
    const onProgress = (done) => {
      expect(cancel.signal.aborted).toBe(false);
      if (done >= at) cancel.abort();
    };
    await expect(
      makePdf(device, await smallPages(6), {
        signal: cancel.signal,
        onProgress,
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    await expectNoTrace();
  });

  it('refuses a picture that only a tag turns upright', async () => {
    const jpeg = await markedPicture(64, 64, [9, 9, 9]).jpeg().toBuffer();
    const images = await storeOne(keepOnlyPicture(jpeg, { orientation: 3 }));
    await expect(makePdf(device, images)).rejects.toThrow('turned upright');
  });

  it('answers a cancel while the renderer is stuck', async () => {
    const cancel = new AbortController();
    const render = () => new Promise(() => setTimeout(() => cancel.abort()));
    const stuck = { files, pdfRenderer: { pagesPerBatch: 1, render } };
    await expect(
      makePdf(stuck, await smallPages(1), { signal: cancel.signal }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    await expectNoTrace();
  });

  it.each([
    [1, 'resolves'],
    [2, 'rejects'],
  ])('after %d prints that hang, %s', async (hangs, outcome) => {
    const images = await smallPages(1);
    let prints = 0;
    const render = async (batch) => {
      if (++prints > hangs) return pdfRenderer.render(batch);
      await new Promise(() => setImmediate(() => vi.advanceTimersByTime(3e4)));
    };
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout'],
      shouldAdvanceTime: true,
    });
    const made = makePdf(
      { files, pdfRenderer: { pagesPerBatch: 1, render } },
      images,
    ).finally(vi.useRealTimers);
    if (outcome === 'resolves') expect(await made).toBeGreaterThan(0);
    else await expect(made).rejects.toThrow('did not answer');
    expect(prints).toBe(2);
  });

  it.each([
    [0, {}, 'empty'],
    [201, {}, 'overLimit'],
    [801, { perPage: 4 }, 'overLimit'],
    [201, { perPage: 4, pageSize: 'fit' }, 'overLimit'],
  ])('refuses %d pictures at once, with %o', async (count, pages, code) => {
    const images = Array(count).fill({ path: 'none', width: 1, height: 1 });
    await expect(makePdf({}, images, pages)).rejects.toMatchObject({ code });
  });
});

describe('the read-back', () => {
  const changing = (change) => {
    const spoil = (bytes) =>
      Buffer.from(change(Buffer.from(bytes).toString('latin1')), 'latin1');
    return { pdfRenderer, files: { ...files, ...spoiling(files, spoil) } };
  };

  it('notices padding that is not blank', async () => {
    const hiding = changing((text) =>
      text.replace('\0'.repeat(500), 'x'.repeat(500)),
    );
    await expect(
      makePdf(hiding, await smallPages(1), { minBytes: 9000 }),
    ).rejects.toMatchObject({ code: 'leak' });
  });

  it('never lets Exif through', async () => {
    const jpeg = await markedPicture(64, 64, [9, 9, 9])
      .withExif({ IFD0: { Make: 'Fictocam' } })
      .jpeg()
      .toBuffer();
    const images = await storeOne(jpeg);
    await expect(makePdf(device, images)).rejects.toMatchObject({
      code: 'leak',
    });
    await expectNoTrace();
  });

  it.each([
    [
      'a date',
      'leak',
      (text) => text.replace('/Type /Catalog', '/M (D:2024013)'),
    ],
    [
      'an ID',
      'leak',
      (text) => text.replace('/Type /Catalog', '/ID <01234567>'),
    ],
    [
      'XMP',
      'leak',
      (text) => text.replace('/Subtype /Image', '/Metadata false'),
    ],
    [
      'words in a drawing',
      'leak',
      (text) => text.replace('cm /I0 Do', '%Fictopho'),
    ],
    [
      'a picture that is not drawn',
      'badOutput',
      (text) =>
        text.replace(/q .* Do Q\n/, (drawing) => '\0'.repeat(drawing.length)),
    ],
    [
      'an Info entry',
      'badOutput',
      (text) => text.replace('/Root', '/Info 2 0 R /Root'),
    ],
    ['a comment', 'badOutput', (text) => text.replace('endobj', '%hello')],
    ['a trailer', 'badOutput', (text) => `${text}Fictophone`],
    [
      'a lost page',
      'badOutput',
      (text) => text.replace('/Count 2', '/Count 1'),
    ],
    ['a cut', 'badOutput', (text) => text.slice(0, -200)],
    ['an empty file', 'badOutput', () => ''],
  ])('notices %s', async (_, code, change) => {
    await expect(
      makePdf(changing(change), await smallPages(2)),
    ).rejects.toMatchObject({ code });
    await expectNoTrace();
  });
});
