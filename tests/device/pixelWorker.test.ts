import sharp from 'sharp';
import { device } from '@/device';
import { compressGraphic } from '@/engine/graphics';
import { assertNothingPrivate, inspectImage } from '@/engine/metadata';
import { cacheFiles } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture } from '../phone/pictures';

const asPng = async (image) => {
  const source = new Uint8Array(await image.png().toBuffer());
  const facts = inspectImage(source);
  await device.files.write('source', source);
  const request = { facts, atLeast: facts, wideGamut: true };
  const raster = await device.codec.decode('source', request);
  const { bytes } = await compressGraphic(device, raster, {
    formats: ['png'],
    goal: { window: { min: 9000, max: 10_000 }, sizing: 'auto' },
    enhance: true,
    onPass() {},
  });
  raster.release();
  return bytes;
};

test('a Display P3 screenshot keeps its colours as a few-colour PNG', async () => {
  const png = await asPng(flatPicture(40, 30).withIccProfile('p3'));

  assertNothingPrivate(png);
  expect((await sharp(png).metadata()).isPalette).toBe(true);
  expect(inspectImage(png).colour).toBe(isAndroid ? 'srgb' : 'profiled');
  const [red, green] = await sharp(png).raw().toBuffer();
  expect(Math.abs(red - 200) + Math.abs(green - 30)).toBeLessThan(6);
  expect(cacheFiles()).toEqual(['Stored/source']);
  expect(phone.unreleased.size).toBe(0);
});
