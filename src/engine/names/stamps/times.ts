import { anyOf, gap, words } from './parts';

export const hour = '(?:[01]\\d|2[0-3])';
export const sixty = '[0-5]\\d';
const looseHour = anyOf(hour, '\\d');
const looseSixty = '[0-5]?\\d';

const at =
  words(`at um à\\(s\\) às? a\\sla\\(s\\) a\\sl[ae]s? alle(?:\\sore)? om
  klo? o v u la в о lúc pukul saat στις เวลา في ב t time`);
export const halfDayBefore = `${words(
  '午前 午後 上午 下午 中午 凌晨 清晨 晚上 오전 오후 öö ös',
)}\\s?`;
const wordEnd = '(?![a-z\\u00c0-\\u06ff])';
const amOrPm = `[\\s_-]?[ap]\\.?\\s?m\\.?${wordEnd}`;
export const halfDayAfter = anyOf(
  amOrPm,
  `[\\s_-]?${words('[πμ]\\.?μ\\.? ص م öö ös sa ch pg ptg kor uhr hrs? hs?')}${wordEnd}`,
);
export const fraction = '(?:[._,-]?\\d{3}(?:\\d{3})?|\\.\\d\\d?)?';
export const offset = anyOf(
  `\\+${hour}[_:]?${sixty}`,
  '-(?:0\\d|1[0-2])[_:]?[03]0',
  `[\\s_]?(?:utc|gmt)[+-]\\d\\d?(?:[_:]?${sixty})?`,
);
const zone = anyOf(
  offset,
  `${words('z [\\s_]?utc [\\s_]?gmt \\s[ecmp][sd]t \\s[cew]es?t \\s[bijk]st')}${wordEnd}`,
);

const timeMark = "[\\s_.:;'~-]";
export const markedTime = (mark: string, hours = looseHour): string =>
  `${hours}${mark}${sixty}${mark}${sixty}${fraction}`;
const hourUnit = `${looseHour}\\s?[h時时点點시][\\s_]?`;
export const unitTime = `${hourUnit}${looseSixty}(?:\\s?(?:min|[m分분_.])[\\s_]?${looseSixty}[s秒초]?${fraction}|min|[m分분])?`;
export const shortTime = looseHour + timeMark + sixty;

/** The half of the day shows that the digits before it are a time. */
export const twelveHourTime = `(?:0?\\d|1[0-2])(?:${timeMark}?${looseSixty}){0,2}${fraction}${amOrPm}`;

const sureTime = anyOf(
  twelveHourTime,
  markedTime(timeMark),
  `${hour}${sixty}${sixty}(?:\\d{1,6}|${fraction})`,
  unitTime,
  ...['_', '\\.', ':', '-', '\\s', '~'].map(
    (mark) => looseHour + mark + looseSixty + mark + looseSixty + fraction,
  ),
  shortTime,
);

const after = (time: string): string =>
  `${gap}(?:${at}${gap})?(?:${halfDayBefore})?${time}(?!\\d)${halfDayAfter}?${zone}?`;

export const thenSureTime = after(sureTime);

/** After a sure date, a bare number of four or five digits is a time too. */
export const thenAnyTime = after(
  anyOf(
    sureTime,
    hour + sixty,
    `[1-9]${sixty}${sixty}`,
    `${looseHour}(?:\\s?uhr|h${wordEnd}|[時时点點시])`,
  ),
);

export const timeBefore = `${anyOf(twelveHourTime, markedTime('[.:]'), `${looseHour}:${sixty}`)}${gap}`;
