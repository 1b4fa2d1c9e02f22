export interface NumberRule {
  min: number;
  max: number;
  unit: 'KB' | 'px' | 'mm' | 'dpi';
  decimals?: boolean;
  /** A minimum counts 1,024 KB to the MB, so that it holds however a portal counts. */
  isMinimum?: boolean;
}

const multipliers: Record<NumberRule['unit'], Record<string, number>> = {
  KB: { '': 1, k: 1, kb: 1, m: 1000, mb: 1000 },
  px: { '': 1, px: 1 },
  mm: { '': 1, mm: 1 },
  dpi: { '': 1, dpi: 1 },
};

// Arabic, Persian and Devanagari keypads type their own digits.
const zeroCodes = [0x660, 0x6f0, 0x966];
const latinDigits = (text: string): string =>
  text.normalize('NFKC').replace(/[^ -~]/g, (letter) => {
    const code = letter.charCodeAt(0);
    const zero = zeroCodes.find((start) => code >= start && code <= start + 9);
    return zero ? String(code - zero) : letter;
  });

const grouped = /^[1-9]\d{0,2}([,.'’ ]\d{3})+$/;
const decimal = /^(\d+[.,]?\d*|[.,]\d+)$/;

const withCommas = (value: number): string => value.toLocaleString('en-US');

/** The whole number that was typed, or a sentence that says what is wrong. */
export const readTypedNumber = (
  typed: string,
  { min, max, unit }: NumberRule,
): number | string => {
  const range = (): string =>
    `from ${withCommas(min)} to ${withCommas(max)} ${unit}`;
  const [, digits = '', suffix = ''] =
    /^(.*?)\s*([a-z]*)$/.exec(latinDigits(typed).trim().toLowerCase()) ?? [];
  const multiplier = multipliers[unit][suffix];
  // "1.500" is fifteen hundred, but "1.500 MB" is one and a half.
  const isGrouped = multiplier === 1 && grouped.test(digits);
  if (typeof multiplier !== 'number' || !(isGrouped || decimal.test(digits))) {
    return `Enter a number ${range()}.`;
  }
  const plain = isGrouped
    ? digits.replace(/\D/g, '')
    : digits.replace(',', '.');
  const value = Number((Number(plain) * multiplier).toFixed(6));
  if (value < min || value > max) return `Choose ${range()}.`;
  return Number.isInteger(value) ? value : `Use a whole number of ${unit}.`;
};
