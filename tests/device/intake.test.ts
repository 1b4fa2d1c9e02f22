import { device } from '@/device';
import { importPhoto } from '@/engine/intake/importPhoto';
import { noisyPicture } from '../phone/pictures';

const take = (...parts) => {
  const bytes = Buffer.concat(parts);
  return importPhoto(device, 'job', {
    name: 'photo',
    bytes: bytes.length,
    read: async () => new Uint8Array(bytes),
    async discard() {},
  });
};

test.each([
  ['jpeg', 2],
  ['jpeg', 30],
  ['png', 12],
])('a %s without its last %i bytes is taken in', async (format, lost) => {
  const whole = await noisyPicture(640, 480).toFormat(format).toBuffer();
  expect(await take(whole.subarray(0, -lost))).toMatchObject({
    width: 640,
    error: null,
  });
});

test.each([1, 6])(
  'a JPEG that was cut and closed again is refused in orientation %i',
  async (orientation) => {
    const whole = await noisyPicture(1000, 800)
      .withMetadata({ orientation })
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();
    const item = await take(
      whole.subarray(0, whole.length * 0.8),
      whole.subarray(-2),
    );
    expect(item.error).toMatch(/cut off/);
  },
);
