import sharp from 'sharp';
import { device } from '@/device';
import { inspectImage } from '@/engine/metadata';
import { frameCorners } from '@/engine/scan';
import { cacheFiles, leaveFree } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture, noisyPicture } from '../phone/pictures';

const { codec, files, vision } = device;

const decoded = async (image) => {
  const bytes = new Uint8Array(await image.toBuffer());
  const facts = inspectImage(bytes);
  await files.write('source', bytes);
  return codec.decode('source', { facts, atLeast: facts, wideGamut: true });
};

const edits = {
  flatten: (raster) => vision.flatten(raster),
  sharpen: (raster) => vision.sharpen(raster),
  straighten: (raster) => vision.straighten(raster, frameCorners, 90),
  pad: (raster) => vision.pad(raster, { width: 40, height: 31 }),
};

describe.each(Object.keys(edits))('%s', (edit) => {
  test.each(['jpeg', 'png'])(
    'keeps the colours and profile of a Display P3 %s',
    async (format) => {
      const picture = flatPicture(40, 30).ensureAlpha().withIccProfile('p3');
      const result = await edits[edit](await decoded(picture.toFormat(format)));

      const saved = await codec.encode(result, 'jpeg', 98);
      expect(inspectImage(saved).colour).toBe(isAndroid ? 'srgb' : 'profiled');
      const [red, green] = await sharp(saved).raw().toBuffer();
      expect(Math.abs(red - 200) + Math.abs(green - 30)).toBeLessThan(10);
      expect(cacheFiles()).toEqual(['Stored/source']);
    },
  );
});

test('a full disk is named, and nothing is left behind', async () => {
  const raster = await decoded(noisyPicture(200, 200).jpeg());
  leaveFree(2000);

  await expect(vision.sharpen(raster)).rejects.toMatchObject({
    code: 'diskFull',
  });
  raster.release();
  expect(cacheFiles()).toEqual(['Stored/source']);
  expect(phone.unreleased.size).toBe(0);
});
