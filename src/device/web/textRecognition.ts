import type { Line, PSM, Worker } from 'tesseract.js';
import {
  isLegible,
  isWellRead,
  sureCharacters,
} from '@/engine/scan/legibleText';
import { mayBeTable, pageText } from '@/engine/scan/pageText';
import type { TextLine } from '@/engine/scan/textRows';
import { textTurns, type SmallPicture } from '@/engine/scan/textTurns';

type Image = Parameters<Worker['recognize']>[0];

export interface TurnablePage {
  /** At most `tiltSide` long. */
  small: SmallPicture;
  turnedBy(degrees: number): Promise<Image>;
}

/** A word goes to the next model only while it is doubtful, so the order counts. */
export const textLanguages = ['por', 'spa', 'fra', 'deu', 'eng'];

const layouts = { columns: '3' as PSM.AUTO, rows: '6' as PSM.SINGLE_BLOCK };

const parameters = {
  // Sauvola's local threshold, which copes with a shadow across the page.
  thresholding_method: '2',
  debug_file: '/dev/null',
};

const lineOf = ({ words, baseline, rowAttributes }: Line): TextLine => ({
  text: words.map(({ text }) => text).join(' '),
  start: { x: baseline.x0, y: baseline.y0 },
  end: { x: baseline.x1, y: baseline.y1 },
  height: rowAttributes.rowHeight,
});

const read = async (worker: Worker, image: Image, layout: PSM) => {
  await worker.setParameters({ ...parameters, tessedit_pageseg_mode: layout });
  const { data } = await worker.recognize(
    image,
    {},
    { text: false, blocks: true },
  );
  const found = (data.blocks ?? []).map(({ paragraphs }) =>
    paragraphs.flatMap(({ lines }) => lines),
  );
  const words = found.flat().flatMap(({ words }) => words);
  const blocks = found.map((lines) => lines.map(lineOf));
  return { image, blocks, words, sure: sureCharacters(words) };
};

type Reading = Awaited<ReturnType<typeof read>>;

/** Tesseract reads only level text, so the page is turned until it reads well. */
const readUpright = async (
  worker: Worker,
  page: TurnablePage,
): Promise<Reading | null> => {
  let best: Reading | null = null;
  for (const turn of textTurns(page.small)) {
    const image = await page.turnedBy(turn);
    const reading = await read(worker, image, layouts.columns);
    // Each further turn is another chance for leaves to pass as letters.
    const toBeat = Math.max(best?.sure ?? 0, turn === 0 ? 0 : 8);
    if (isLegible(reading.words) && reading.sure > toBeat) best = reading;
    if (isWellRead(reading.words)) break;
  }
  return best;
};

export const recogniseText = async (
  worker: Worker,
  page: TurnablePage,
): Promise<string> => {
  const best = await readUpright(worker, page);
  if (!best) return '';
  // A narrow column of prices is easily taken for a line of sideways text.
  const byRows = mayBeTable(best.blocks)
    ? await read(worker, best.image, layouts.rows)
    : best;
  return pageText((byRows.sure > best.sure ? byRows : best).blocks);
};
