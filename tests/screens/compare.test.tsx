import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { Versions } from '@/components/Compare/Versions';
import { device } from '@/device';
import { noEdit } from '@/engine/model/edit';
import { placeOf } from '../phone/disk';
import { pixelsHeld } from '../phone/imageView';
import { isAndroid, phone } from '../phone/phone';

const view = { width: 1080, height: 810 };

/** Compares a photo with itself, as after Keep exact pixels. */
const compare = async (size) => {
  const create = { ...size, channels: 3, background: 'teal' };
  const uri = 'jobs/large.jpg';
  await device.files.write(uri, await sharp({ create }).jpeg().toBuffer());
  const facts = { ...size, format: 'jpeg', orientation: 1, colour: 'srgb' };
  const item = { ...size, uri, facts, edit: noEdit, kind: 'photo' };
  render(<Versions item={item} result={item} after={false} />);
};

const held = async (name) => {
  const { props } = await screen.findByLabelText(name, {
    includeHiddenElements: true,
  });
  const file = sharp(readFileSync(placeOf(props.source.uri)));
  return pixelsHeld(props, await file.metadata(), view);
};

test("an iPhone's 24 megapixel photo keeps every pixel for the zoom", async () => {
  await compare({ width: 5712, height: 4284 });
  expect(await held('Before')).toBe(5712 * 4284);
  expect(await held('After')).toBe(5712 * 4284);
});

if (isAndroid) {
  test.each([28, 29])(
    'API %i draws 27 megapixels, and Before stays sharp',
    async (api) => {
      phone.androidApi = api;
      await compare({ width: 6000, height: 4500 });
      expect(await held('Before')).toBeGreaterThan(12_000_000);
      expect(await held('After')).toBeGreaterThanOrEqual(1080 * 810);
    },
  );
}
