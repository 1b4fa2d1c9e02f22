import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { colourTagsOf, withColourTags } from '@/device/opencv/colourTags';
import { createVision } from '@/engine/vision';
import { scratchFolder } from '../support/diskFiles';
import { nodeVision, rasterFromSharp } from '../support/nodeVision';
import { cornerError, deskScene } from '../support/pageScenes';
import {
  person,
  photographed,
  print,
  shadedPage,
  signedSheet,
} from '../support/paperScenes';
import { phoneRoutines } from './phoneRoutines';

const { editParcel, findInParcel } = await phoneRoutines();

const parcelOf = async (image) => {
  const file = await image.toBuffer();
  const { width, height, format, depth, hasAlpha } =
    await sharp(file).metadata();
  const place = path.join(scratchFolder(), 'parcel');
  writeFileSync(place, file);
  return {
    ...{ width, height, format, path: place },
    sixteenBits: depth === 'ushort',
    mayBeTransparent: hasAlpha,
  };
};

/** The port over parcels; an edit gives the file that the library wrote. */
const phone = createVision(
  {
    async applyEdit(parcel, edit) {
      const file = path.join(scratchFolder(), 'result.png');
      editParcel(parcel, edit, { path: file, format: 'png' });
      return readFileSync(file);
    },
  },
  null,
);

const corners = [
  { x: 0.2, y: 0.1 },
  { x: 0.8, y: 0.2 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.8 },
];
const edits = {
  flatten: (vision, picture) => vision.flatten(picture),
  cover: (vision, picture) =>
    vision.cover(picture, [{ x: 10, y: 2, width: 30, height: 12 }], true),
  sharpen: (vision, picture) => vision.sharpen(picture),
  straighten: (vision, picture) => vision.straighten(picture, corners, 90),
  pad: (vision, picture) => vision.pad(picture, { width: 61, height: 40 }),
};

const logo = () =>
  sharp(
    Buffer.from(`<svg width="48" height="32">
      <rect x="4" y="4" width="22" height="24" fill="#b04020"/>
      <rect x="16" y="10" width="28" height="12" fill="#2070c0" opacity="0.5"/>
    </svg>`),
  );
const opaque = () => logo().flatten({ background: '#999' });

const pictures = {
  'RGBA PNG': () => logo().png(),
  '16-bit RGBA PNG': () => logo().toColourspace('rgb16').png(),
  'grey PNG with alpha': () => logo().toColourspace('b-w').png(),
  '16-bit grey PNG': () => opaque().toColourspace('grey16').png(),
  'RGB PNG': () => opaque().png(),
  'grey JPEG': () => opaque().toColourspace('b-w').jpeg(),
};

describe.each(Object.keys(edits))('%s matches the browser', (edit) => {
  test.each(Object.keys(pictures))('on a %s', async (kind) => {
    const parcel = await parcelOf(pictures[kind]());
    const source = await rasterFromSharp(
      sharp(parcel.path),
      parcel.mayBeTransparent,
    );
    const expected = await edits[edit](nodeVision(), source);

    const file = await edits[edit](phone, parcel);

    const { data, width, height } = await rasterFromSharp(sharp(file));
    expect([width, height]).toEqual([expected.width, expected.height]);
    const gaps = data.map((value, at) => Math.abs(value - expected.data[at]));
    expect(Math.max(...gaps)).toBeLessThanOrEqual(3);
  });
});

test.each(['jpeg', 'png'])('a P3 %s gets its profile back', async (format) => {
  const image = opaque().withIccProfile('p3').toFormat(format);
  const source = await image.toBuffer();
  const result = {
    path: path.join(scratchFolder(), `p3.${format}`),
    format,
    quality: 90,
  };
  editParcel(await parcelOf(image), { kind: 'sharpen' }, result);
  const written = readFileSync(result.path);

  const tagged = withColourTags(written, format, colourTagsOf(source, format));

  const profileOf = async (file) => (await sharp(file).metadata()).icc;
  expect(await profileOf(written)).toBeUndefined();
  expect(await profileOf(tagged)).toEqual(await profileOf(source));
});

describe.each([
  ['colour', (image) => image.removeAlpha()],
  ['grey', (image) => image.removeAlpha().toColourspace('b-w')],
  ['RGBA', (image) => image.ensureAlpha()],
])('%s paper matches the browser', (_, convert) => {
  const withPhoto = () => photographed(print('#999', 400, 12) + person);
  const asLook = (look) => (vision, picture) =>
    vision.cleanPaper(picture, look);
  const asSignature = (vision, picture) =>
    vision.cleanSignature(picture, { width: 140, height: 60 });

  test.each([
    ['made white', shadedPage, asLook('white')],
    ['made black and white', shadedPage, asLook('bw')],
    ['made white around a photo', withPhoto, asLook('white')],
    ['made black and white around a photo', withPhoto, asLook('bw')],
    [
      'made a signature',
      () =>
        signedSheet().extract({ left: 130, top: 240, width: 330, height: 120 }),
      asSignature,
    ],
  ])('when %s', async (_, scene, clean) => {
    const parcel = await parcelOf(convert(scene()).png());
    const source = await rasterFromSharp(sharp(parcel.path));
    const expected = await clean(nodeVision(), source);

    const file = await clean(phone, parcel);

    const { data } = await rasterFromSharp(sharp(file));
    const apart = data.filter(
      (value, at) => Math.abs(value - expected.data[at]) > 6,
    );
    expect(apart.length / data.length).toBeLessThan(0.002);
  });

  test('when its ink is found', async () => {
    const parcel = await parcelOf(convert(signedSheet()).png());
    const source = await rasterFromSharp(sharp(parcel.path));
    const expected = await nodeVision().findInk(source);
    const found = findInParcel(parcel, 'ink');
    for (const [side, value] of Object.entries(expected))
      expect(Math.abs(found[side] - value)).toBeLessThan(0.01);
  });
});

describe('finding a page', () => {
  const frame = (jpeg) => sharp(jpeg).resize(300, 400);

  test.each([
    ['colour', 1, (image) => image.jpeg({ quality: 98 })],
    ['colour', 2, (image) => image.jpeg({ quality: 98 })],
    ['grey', 3, (image) => image.toColourspace('b-w').jpeg({ quality: 98 })],
    ['RGBA', 4, (image) => image.ensureAlpha().png()],
  ])('in %s scene %i', async (_, seed, encode) => {
    const scene = await deskScene(seed);
    const parcel = await parcelOf(encode(frame(scene.jpeg)));
    const found = findInParcel(parcel, 'page');
    expect(cornerError(found, scene.corners, parcel)).toBeLessThan(0.01);
  });

  test('gives null on an empty desk', async () => {
    const { jpeg } = await deskScene(5, { empty: true });
    expect(findInParcel(await parcelOf(frame(jpeg).jpeg()), 'page')).toBeNull();
  });
});

test.each(Object.keys(edits))('%s fails on a damaged file', async (edit) => {
  const parcel = await parcelOf(logo().png());
  writeFileSync(parcel.path, 'nothing');
  await expect(edits[edit](phone, parcel)).rejects.toThrow(/OpenCV/);
});
