import { latinDigits } from './latinDigits';

export interface NumberRule {
  min: number;
  max: number;
  unit: 'KB' | 'px' | 'mm' | 'dpi';
  decimals?: boolean;
  /** Counts 1,024 KB to the MB, so that it holds however a portal counts. */
  isMinimum?: boolean;
}

// A KiB is read as a KB, since a target is met under both ways of counting.
const kilobytes = /^(k|ki?b|ki?o|kt|kilobytes?|кб)?$/;
const megabytes = /^(m|mi?b|mi?o|mt|megabytes?|мб)$/;

const multiplierOf = (
  suffix: string,
  { unit, isMinimum }: Pick<NumberRule, 'unit' | 'isMinimum'>,
): number | undefined => {
  const spellings: Record<NumberRule['unit'], [RegExp, number][]> = {
    KB: [
      [kilobytes, 1],
      [megabytes, isMinimum ? 1024 : 1000],
    ],
    px: [[/^(px|pixels?)?$/, 1]],
    mm: [
      [/^(mm)?$/, 1],
      [/^cm$/, 10],
      [/^(in|inch|inches)$/, 25.4],
    ],
    dpi: [[/^(dpi|ppi)?$/, 1]],
  };
  return spellings[unit].find(([spelling]) => spelling.test(suffix))?.[1];
};

/** Without direction marks, and with the digits and separators of any keypad made plain. */
const plainText = (typed: string): string =>
  latinDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/٫/g, '.')
    .replace(/٬/g, ',')
    .replace(/["”]|′′/g, 'in')
    .trim()
    .toLowerCase();

const splitSuffix = (text: string): [digits: string, suffix: string] => {
  const [, digits = '', suffix = ''] = /^(.*?)\s*(\p{L}*)$/u.exec(text) ?? [];
  return [digits, suffix];
};

const grouped = /^[1-9]\d{0,2}([,.'’ ]\d{3})+$/;
const decimal = /^(\d+[.,]?\d*|[.,]\d+)$/;

const withCommas = (value: number): string => value.toLocaleString('en-US');

/** The number that was typed, or a sentence that says what is wrong. */
export const readTypedNumber = (
  typed: string,
  rule: NumberRule,
): number | string => {
  const { min, max, unit, decimals, isMinimum } = rule;
  const range = (): string =>
    unit === 'KB'
      ? `from ${min} KB to ${max / 1000} MB`
      : `from ${withCommas(min)} to ${withCommas(max)} ${unit}`;
  const [digits, suffix] = splitSuffix(plainText(typed));
  const multiplier = multiplierOf(suffix, rule);
  // "1.500" is fifteen hundred, but "1.500 MB" is one and a half.
  const isGrouped = multiplier === 1 && !decimals && grouped.test(digits);
  if (!multiplier || !(isGrouped || decimal.test(digits))) {
    return `Enter a number ${range()}.`;
  }
  const plain = isGrouped
    ? digits.replace(/\D/g, '')
    : digits.replace(',', '.');
  const value = Number((Number(plain) * multiplier).toFixed(6));
  if (value < min || value > max) return `Choose ${range()}.`;
  if (isMinimum && multiplier > 1) return Math.ceil(value);
  return decimals || Number.isInteger(value)
    ? value
    : `Use a whole number of ${unit}.`;
};

/** A limit as people would type it: `200`, or `18 MB`. */
export const limitAsTyped = (sizeKB: number): string =>
  sizeKB >= 1000 && sizeKB % 100 === 0 ? `${sizeKB / 1000} MB` : `${sizeKB}`;

interface TypedSize {
  width: string;
  height: string;
  unit?: 'px' | 'mm';
}

/** Both sides of a size such as `200x230` or `3.5 × 4.5 cm`; null for anything else. */
export const splitTypedSize = (typed: string): TypedSize | null => {
  const [, first, second] =
    /^(\d.*?)\s*(?:[x×х*✕]|by)\s*(\d.*)$/.exec(plainText(typed)) ?? [];
  if (!first || !second) return null;
  const suffix = splitSuffix(second)[1] || splitSuffix(first)[1];
  const withUnit = (side: string): string =>
    splitSuffix(side)[1] ? side : `${side} ${suffix}`.trim();
  const [width, height] = [withUnit(first), withUnit(second)];
  const unit = (['px', 'mm'] as const).find(
    (unit) => suffix && multiplierOf(suffix, { unit }),
  );
  return unit ? { width, height, unit } : { width, height };
};
