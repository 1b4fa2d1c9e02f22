export interface RecognisedWord {
  text: string;
  /** 0 to 100. */
  confidence: number;
}

const sure = 80;

const characterCount = (words: RecognisedWord[]): number =>
  words.reduce(
    (sum, { text }) => sum + (text.match(/[\p{L}\d]/gu)?.length ?? 0),
    0,
  );

export const sureCharacters = (words: RecognisedWord[]): number =>
  characterCount(words.filter(({ confidence }) => confidence >= sure));

const isSure = (words: RecognisedWord[], count: number, share: number) =>
  sureCharacters(words) >= Math.max(count, share * characterCount(words));

/**
 * Leaves and fur read as a few doubtful letters, which count as no text. On a
 * real page doubtful words stay, since a gap is harder to notice than a typo.
 */
export const isLegible = (words: RecognisedWord[]): boolean => {
  // Leaves give sure letters too, but seldom three in a row.
  const long = words.filter((word) => characterCount([word]) >= 3);
  return (
    isSure(words, 2, 1) ||
    sureCharacters(long) >= Math.max(3, 0.2 * characterCount(words))
  );
};

/** Too good to have come from a page that is turned the wrong way. */
export const isWellRead = (words: RecognisedWord[]): boolean =>
  isSure(words, 8, 0.5);
