import { fitName } from './fitName';

export interface WantedName {
  stem: string;
  /** With its dot, or empty. */
  ending: string;
}

export interface GivenName {
  name: string;
  /** It needed a number to tell it from another. */
  renamed: boolean;
}

/** Equal for two names that some disk would take for the same file. */
export const diskKey = (name: string): string =>
  name
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFD')
    .toLowerCase()
    .toUpperCase()
    .normalize('NFD');

export const uniqueNames = (
  wanted: WantedName[],
  taken: string[],
): GivenName[] => {
  const used = new Set(taken.map(diskKey));
  const claim = (name: string): boolean => {
    const key = diskKey(name);
    if (used.has(key)) return false;
    used.add(key);
    return true;
  };

  // Every plain name is claimed before any numbered one is handed out.
  const claims = wanted.map(({ stem, ending }) => {
    const name = fitName(stem, ending);
    return { stem, ending, name, granted: claim(name) };
  });

  const lastNumbers = new Map<string, number>();
  return claims.map(({ stem, ending, name, granted }) => {
    if (granted) return { name, renamed: false };
    let number = lastNumbers.get(name) ?? 1;
    let numbered: string;
    do numbered = fitName(stem, `_${++number}${ending}`);
    while (!claim(numbered));
    lastNumbers.set(name, number);
    return { name: numbered, renamed: true };
  });
};
