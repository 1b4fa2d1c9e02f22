import type { ChosenSettings } from '../model/settings';
import type { Picture } from '../model/sourceItem';
import { longestSide } from '../picture';
import type { Rect, Size } from '../picture';
import type { Device } from '../ports';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { frameFor } from './frame';
import type { Framing } from './frame';

const inkSearchSide = 1000;
// As a share of the ink's longer side.
const inkMargin = 0.04;

const withMargin = (ink: Rect, picture: Size): Rect => {
  const margin =
    inkMargin *
    Math.max(ink.width * picture.width, ink.height * picture.height);
  const across = margin / picture.width;
  const down = margin / picture.height;
  const x = Math.max(0, ink.x - across);
  const y = Math.max(0, ink.y - down);
  return {
    x,
    y,
    width: Math.min(1, ink.x + ink.width + across) - x,
    height: Math.min(1, ink.y + ink.height + down) - y,
  };
};

/** How a picture will be framed. Processing and the preview both ask here. */
export const framingOf = async (
  device: Device,
  item: Picture & Size,
  settings: ChosenSettings,
): Promise<Framing> => {
  const seeksInk =
    settings.subject === 'signature' &&
    settings.resize === 'exact' &&
    !item.crop;
  if (!seeksInk) return frameFor(item, settings);
  const scale = inkSearchSide / longestSide(item);
  const ink = await consume(
    await loadPicture(device, item, { scale, wideGamut: false }),
    (raster) => device.vision.findInk(raster),
  );
  return frameFor(item, settings, ink ? withMargin(ink, item) : undefined);
};
