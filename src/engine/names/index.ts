import type { PrivacyLevel } from '../privacyLevels';
import { fitName } from './fitName';
import { keptInOrder } from './inOrder';
import { applyPattern } from './pattern';
import { safeText, visibleText } from './safeText';
import { withoutStamps } from './stamps/withoutStamps';
import { uniqueNames, type GivenName } from './uniqueNames';

export { defaultNamePattern, patternProblem } from './pattern';

// Only these count, since the last part of "scan 1.2" is no extension.
const imageExtensions =
  /(\.(jpe?g|jpe|jfif|a?png|webp|hei[cf]|hif|avif|gif|bmp|tiff?|dng)\s*)+$/i;

const stemOf = (name: string): string =>
  visibleText(name).replace(imageExtensions, '');

export interface NameSource {
  name: string | null;
  extension: string;
  position?: number;
  /** The file's own capture time, as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt?: string | null;
}

/** A safe name for each source, in order, distinct on any disk. */
export const nameOutputs = (
  sources: NameSource[],
  { pattern, privacy }: { pattern: string; privacy: PrivacyLevel },
): GivenName[] => {
  const stems = sources.map(({ name, position, takenAt = null }, index) => {
    const stem = stemOf(name ?? '');
    return {
      original: safeText(stem) || 'photo',
      own: safeText(withoutStamps(stem, privacy, takenAt)) || 'photo',
      position: position ?? index + 1,
    };
  });
  // A pattern with the position tells its names apart by itself.
  const wanted = (pattern.includes('{n}') ? stems : keptInOrder(stems)).map(
    ({ own, position }, index) => ({
      stem: safeText(applyPattern(stemOf(pattern), own, position)) || own,
      ending: `.${sources[index]?.extension}`,
    }),
  );
  return uniqueNames(wanted, []);
};

/** A safe name from what the user typed, with or without its extension. Null if nothing is left. */
export const safeFileName = (
  typedStem: string,
  extension: string,
): string | null => {
  const ending = `.${extension}`;
  const typed = visibleText(typedStem).replace(/[\s.]+$/, '');
  const hasEnding = typed.toLowerCase().endsWith(ending);
  const stem = safeText(hasEnding ? typed.slice(0, -ending.length) : typed);
  return stem ? fitName(stem, ending) : null;
};

/** Numbers those of these safe names that a folder already holds. */
export const avoidTakenNames = (names: string[], taken: string[]): string[] => {
  const wanted = names.map((name) => {
    const stem = name.replace(/\.[^.]*$/, '');
    return { stem, ending: name.slice(stem.length) };
  });
  return uniqueNames(wanted, taken).map(({ name }) => name);
};
