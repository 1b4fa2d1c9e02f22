import { latinDigits } from '../../latinDigits';
import { monthNames } from './monthNames';
import { masks } from './parts';

const fullWidthOffset = 0xfee0;

/** One spelling for the patterns to read, with as many characters as the name. */
export const searchable = (stem: string): string =>
  latinDigits(stem)
    .replace(/[\uff01-\uff5e]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - fullWidthOffset),
    )
    // What systems write for a colon, which no name may hold.
    .replace(/[·•∙・∶꞉˸։׃\uf022\uf03a]/g, ':')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/٫/g, '.')
    .replace(/[،、]/g, ',')
    .replace(/[\p{L}\p{M}]+/gu, (word) =>
      monthNames.has(word.toLowerCase())
        ? masks.month.repeat(word.length)
        : word,
    )
    .replace(/(?<=\d[AP]M)[A-Z]/g, masks.newWord);
