import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { keepOnlyPicture } from '@/engine/metadata';
import { buildPdf, pdfOverheadBytes } from '@/engine/pdf';
import {
  assertSoundPdf,
  pdfPageSizes,
  pdfPicturePlaces,
  pdfPictures,
  pdfTags,
  renderPdf,
} from '../../support/pdfReaders';

const colourOf = (index) => [200, (index * 50) % 200, 40];

/** A coloured picture whose top left quarter is black. */
export const markedPicture = (width, height, colour) =>
  sharp({
    create: { width, height, channels: 3, background: `rgb(${colour})` },
  }).composite([
    {
      input: {
        create: {
          width: Math.ceil(width / 2),
          height: Math.ceil(height / 2),
          channels: 3,
          background: 'black',
        },
      },
      gravity: 'northwest',
    },
  ]);

export const storePages = (files, shapes) =>
  Promise.all(
    shapes.map(async ([width, height], index) => {
      const picture = markedPicture(width, height, colourOf(index));
      const jpeg = keepOnlyPicture(await picture.jpeg().toBuffer());
      await files.write(`in/${index}.jpg`, jpeg);
      return { path: `in/${index}.jpg`, width, height, jpeg };
    }),
  );

export const plainPages = { pageSize: 'a4', marginMm: 0, perPage: 1 } as const;

export const makePdf = (device, images, options = {}) =>
  buildPdf(device, images, 'out/all.pdf', {
    ...plainPages,
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });

/** What holds with any renderer. `at` gives a stored file's place on disk. */
export const pdfContract = ({ it, expect }, device, at) => {
  const expectNear = (actual, expected, slack) =>
    expect(
      actual.map((value, index) =>
        Math.abs(value - expected[index]) <= slack ? expected[index] : value,
      ),
    ).toEqual(expected);

  // Each page: pixels, the page in points, and the ink's left, top, right and bottom.
  const upright = [
    [420, 594],
    [595.28, 841.89],
    [0, 0, 595.3, 841.9],
  ];
  it.each([
    ['a4', 0, [upright, upright, upright, upright, upright]],
    [
      'a4',
      20,
      [
        [
          [300, 300],
          [595.28, 841.89],
          [56.7, 180, 538.6, 661.9],
        ],
        [
          [100, 400],
          [595.28, 841.89],
          [206.6, 56.7, 388.7, 785.2],
        ],
        [
          [400, 200],
          [841.89, 595.28],
          [56.7, 115.5, 785.2, 479.8],
        ],
      ],
    ],
    [
      'letter',
      10,
      [
        [
          [400, 300],
          [792, 612],
          [28.3, 30.3, 763.7, 581.7],
        ],
        [
          [300, 400],
          [612, 792],
          [30.3, 28.3, 581.7, 763.7],
        ],
      ],
    ],
    [
      'fit',
      5,
      [
        [
          [400, 100],
          [1444.2, 382.31],
          [14.2, 14.2, 1430, 368.1],
        ],
        [
          [100, 900],
          [264.32, 2152.13],
          [14.2, 14.2, 250.1, 2138],
        ],
      ],
    ],
  ])('draws %s pages with %d mm margins', async (pageSize, marginMm, pages) => {
    const images = await storePages(
      device.files,
      pages.map(([shape]) => shape),
    );
    const bytes = await makePdf(device, images, { pageSize, marginMm });
    const pdf = at('out/all.pdf');
    assertSoundPdf(pdf);
    expect(await device.files.size('out/all.pdf')).toBe(bytes);

    const [sizes, drawn] = [pdfPageSizes(pdf), await renderPdf(pdf)];
    expect(drawn).toHaveLength(pages.length);
    pages.forEach(([, size, box], index) => {
      const { ink, colourAt } = drawn[index];
      const [left, top, right, bottom] = box;
      expectNear(Object.values(sizes[index]), size, 0.02);
      expectNear(Object.values(ink), box, 2);
      expectNear(colourAt(left + 9, top + 9), [0, 0, 0], 6);
      expectNear(colourAt(right - 9, top + 9), colourOf(index), 6);
      expectNear(colourAt(left + 9, bottom - 9), colourOf(index), 6);
    });
  });

  it('prints 35×45 mm at that size, alone and beside others', async () => {
    const stored = await storePages(device.files, Array(4).fill([413, 531]));
    const images = stored.map((image) => ({ ...image, dpi: 300 }));
    for (const perPage of [1, 4]) {
      await makePdf(device, images, { perPage, marginMm: 7 });
      const places = pdfPicturePlaces(at('out/all.pdf'));
      expectNear(
        places.flatMap(({ width, height }) => [width, height]),
        images.flatMap(() => [35, 45]),
        0.1,
      );
      expect(places).toHaveLength(4);
    }
  });

  it('puts both sides of a card on one sheet, in order', async () => {
    const images = await storePages(device.files, Array(3).fill([856, 540]));
    await makePdf(device, images, { perPage: 2, marginMm: 10 });
    const pdf = at('out/all.pdf');
    assertSoundPdf(pdf);
    expectNear(
      pdfPicturePlaces(pdf).flatMap(Object.values),
      [
        [1, 10, 18.1, 190, 119.9],
        [1, 10, 159.1, 190, 119.9],
        [2, 10, 18.1, 190, 119.9],
      ].flat(),
      0.2,
    );
    const [{ colourAt }] = await renderPdf(pdf);
    expectNear(colourAt(500, 350), colourOf(0), 6);
    expectNear(colourAt(500, 750), colourOf(1), 6);
  });

  it.each(['a4', 'fit'])('loses no speck or sliver on %s', async (pageSize) => {
    const images = await storePages(device.files, [
      [1, 1],
      [8000, 1],
      [1, 8000],
    ]);
    await makePdf(device, images, { pageSize });
    assertSoundPdf(at('out/all.pdf'));
    const drawn = await renderPdf(at('out/all.pdf'));
    expect(drawn.map(({ ink }) => ink.right > ink.left)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('holds the very JPEGs and little else, and tells nothing', async () => {
    const [first, second] = await storePages(device.files, [
      [600, 800],
      [600, 800],
    ]);
    const images = [second, first, first];
    const bytes = await makePdf(device, images);
    const pdf = at('out/all.pdf');
    expect(pdfPictures(pdf).map((jpeg) => jpeg.toString('hex'))).toEqual(
      images.map(({ jpeg }) => Buffer.from(jpeg).toString('hex')),
    );
    const pictures = images.reduce((sum, { jpeg }) => sum + jpeg.length, 0);
    expect(bytes - pictures).toBeLessThanOrEqual(
      pdfOverheadBytes(3, plainPages),
    );
    expect(pdfTags(pdf)).toEqual([]);
    expect(readFileSync(pdf, 'latin1')).not.toMatch(
      /Info|Metadata|Date|\/ID|Producer|Fictophone/,
    );
  });

  it('says so when a picture is gone', async () => {
    const images = [{ path: 'in/gone.jpg', width: 9, height: 9 }];
    await device.files.remove('out');
    await expect(makePdf(device, images)).rejects.toMatchObject({
      code: 'missing',
    });
    expect(await device.files.list('out')).toEqual([]);
  });
};
