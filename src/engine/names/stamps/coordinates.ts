import { anyOf, rule, words } from './parts';

const degrees = '(?:1[0-7]\\d|0?\\d?\\d)';
const sixty = '[0-5]?\\d';
const between = '[\\s_,;x~-]{0,3}';
const sign = '(?:(?<![a-z\\d])[+-])?';

const decimal = (mark: string, least: number): string =>
  `${degrees}${mark}\\d{${least},}`;
const inParts = (degreeMark: string): string =>
  `${degrees}${degreeMark}\\s?${sixty}(?:[.,]\\d+)?(?:(?:['’′m_\\s-]\\s?)${sixty}(?:[.,_]\\d+)?)?(?:['’′"”″_]{1,2}|[ms](?=[\\s_]?[nsew]))?`;

const signed = anyOf(inParts('[°º˚]'), `${decimal('[.,]', 1)}[°º˚]`);
// Alone, these could be anything; beside N and E they are an angle.
const angle = anyOf(
  signed,
  inParts('(?:\\s?deg|[d_\\s-])'),
  decimal('[.,_p]', 1),
  `${degrees}[0-5]\\d(?:[0-5]\\d)?(?:\\.\\d+)?`,
  `${degrees}[°º˚]`,
);
// West is O in Romance languages, and east is O in German.
const [northOrSouth, eastOrWest] = ['[ns]', '[ewo]'];
const sideFirst = (side: string): string => `${side}[\\s_]?${angle}`;
const sideLast = (side: string): string => `${angle}[\\s_]?${side}`;

const label = `(?<![a-z])${words('lat(?:itude?)? lon(?:g(?:itude?)?)? lng 北纬 南纬 东经 西经 北緯 東経')}[\\s_:=]{0,2}-?`;
const plain = (mark: string, least: number): string =>
  `${sign}${decimal(mark, least)}${between}[+-]?(?<!\\d)${decimal(mark, least)}`;
const plusCode = '[2-9CFGHJMPQRVWX]';

const position = anyOf(
  `(?:${label}${anyOf(signed, decimal('[.,_]', 2))}(?:\\s?[nsew](?![a-z]))?${between}){1,2}(?<![\\s_,;x~-])`,
  `(?<![a-z])${sideFirst(northOrSouth)}${between}${sideFirst(eastOrWest)}`,
  `${sideLast(northOrSouth)}${between}${sideLast(eastOrWest)}(?![a-z])`,
  `${sign}${signed}${between}[+-]?${signed}`,
  `(?<!\\d\\.)${anyOf(plain('\\.', 3), plain(',', 4), plain('_', 5))}(?:,\\d+(?:\\.\\d+)?z|\\+\\d+(?:\\.\\d+)?)?`,
  // Half of a position, as precise as only a position is.
  `${anyOf(inParts('[°º˚]'), `${decimal('\\.', 4)}[°º˚]?`)}\\s?[nsew](?![a-z])`,
  // Plus codes, and the grids of UTM and MGRS.
  `(?<![a-z])${plusCode}{4}(?:${plusCode}{2}){0,2}\\+${plusCode}{2,3}(?![a-z])`,
  '[0-6]?\\d[c-x][\\s_]\\d{6}(?:m?e)?[\\s_]\\d{7}(?:m?n)?',
  '[0-6]?\\d[c-x][\\s_][a-z]{2}[\\s_]\\d{4,5}[\\s_]\\d{4,5}',
);

/** A place on Earth, in the notations that maps and GPS cameras write. */
export const coordinateRule = rule(
  /\d[.,]\d|[°º˚+]|\D\d{1,3}_\d{5}|^\d{1,3}_|\d[c-x][\s_](\d{6}|..[\s_]\d)|(lat|lon|lng|[纬经緯経])\D*\d+_|[ns][\s_]?\d.*[ewo][\s_]?\d|\d\D{0,3}[ns].*\d\D{0,3}[ewo]/i,
  position,
);
