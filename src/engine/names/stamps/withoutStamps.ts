import type { PrivacyLevel } from '../../privacyLevels';
import { coordinateRule } from './coordinates';
import { cutOut } from './cutOut';
import { tellsNoOtherTime } from './keptTime';
import { counts, countsTo } from './ownCount';
import { ownMoment, type OwnMoment } from './ownMoment';
import { masks, type Rule } from './parts';
import { searchable } from './searchable';
import { dateRules, strayTimeRule, timeRule, zoneRule } from './stampRules';

/** Cuts what the first rule finds, again and again, and adds each to `cut`. */
const cutAll = (
  stem: string,
  rules: Rule[],
  spell: (stem: string) => string,
  cut: string[] = [],
): string => {
  const searched = spell(stem);
  for (const { sign, pattern } of rules) {
    const found = sign.test(searched) && pattern.exec(searched);
    if (!found) continue;
    cut.push(found[0]);
    return cutAll(cutOut(stem, found), rules, spell, cut);
  }
  return stem;
};

const cutMoments = (
  stem: string,
  own: OwnMoment | null,
  cut?: string[],
): string => {
  const spell = (text: string): string =>
    own ? own.maskDate(searchable(text)) : searchable(text);
  const undated = cutAll(stem, dateRules, spell, cut);
  const times = undated === stem ? [timeRule] : [timeRule, strayTimeRule];
  return cutAll(
    undated,
    [...dateRules, ...times, ...(own?.parts ?? [])],
    spell,
    cut,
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

/** Beside the kept time, another one (a Pixel's is in UTC) gives the zone away. */
const tellsAnotherTime = (stem: string, takenAt: string | null): boolean => {
  const stamps: string[] = [];
  cutMoments(stem, null, stamps);
  return (
    !stamps.every((stamp) => tellsNoOtherTime(stamp, takenAt)) ||
    (stem.match(counts) ?? []).some(
      (count) => takenAt && countsTo(takenAt, count),
    )
  );
};

const enoughToTell = new RegExp(`\\d\\D*\\d\\D*\\d|[月월${masks.month}]`);

/** Takes out coordinates, dates and times of day. Keep the date leaves those that add nothing to it. */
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
  const losesMoments =
    privacy === 'full' || tellsAnotherTime(unplaced, takenAt);
  const rest = losesMoments
    ? withoutMoments(unplaced, takenAt)
    : cutAll(unplaced, [zoneRule], searchable);
  if (rest === plain) return stem;
  // A copy's number is no name by itself.
  const isNumber = losesMoments && /^[(\d][\d\s()_.-]*$/.test(rest);
  return isNumber ? `photo${rest.startsWith('(') ? '' : '_'}${rest}` : rest;
};
