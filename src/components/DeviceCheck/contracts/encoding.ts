import {
  assertNothingPrivate,
  inspectImage,
  keepOnlyPicture,
} from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { contract, type Check } from './contract';
import { ensure, ensureEqual, ensureSize } from './ensure';
import { quadrantsOf } from './looking';
import {
  asStored,
  grainyPng,
  halfClearPng,
  quadrantsJpeg,
  quadrantsSize,
} from './pictures';

export const encodingContract = contract('Encoding', [
  ...imageFormats.map((format): Check => ({
    title: `${format.toUpperCase()} output passes the privacy filter and its check`,
    async run(bench) {
      const source = await bench.decoded(quadrantsJpeg());
      const bytes = keepOnlyPicture(
        await bench.codec.encode(source, format, 80),
      );
      assertNothingPrivate(bytes);
      const facts = inspectImage(bytes);
      ensureEqual([facts.format, facts.orientation], [format, 1]);
      ensureSize(facts, quadrantsSize);
      ensureEqual(
        await quadrantsOf(bench, await bench.decoded(bytes)),
        asStored,
      );
    },
  })),
  {
    title: 'Size grows with quality, and 100 is still lossy',
    async run({ decoded, codec }) {
      const source = await decoded(grainyPng());
      for (const format of ['jpeg', 'webp'] as const) {
        let last = 0;
        for (const quality of [10, 50, 90, 100]) {
          const bytes = await codec.encode(source, format, quality);
          const what = `${format} at ${quality}`;
          ensure(!inspectImage(bytes).lossless, `${what} is lossless.`);
          ensure(bytes.length > last, `${what} is no larger than the last.`);
          last = bytes.length;
        }
      }
    },
  },
  {
    title: 'PNG and WebP keep transparency through a resize',
    async run(bench) {
      const size = { width: 24, height: 24 };
      const source = await bench.decoded(halfClearPng(), size);
      const small = await bench.hold(bench.codec.resize(source, size));
      ensure(small.mayBeTransparent, 'The picture claims to be opaque.');
      for (const format of ['png', 'webp'] as const) {
        const again = await bench.decoded(
          await bench.codec.encode(small, format, 80),
        );
        ensureEqual(await quadrantsOf(bench, again), 'red clear red clear');
      }
    },
  },
]);
