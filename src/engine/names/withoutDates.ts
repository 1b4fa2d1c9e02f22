import { stampPatterns, strayTime } from './stampPatterns';

// Arabic, Persian, Devanagari, Bengali, Thai and full-width digits.
const otherDigits =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\uff10-\uff19]/g;

const withAsciiDigits = (text: string): string =>
  text.replace(otherDigits, (digit) => {
    const code = digit.charCodeAt(0);
    const isIndic = code >= 0x900 && code < 0xa00;
    return String((code - (isIndic ? 6 : 0)) % 16);
  });

const leadIn = /(?:\s(?:from|on|at|am|vom|du|del?|van|от))?[\s_,.@-]*$/i;
const leadOut = /^[\s_,.-]*/;

/** Closes the gap that a stamp left, with one of the marks that framed it. */
const rejoin = (before: string, after: string): string => {
  if (/[([]$/.test(before) && /^[)\]]/.test(after))
    return rejoin(before.slice(0, -1), after.slice(1));
  const head = before.replace(leadIn, '');
  const tail = after.replace(leadOut, '');
  if (!head || !tail) return head + tail;
  const [mark = '_'] = /[ _-]/.exec(before.slice(-1) + after.charAt(0)) ?? [];
  return head + mark + tail;
};

const cutStamps = (stem: string, patterns: RegExp[]): string => {
  const searched = withAsciiDigits(stem);
  for (const pattern of patterns) {
    const stamp = pattern.exec(searched);
    if (!stamp) continue;
    const rest = rejoin(
      stem.slice(0, stamp.index),
      stem.slice(stamp.index + stamp[0].length),
    );
    return cutStamps(rest, [...stampPatterns, strayTime]);
  }
  return stem;
};

// Spares a name like IMG_1234 the patterns, which are slow to compile.
const enoughDigits = /\d{6}|\d\D+\d/;

/** Takes dates and times of day out of a name. A year or month alone stays. */
export const withoutDates = (stem: string): string =>
  enoughDigits.test(withAsciiDigits(stem))
    ? cutStamps(stem, stampPatterns)
    : stem;
