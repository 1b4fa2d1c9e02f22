export interface RecognisedWord {
  text: string;
  /** 0 to 100. */
  confidence: number;
}

const sure = 80;
const minSureCharacters = 2;
const minSureShare = 0.2;

const characterCount = (words: RecognisedWord[]) =>
  words.reduce((sum, { text }) => sum + (text.match(/\w/g)?.length ?? 0), 0);

/**
 * Leaves and fur read as a few doubtful letters, which count as no text. On a
 * real page doubtful words stay, since a gap is harder to notice than a typo.
 */
export const legibleText = (lines: RecognisedWord[][]): string => {
  const words = lines.flat();
  const sureCount = characterCount(
    words.filter(({ confidence }) => confidence >= sure),
  );
  const needed = Math.max(
    minSureCharacters,
    minSureShare * characterCount(words),
  );
  if (sureCount < needed) return '';
  return lines.map((line) => line.map(({ text }) => text).join(' ')).join('\n');
};
