const otherDigit = /(?!\d)\p{Nd}/gu;
const digit = /\p{Nd}/u;

// Unicode sets each script's digits in a row from 0 to 9; some rows adjoin.
const valueOf = (character: string): string => {
  const code = character.codePointAt(0) ?? 0;
  let first = code;
  while (digit.test(String.fromCodePoint(first - 1))) first--;
  return String((code - first) % 10);
};

/** Writes the decimal digits of any script as 0 to 9, and leaves the rest. */
export const latinDigits = (text: string): string =>
  text.replace(otherDigit, valueOf);
