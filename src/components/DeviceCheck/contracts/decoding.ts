import { inspectImage } from '@/engine/metadata';
import { boundSize, orientSize } from '@/engine/picture';
import { contract } from './contract';
import {
  ensure,
  ensureEqual,
  ensureFailure,
  ensureNear,
  ensureSize,
} from './ensure';
import { pixelsOf, quadrantsOf } from './looking';
import {
  asStored,
  colours,
  grey,
  quadrantsJpeg,
  quadrantsSize,
  sample,
  upright,
} from './pictures';
import { drawPng, readPng } from './png';

const redInP3 = [184, 50, 41];

export const decodingContract = contract('Decoding', [
  {
    title: 'A JPEG comes out upright in all eight orientations',
    async run(bench) {
      for (const [orientation, quadrants] of upright) {
        const raster = await bench.decoded(quadrantsJpeg(orientation));
        ensureSize(raster, orientSize(quadrantsSize, orientation));
        ensureEqual(await quadrantsOf(bench, raster), quadrants);
      }
    },
  },
  {
    title: 'A reduced decode is upright, never stale and never too small',
    async run(bench) {
      for (const [orientation, quadrants] of upright) {
        for (const side of [25, 50, 101]) {
          const size = boundSize(orientSize(quadrantsSize, orientation), side);
          const raster = await bench.decoded(quadrantsJpeg(orientation), size);
          const { width, height } = raster;
          ensure(
            width >= size.width && height >= size.height,
            `Asked for ${size.width}×${size.height}, got ${width}×${height}.`,
          );
          ensureEqual(await quadrantsOf(bench, raster), quadrants);
        }
      }
    },
  },
  {
    title: "A PNG's fine stripes are decoded small as an even grey",
    async run(bench) {
      const stripes = drawPng({ width: 256, height: 32 }, (x) =>
        grey(x % 2 ? 255 : 0),
      );
      const size = { width: 32, height: 4 };
      const raster = await bench.decoded(stripes, size);
      const small = await bench.hold(bench.codec.resize(raster, size));
      // Averaging in linear light gives 188.
      ensureNear((await pixelsOf(bench, small))(16, 2), [155], 45);
    },
  },
  {
    title: "A JPEG's stripes are decoded past an eighth as an even grey",
    async run(bench) {
      const stripes = await bench.decoded(
        drawPng({ width: 512, height: 64 }, (x) => grey(x % 32 < 16 ? 255 : 0)),
      );
      const jpeg = await bench.codec.encode(stripes, 'jpeg', 95);
      const size = { width: 16, height: 2 };
      const raster = await bench.decoded(jpeg, size);
      const small = await bench.hold(bench.codec.resize(raster, size));
      ensureNear((await pixelsOf(bench, small))(8, 1), [155], 45);
    },
  },
  {
    title: 'An alpha channel that is all opaque is not transparency',
    async run({ decoded }) {
      const screenshot = drawPng({ width: 540, height: 97 }, () => colours.red);
      for (const atLeast of [undefined, { width: 100, height: 18 }]) {
        const { mayBeTransparent } = await decoded(screenshot, atLeast);
        ensure(!mayBeTransparent, 'It would get a white background.');
      }
    },
  },
  {
    title: 'A Display P3 photo keeps its colours',
    async run({ decoded, codec, hold }) {
      const size = { width: 16, height: 16 };
      for (const atLeast of [undefined, size]) {
        const raster = await decoded(sample('quadrantsInP3Jpeg'), atLeast);
        const small = await hold(codec.resize(raster, size));
        const png = await codec.encode(small, 'png', 100);
        const isSrgb = inspectImage(png).colour === 'srgb';
        ensureNear(readPng(png)(3, 3), isSrgb ? colours.red : redInP3, 6);
      }
    },
  },
  {
    title: 'HEIC is decoded, whole and reduced',
    appliesTo: ({ codec }) => codec.decodesHeic,
    async run(bench) {
      for (const atLeast of [undefined, { width: 32, height: 24 }]) {
        const raster = await bench.decoded(sample('quadrantsHeic'), atLeast);
        ensureEqual(await quadrantsOf(bench, raster), asStored);
      }
    },
  },
  {
    title: 'A damaged file and a missing one are told apart',
    async run({ codec, files, at, hold }) {
      const facts = inspectImage(quadrantsJpeg());
      await files.write(at('damaged'), quadrantsJpeg().subarray(0, 60));
      for (const atLeast of [facts, boundSize(facts, 40)]) {
        const decode = (name: string) =>
          hold(codec.decode(at(name), { facts, atLeast, wideGamut: false }));
        await ensureFailure(decode('damaged'), 'corrupt');
        await ensureFailure(decode('gone'), 'missing');
      }
    },
  },
]);
