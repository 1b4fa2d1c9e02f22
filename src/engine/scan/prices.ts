import { sureCharacters, type RecognisedWord } from './legibleText';

const pricesIn = (words: RecognisedWord[], marks = '.,'): RecognisedWord[] => {
  const price = new RegExp(`\\d[${marks}]\\d\\d\\D*$`);
  return words.filter(({ text }) => price.test(text));
};

/** Prices are few characters, so they count first: a lost column never wins. */
export const readsBetter = (
  words: RecognisedWord[],
  than: RecognisedWord[],
): boolean =>
  (pricesIn(words).length - pricesIn(than).length ||
    sureCharacters(words) - sureCharacters(than)) > 0;

const usualMark = (words: RecognisedWord[]): string =>
  pricesIn(words, '.').length < pricesIn(words, ',').length ? ',' : '.';

/** Figures that are nearly in the form of the page's prices, such as 25:52, 14.949 or 3525. */
export const oddFigures = <Word extends RecognisedWord>(
  words: Word[],
): Word[] => {
  const usual = pricesIn(words, usualMark(words));
  if (usual.length === 0) return [];
  return words.filter(
    (word) =>
      /^\D?\d[\d.,:]{1,5}\d\D?$/.test(word.text) && !usual.includes(word),
  );
};

// Tesseract rates a clean figure at 96, and a misread one hardly lower.
const sureOfPrice = 95;

/** Prices in the right form that may still have a wrong digit, the least sure first. */
export const doubtfulPrices = <Word extends RecognisedWord>(
  words: Word[],
): Word[] =>
  words
    .filter((word) => pricesIn([word]).length > 0)
    .filter(({ confidence }) => confidence < sureOfPrice)
    .sort((a, b) => a.confidence - b.confidence);

/** A second reading can be wrong too, so only a sure one replaces what already looks right. */
export const overrules = (
  again: RecognisedWord,
  first: RecognisedWord,
  page: RecognisedWord[],
): boolean => {
  const mark = usualMark(page);
  const looksRight = (word: RecognisedWord): boolean =>
    pricesIn([word], mark).length > 0;
  if (!looksRight(again)) return false;
  return looksRight(first)
    ? again.confidence >= sureOfPrice
    : sureCharacters([again]) > 0;
};
