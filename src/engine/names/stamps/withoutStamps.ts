import type { PrivacyLevel } from '../../model/privacy';
import { coordinatesPattern } from './coordinates';
import { cutOut } from './cutOut';
import { ownMoment, type OwnMoment } from './ownMoment';
import { masks } from './parts';
import { searchable } from './searchable';
import {
  datePatterns,
  strayTime,
  timePattern,
  zonePattern,
} from './stampPatterns';

/** Cuts the first pattern that is found, again and again. */
const cutAll = (
  stem: string,
  patterns: RegExp[],
  spell: (stem: string) => string,
): string => {
  const searched = spell(stem);
  for (const pattern of patterns) {
    const found = pattern.exec(searched);
    if (found) return cutAll(cutOut(stem, found), patterns, spell);
  }
  return stem;
};

const hasNumber = /[\p{Nd}年]/u;

const cutMoments = (stem: string, own: OwnMoment | null): string => {
  const spell = (text: string): string =>
    own ? own.maskDate(searchable(text)) : searchable(text);
  const undated = cutAll(stem, datePatterns, spell);
  const times = undated === stem ? [timePattern] : [timePattern, strayTime];
  const parts = own ? [own.part] : [];
  return cutAll(undated, [...datePatterns, ...times, ...parts], spell);
};

const withoutMoments = (stem: string, takenAt: string | null): string => {
  const rest = cutMoments(stem, null);
  // A photo's own patterns are slow to compile, and most names need none.
  return takenAt && hasNumber.test(rest)
    ? cutMoments(stem, ownMoment(takenAt))
    : rest;
};

// A camera's counter, such as IMG_1234, is no time even where it reads as one.
const counterName = /^_?[A-Z]{3}[A-Z_0]?E?\d{4}$/;
const enoughToTell = new RegExp(`(?:\\d\\D*){3}|[月월${masks.month}]`);

/** Spares most names the patterns, which browsers are slow to compile. */
const mayHoldStamp = (stem: string): boolean =>
  !counterName.test(stem) && enoughToTell.test(searchable(stem));

/** Takes out coordinates, and at full privacy dates and times of day. */
export const withoutStamps = (
  stem: string,
  privacy: PrivacyLevel,
  takenAt: string | null,
): string => {
  if (privacy === 'off' || !mayHoldStamp(stem)) return stem;
  // A downloaded file's name can still be spelled as in its address.
  const plain = stem.replace(/%(20|2[BC]|3A)/gi, decodeURIComponent);
  const unplaced = cutAll(plain, [coordinatesPattern], searchable);
  const rest =
    privacy === 'full'
      ? withoutMoments(unplaced, takenAt)
      : cutAll(unplaced, [zonePattern], searchable);
  if (rest === plain) return stem;
  // A copy's number is no name by itself.
  const isNumber = privacy === 'full' && /^[(\d][\d\s()_.-]*$/.test(rest);
  return isNumber ? `photo${rest.startsWith('(') ? '' : '_'}${rest}` : rest;
};
