import type { Line, PSM, Worker } from 'tesseract.js';
import {
  isLegible,
  isWellRead,
  sureCharacters,
} from '@/engine/scan/legibleText';
import { mayBeTable, pageText } from '@/engine/scan/pageText';
import {
  doubtfulPrices,
  oddFigures,
  overrules,
  readsBetter,
} from '@/engine/scan/prices';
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

const layouts = {
  columns: '3' as PSM.AUTO,
  rows: '6' as PSM.SINGLE_BLOCK,
  line: '7' as PSM.SINGLE_LINE,
};

const parameters = {
  // Sauvola's local threshold, which copes with a shadow across the page.
  thresholding_method: '2',
  debug_file: '/dev/null',
};

const wordMargin = 6;

const lineOf = ({ words, baseline, rowAttributes }: Line): TextLine => ({
  // A sliver of the desk beside the paper reads as a bar or a dash.
  text: words
    .filter(({ text, bbox }) => text !== '—' || bbox.x0 > wordMargin)
    .map(({ text }) => text)
    .join(' ')
    .replace(/^\| | \|$/g, ''),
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
  return { image, found, words, sure: sureCharacters(words) };
};

type Reading = Awaited<ReturnType<typeof read>>;

const blocksOf = ({ found }: Reading) =>
  found.map((lines) => lines.map(lineOf));

/** Tesseract reads only level text, so the page is turned until it reads well. */
const readUpright = async (
  worker: Worker,
  page: TurnablePage,
): Promise<Reading | null> => {
  let best: Reading | null = null;
  const blank = new Set<number>();
  for (const turn of textTurns(page.small)) {
    // Where no line was found, none is found upside down.
    if (blank.has(turn - 180)) continue;
    const image = await page.turnedBy(turn);
    const reading = await read(worker, image, layouts.columns);
    if (reading.words.length === 0) blank.add(turn);
    // Each further turn is another chance for leaves to pass as letters.
    const toBeat = Math.max(best?.sure ?? 0, turn === 0 ? 0 : 8);
    if (isLegible(reading.words) && reading.sure > toBeat) best = reading;
    if (isWellRead(reading.words)) break;
  }
  return best;
};

/** Each costs a pass over the picture. */
const mostReadAgain = 20;

/** Tesseract misjudges a figure at the far end of a long gap, and gets it right alone. */
const mendPrices = async (worker: Worker, { image, words }: Reading) => {
  await worker.setParameters({ tessedit_pageseg_mode: layouts.line });
  const suspects = new Set([...oddFigures(words), ...doubtfulPrices(words)]);
  for (const word of [...suspects].slice(0, mostReadAgain)) {
    const { x0, y0, x1, y1 } = word.bbox;
    const left = Math.max(0, x0 - wordMargin);
    const top = Math.max(0, y0 - wordMargin);
    const width = x1 + wordMargin - left;
    const height = y1 + wordMargin - top;
    const rectangle = { left, top, width, height };
    const { data } = await worker.recognize(image, { rectangle });
    const again = { text: data.text.trim(), confidence: data.confidence };
    if (overrules(again, word, words)) word.text = again.text;
  }
};

export const recogniseText = async (
  worker: Worker,
  page: TurnablePage,
): Promise<string> => {
  const best = await readUpright(worker, page);
  if (!best) return '';
  // A narrow column of prices is easily taken for sideways text, or a picture.
  const byRows = mayBeTable(blocksOf(best))
    ? await read(worker, best.image, layouts.rows)
    : best;
  const chosen = readsBetter(byRows.words, best.words) ? byRows : best;
  await mendPrices(worker, chosen);
  return pageText(blocksOf(chosen));
};
