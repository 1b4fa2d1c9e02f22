import { reservedCharacters, safeText } from './safeText';

export const defaultNamePattern = '{name}_small';

const maxLength = 100;
const placeholder = /\{(name|n)\}/g;

/** One pass, so that a placeholder inside a source's name stays text. */
export const applyPattern = (
  pattern: string,
  name: string,
  position: number,
): string =>
  pattern.replace(placeholder, (found) =>
    found === '{name}' ? name : String(position),
  );

/** A sentence for the settings field, or null for a good pattern. */
export const patternProblem = (pattern: string): string | null => {
  const [reserved] = pattern.match(reservedCharacters) ?? [];
  if (reserved) return `A file name cannot contain “${reserved}”.`;
  if (!safeText(pattern))
    return `Enter a pattern, such as ${defaultNamePattern}.`;
  if (/[{}]/.test(pattern.replace(placeholder, '')))
    return 'Use {name} for the original name and {n} for the position.';
  if (pattern.length > maxLength) return `Use at most ${maxLength} characters.`;
  return null;
};
