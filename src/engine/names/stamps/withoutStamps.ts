import type { PrivacyLevel } from '../../model/privacy';
import { coordinateRule } from './coordinates';
import { cutOut } from './cutOut';
import { ownMoment, type OwnMoment } from './ownMoment';
import { masks, type Rule } from './parts';
import { searchable } from './searchable';
import { dateRules, strayTimeRule, timeRule, zoneRule } from './stampRules';

/** Cuts what the first rule finds, again and again. */
const cutAll = (
  stem: string,
  rules: Rule[],
  spell: (stem: string) => string,
): string => {
  const searched = spell(stem);
  for (const { sign, pattern } of rules) {
    const found = sign.test(searched) && pattern.exec(searched);
    if (found) return cutAll(cutOut(stem, found), rules, spell);
  }
  return stem;
};

const cutMoments = (stem: string, own: OwnMoment | null): string => {
  const spell = (text: string): string =>
    own ? own.maskDate(searchable(text)) : searchable(text);
  const undated = cutAll(stem, dateRules, spell);
  const times = undated === stem ? [timeRule] : [timeRule, strayTimeRule];
  return cutAll(
    undated,
    [...dateRules, ...times, ...(own?.parts ?? [])],
    spell,
  );
};

// The counters of cameras, WhatsApp and Android's picker tell no time.
const counterName = /^(_?[A-Z]{3}[A-Z_0]?E?\d{4}|IMG-WA\d{4}|1000\d{6})$/;

const withoutMoments = (stem: string, takenAt: string | null): string => {
  const rest = cutMoments(stem, null);
  // Most names have no number left for a photo's own patterns to find.
  return takenAt && /\d/.test(searchable(rest)) && !counterName.test(rest)
    ? cutMoments(stem, ownMoment(takenAt))
    : rest;
};

const enoughToTell = new RegExp(`\\d\\D*\\d\\D*\\d|[月월${masks.month}]`);

/** Takes out coordinates, and at full privacy dates and times of day. */
export const withoutStamps = (
  stem: string,
  privacy: PrivacyLevel,
  takenAt: string | null,
): string => {
  if (privacy === 'off' || counterName.test(stem)) return stem;
  if (!enoughToTell.test(searchable(stem))) return stem;
  // A downloaded file's name can still be spelled as in its address.
  const plain = stem.replace(/%(20|2[BC]|3A)/gi, decodeURIComponent);
  const unplaced = cutAll(plain, [coordinateRule], searchable);
  const rest =
    privacy === 'full'
      ? withoutMoments(unplaced, takenAt)
      : cutAll(unplaced, [zoneRule], searchable);
  if (rest === plain) return stem;
  // A copy's number is no name by itself.
  const isNumber = privacy === 'full' && /^[(\d][\d\s()_.-]*$/.test(rest);
  return isNumber ? `photo${rest.startsWith('(') ? '' : '_'}${rest}` : rest;
};
