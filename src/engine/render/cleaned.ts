import { longestSide } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import type { Recipe } from '../recipe/recipe';

// Below this, cleaning the spare pixels costs less than a resize.
const spareSide = 1.15;

/** Consumes the picture and cleans its paper, on no more pixels than are `needed`. */
export const cleaned = async (
  { codec, vision }: Device,
  { paper, frame, kind }: Recipe,
  picture: Raster,
  { needed, inner }: Record<'needed' | 'inner', Size>,
): Promise<Raster> => {
  if (paper === 'original') return picture;
  const page =
    longestSide(picture) > spareSide * longestSide(needed)
      ? await consume(picture, (large) => codec.resize(large, needed))
      : picture;
  if (frame.subject === 'signature') {
    const ink = await consume(page, (sheet) =>
      vision.cleanSignature(sheet, inner),
    );
    return paper === 'bw'
      ? consume(ink, (strokes) => vision.cleanPaper(strokes, paper))
      : ink;
  }
  // One-bit pages are cleaned in each pass, at their final size.
  if (kind.coder === 'bilevel') return page;
  return consume(page, (sheet) => vision.cleanPaper(sheet, paper));
};
