import { placeLines, rowsOf, type PlacedLine, type TextLine } from './textRows';

/** With this share of its rows split around an amount, a page is one table. */
const tableShare = 0.25;

type Cell = PlacedLine & { isAmount: boolean };

const letterCount = ({ text }: TextLine): number =>
  text.match(/\p{L}/gu)?.length ?? 0;

const looksLikeAmount = (line: TextLine): boolean =>
  /\d/.test(line.text) && letterCount(line) <= 4;

/** A row's lines from its last amount back to the words that name it. */
const entryIn = (row: Cell[]): Cell[] => {
  const entry = row.slice(0, row.findLastIndex(({ isAmount }) => isAmount) + 1);
  const name = entry.findLastIndex((cell) => letterCount(cell) > 4);
  return entry.slice(entry[name - 1]?.isAmount ? name - 1 : Math.max(0, name));
};

const rowText = (row: Cell[]): string => row.map(({ text }) => text).join(' ');

/**
 * A reader gives text block by block, which suits columns of prose but parts a
 * receipt's items from their prices. Each amount is put back on its item's line.
 */
export const pageText = (blocks: TextLine[][]): string => {
  const cells = placeLines(
    blocks.flatMap((lines) => {
      // A paragraph may end in a number without being a column of them.
      const isColumn = 2 * lines.filter(looksLikeAmount).length > lines.length;
      return lines.map((line) => ({
        ...line,
        isAmount: isColumn && looksLikeAmount(line),
      }));
    }),
  );
  const rows = rowsOf(cells);
  const entries = rows.map(entryIn).filter((entry) => entry.length > 1);
  if (entries.length > tableShare * rows.length)
    return rows.map(rowText).join('\n');
  return cells
    .flatMap((cell) => {
      const entry = entries.find((each) => each.includes(cell)) ?? [cell];
      const name = entry.find(({ isAmount }) => !isAmount) ?? entry[0];
      return cell === name ? rowText(entry) : [];
    })
    .join('\n');
};

/**
 * A reading by columns can lose a column of prices without a trace, so only
 * plain prose is taken to be no table.
 */
export const mayBeTable = (blocks: TextLine[][]): boolean => {
  const lines = blocks.flat();
  const scraps = lines.filter((line) => letterCount(line) <= 4);
  const sentences = lines.filter((line) => letterCount(line) > 35);
  const proseRows = rowsOf(placeLines(lines)).filter(
    (row) => row.filter((line) => letterCount(line) > 15).length > 1,
  );
  const isProse = scraps.length < 3 && 2 * sentences.length > lines.length;
  return !isProse && proseRows.length < 3;
};
