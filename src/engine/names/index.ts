import type { PrivacyLevel } from '../model/privacy';
import { fitName } from './fitName';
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
  const wanted = sources.map((source, index) => {
    const { name, extension, position, takenAt = null } = source;
    const stem = stemOf(name ?? '');
    const own = safeText(withoutStamps(stem, privacy, takenAt)) || 'photo';
    return {
      stem:
        safeText(applyPattern(stemOf(pattern), own, position ?? index + 1)) ||
        own,
      ending: `.${extension}`,
    };
  });
  return uniqueNames(wanted, []);
};

/** A safe name from what the user typed, with or without its extension. */
export const safeFileName = (typedStem: string, extension: string): string => {
  const ending = `.${extension}`;
  const typed = visibleText(typedStem).replace(/[\s.]+$/, '');
  const hasEnding = typed.toLowerCase().endsWith(ending);
  const stem = hasEnding ? typed.slice(0, -ending.length) : typed;
  return fitName(safeText(stem) || 'photos', ending);
};

/** Numbers those of these safe names that a folder already holds. */
export const avoidTakenNames = (names: string[], taken: string[]): string[] => {
  const wanted = names.map((name) => {
    const stem = name.replace(/\.[^.]*$/, '');
    return { stem, ending: name.slice(stem.length) };
  });
  return uniqueNames(wanted, taken).map(({ name }) => name);
};
