import type { SourceImage } from '../model/sourceItem';
import { boundSize, longestSide } from '../picture';
import type { Corners } from '../picture';
import type { Device } from '../ports';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { boxesOver } from '../scan/boxesOver';
import { rasterReader, type ReadJpeg } from './rasterReader';

// About 250 dpi across an A4 page; more only slows the reader.
const readingSide = 3000;

const isSquareOn = ([a, b, c, d]: Corners): boolean =>
  [a.y - b.y, b.x - c.x, c.y - d.y, d.x - a.x].every(
    (slant) => Math.abs(slant) < 0.005,
  );

const holdsAsMuch = (text: string, other: string): boolean =>
  [/\d/, /\p{L}/u].every(
    (kind) => text.split(kind).length >= 0.95 * other.split(kind).length,
  );

/** The text of an edited picture. A page in it is straightened and cleaned first. */
export const pictureText = async (
  device: Device,
  item: SourceImage,
  readJpeg: ReadJpeg,
): Promise<string> => {
  const { vision } = device;
  const { read, readPaper } = rasterReader(device, readJpeg);
  const size = boundSize(item, readingSide);
  const scale = longestSide(size) / longestSide(item);
  const options = { scale, size, wideGamut: false };
  return consume(await loadPicture(device, item, options), async (whole) => {
    const corners = item.edit.corners ? null : await vision.detectPage(whole);
    if (!corners) return readPaper(whole);
    const rest = await vision.cover(whole, boxesOver(corners, whole), false);
    const around = await consume(rest, read);
    const page = await vision.straighten(whole, corners, 0);
    const onPage = await consume(page, readPaper);
    const apart = [onPage, around].filter(Boolean).join('\n');
    if (!around || !isSquareOn(corners)) return apart;
    // A box on a screenshot or a flat scan belongs among the text around it.
    const together = await read(whole);
    return holdsAsMuch(together, apart) ? together : apart;
  });
};
