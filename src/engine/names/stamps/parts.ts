export const anyOf = (...patterns: string[]): string =>
  `(?:${patterns.join('|')})`;

export const words = (list: string): string => anyOf(...list.split(/\s+/));

export interface Rule {
  /** Browsers take 10 ms to compile a pattern, so this is looked for first. */
  sign: RegExp;
  pattern: RegExp;
}

/** Matches only whole numbers, in any letter case. */
export const rule = (sign: RegExp, ...patterns: string[]): Rule => ({
  sign,
  pattern: new RegExp(`(?<!\\d)${anyOf(...patterns)}(?!\\d)`, 'i'),
});

export const gap = '[\\s_,.@+~-]{0,3}';

// What `searchable` writes in place of each character that it has recognised.
export const masks = { month: '\x01', ownDate: '\x02', newWord: '\x03' };
