import type { Picture } from '../model/sourceItem';
import { longestSide } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { aroundHead } from './aroundHead';
import { aroundInk, headIn } from './findSubject';
import { frameFor } from './frame';
import type { Frame, Framing } from './frame';

const searchSides = { signature: 1000, portrait: 400, any: 400 };

/** How a picture will be framed. Rendering and the editor both ask here. */
export const framingOf = async (
  device: Device,
  item: Picture & Size,
  frame: Frame,
): Promise<Framing> => {
  const { subject } = frame;
  const plain = frameFor(item, frame);
  const { width, height } = plain.shown;
  const hasChoice =
    subject === 'signature' ||
    (frame.fit === 'crop' && (subject === 'portrait' || width * height < 0.99));
  if (!hasChoice || item.edit.crop) return plain;

  const search = async <Found>(
    find: (raster: Raster) => Promise<Found>,
  ): Promise<Found> => {
    const scale = searchSides[subject] / longestSide(item);
    const options = { scale, wideGamut: false };
    return consume(await loadPicture(device, item, options), find);
  };
  if (subject === 'signature') {
    const ink = await search((raster) => aroundInk(device.vision, raster));
    return frameFor(item, frame, ink);
  }
  const head = await search((raster) => headIn(device, raster));
  if (!head) return plain;
  const shown = aroundHead(
    head,
    plain,
    item,
    head.sure && subject === 'portrait',
  );
  return { ...plain, region: shown, shown };
};
