import type { Framing } from '../compress/frame';
import { editedSize } from '../crop/editedSize';
import { boundsOf } from '../crop/rects';
import { Failure } from '../failure';
import { inspectImage } from '../metadata';
import type { Picture } from '../model/sourceItem';
import type { Point, Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { rectInPixels } from '../raster/rectInPixels';
import { withinPixels } from '../raster/withinPixels';
import type { CoverVerdict } from './judgeCover';
import { outlineInResult } from './outlineInResult';

const mostPixels = { decoded: 4_000_000, judged: 100_000 };

/** `detail` is the result's size at the source's resolution, which an enlargement does not add to. */
const verdictOn = async (
  { codec, pixelWorker }: Device,
  result: Raster,
  detail: Size,
  outline: Point[],
): Promise<CoverVerdict> => {
  const bounds = boundsOf(outline);
  const part = rectInPixels(bounds, result);
  const own = rectInPixels(bounds, detail);
  const size = withinPixels(
    {
      width: Math.min(part.width, own.width),
      height: Math.min(part.height, own.height),
    },
    mostPixels.judged,
  );
  const inPart = outline.map(({ x, y }) => ({
    x: ((x * result.width - part.x) * size.width) / part.width,
    y: ((y * result.height - part.y) * size.height) / part.height,
  }));
  return consume(await codec.resize(result, size, part), (pixels) =>
    pixelWorker.apply(pixels, 'judgeCover', inPart),
  );
};

/**
 * Looks at each cover's place in a stored result, and counts those that are
 * solid black. One that was cut off, or shrank to a hairline, is not counted.
 */
export const checkCovers = async (
  device: Device,
  path: string,
  stored: Uint8Array,
  { facts, edit }: Pick<Picture, 'facts' | 'edit'>,
  framing: Pick<Framing, 'region' | 'shown'>,
): Promise<number> => {
  const outlines = edit.covers
    .map((cover) => outlineInResult(cover, edit, framing))
    .filter(({ length }) => length > 2);
  if (outlines.length === 0) return 0;

  const edited = editedSize(facts, edit);
  const detail = {
    width: Math.ceil(edited.width * framing.region.width),
    height: Math.ceil(edited.height * framing.region.height),
  };
  const found = inspectImage(stored);
  const decoded = await device.codec.decode(path, {
    facts: found,
    atLeast: withinPixels(found, mostPixels.decoded),
    wideGamut: false,
  });
  return consume(decoded, async () => {
    let solid = 0;
    for (const outline of outlines) {
      const verdict = await verdictOn(device, decoded, detail, outline);
      if (verdict === 'shows') {
        throw new Failure(
          'leak',
          'A covered part was not solid black in the result, so the file was not kept.',
        );
      }
      if (verdict === 'solid') solid++;
    }
    return solid;
  });
};
