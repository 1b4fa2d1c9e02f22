const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;
const words = (list: string): string => anyOf(...list.split(/\s+/));

// Thai, Persian and Arabic devices write the years of their own calendars.
const year = '(?:19|2[05]|1[34])\\d\\d';
const photoYear = '(?:199|20[0-6])\\d';
const month = '(?:0[1-9]|1[0-2])';
const day = '(?:0[1-9]|[12]\\d|3[01])';
const hour = '(?:[01]\\d|2[0-3])';
const sixty = '[0-5]\\d';
const looseMonth = anyOf(month, '[1-9]');
const looseDay = anyOf(day, '[1-9]');
const looseHour = anyOf(hour, '\\d');

// Whole names and their short forms, so that "market" is not March.
const monthName = `${words(`jan(?:uary|uar|uari|vier|v|eiro)? ene(?:ro)? gen(?:naio)?
  feb(?:ruary|ruar|ruari|rero|braio|r)? f[eé]v(?:rier|ereiro|r)?
  m[aä]r(?:ch|zo|ço|z|s)? maart mrt a[pbv]r(?:ile?)? ma[iy]o? mag(?:gio)? mei
  jun(?:e|io?|ho)? juin giu(?:gno)? jul(?:y|io?|ho)? juil(?:let)? lug(?:lio)?
  aug(?:ust|ustus)? ago(?:sto)? ao[uû]t se[pt](?:t?emb(?:er|re|ro)|tiembre|t)?
  o[cktu]t(?:ob(?:er|re)|ubr[eo])? nov(?:i?emb(?:er|re|ro))?
  d[eéi][cz](?:i?emb(?:er|re|ro))?
  (?:янв|фев|мар|апр|ма[йя]|июн|июл|авг|сен|окт|ноя|дек)[а-я]{0,5}`)}\\.?`;

const gap = '[\\s_,.@-]{0,3}';
const dateMark = '(?:\\.\\s|[\\s_./:–-])';
const dayOfMonth = `${looseDay}(?:st|nd|rd|th|er)?`;
const of = `${gap}(?:de\\s|of\\s)?`;
const yearFirst = (mark: string): string =>
  `${year}${mark}${looseMonth}${mark}${looseDay}`;
const dayAndMonth = (mark: string, days: string, months: string): string =>
  anyOf(days + mark + months, months + mark + days) + mark;

const spelledDate = anyOf(
  yearFirst(dateMark),
  `${year}\\s?[年년]\\s?${looseMonth}\\s?[月월]\\s?${looseDay}\\s?[日일]?`,
  dayAndMonth(dateMark, looseDay, looseMonth) + year,
  `${dayOfMonth}${of}${monthName}${of}${year}(?:\\sг\\.)?`,
  `${dayOfMonth}-?${monthName}-?\\d\\d`,
  `(?<![a-z])${monthName}${gap}${dayOfMonth}[\\s_,.-]{1,2}${year}`,
  `${year}${gap}${monthName}${gap}${looseDay}`,
  dayAndMonth('[./-]', day, month) + '\\d\\d',
);
const packedDate = anyOf(
  photoYear + month + day,
  dayAndMonth('', day, month) + '20[0-3]\\d',
);

// These pass for ordinary numbers unless a time follows.
const doubtfulDate = anyOf(
  dayAndMonth('[_./-]', looseDay, looseMonth) + '\\d\\d',
  `\\d\\d[_./-]${month}[_./-]${day}`,
  dayAndMonth('', day, month) + '\\d\\d',
  `${photoYear}[_-]${month}${day}`,
  `(?<![a-z])${monthName}${gap}${dayOfMonth}`,
  `\\d\\d${month}${day}`,
);

const at =
  words(`at um à\\(s\\) às? a\\sla\\(s\\) a\\sl[ae]s? alle(?:\\sore)? om
  klo? o v u la в о lúc pukul saat στις เวลา في ב t`);
const halfDayBefore = words(
  '午前 午後 上午 下午 中午 凌晨 清晨 晚上 오전 오후 öö ös',
);
const halfDayAfter = `[\\s_-]?${words(
  '[ap]\\.?\\s?m\\.? [πμ]\\.?μ\\.? ص م öö ös sa ch pg ptg kor uhr h',
)}(?![a-z\\u00c0-\\u06ff])`;
const fraction = '(?:[._-]?\\d{3}(?:\\d{3})?|\\.\\d\\d?)?';
const zone = `(?:z(?![a-z])|\\+${hour}[_:]?${sixty}|\\s?utc)?`;
const markedTime = (mark: string, hours: string): string =>
  `${hours}${mark}${sixty}${mark}${sixty}${fraction}`;
const timeMark = '[\\s_.:∶꞉-]';
const packedTime = `${hour}${sixty}${sixty}(?:\\d{1,6}|${fraction})`;
const unitTime = `${looseHour}\\s?[h時时点시]\\s?${sixty}(?:\\s?[m分분_.]\\s?${sixty}[s秒초]?${fraction}|[m分분])?`;
const fullTime = anyOf(markedTime(timeMark, looseHour), packedTime, unitTime);
const shortTime = looseHour + timeMark + sixty;
const after = (time: string): string =>
  `${gap}(?:${at}${gap})?(?:${halfDayBefore}\\s?)?${time}(?!\\d)${zone}(?:${halfDayAfter})?`;
const anyTime = after(anyOf(fullTime, shortTime, hour + sixty));

const notAReference = `(?<!(?:#|(?:^|[^a-z])${words(
  'inv invoice order ref no nr isbn ean rechnung facture factura fattura',
)})[\\s_.-]{0,2})`;
// Since 2008, which leaves the numbers that Android's picker gives for names.
const epoch = '1[2-9]\\d{8}(?:\\d{3}){0,3}(?:\\.\\d{3,6})?';
const packedMoment = anyOf(
  `[12]\\d${month}${day}${hour}${sixty}${sixty}`,
  `^${month}${day}[12]\\d${hour}${sixty}`,
);

const whole = (...patterns: string[]): RegExp =>
  new RegExp(`(?<!\\d)${anyOf(...patterns)}(?!\\d)`, 'i');

/** The surest first: each is tried only where those before it find nothing. */
export const stampPatterns = [
  whole(anyOf(spelledDate, packedDate) + anyTime),
  whole(doubtfulDate + `(?!\\d)` + after(anyOf(fullTime, shortTime))),
  whole(spelledDate, notAReference + anyOf(packedDate, epoch, packedMoment)),
  whole(
    markedTime('[_.:-]', hour) + `(?:${halfDayAfter})?`,
    `${shortTime}(?:${timeMark}${sixty})?\\s?[ap]m(?![a-z])`,
    `${looseHour}:${sixty}(?::${sixty})?`,
    `${hour}h${sixty}m${sixty}s${fraction}`,
  ),
];

/** A time that an unknown word parted from its date. */
export const strayTime = whole(
  anyOf(markedTime('[_.:-]', looseHour), hour + sixty + sixty) +
    `(?:${halfDayAfter})?`,
);
