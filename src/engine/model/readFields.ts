import { limits } from '../limits';
import { readTypedNumber, splitTypedSize } from '../typedNumber';
import type { NumberRule } from '../typedNumber';
import { kilobyte } from '../units';
import { outputOf } from './outputs';
import { exactSize, numberRules } from './settings';
import type { ChosenSettings } from './settings';
import { choicesSchema, limitFieldsOf } from './settingsFields';
import type { SettingsFields, TypedField } from './settingsFields';

export type Problems = Map<TypedField, string>;

const kibibyte = 1024;

const findImpossible = (settings: ChosenSettings, problems: Problems): void => {
  const { targetKB, minKB, dpi } = settings;
  const highest = Math.floor(((targetKB ?? Infinity) * kilobyte) / kibibyte);
  if (minKB && minKB > highest) {
    problems.set(
      limitFieldsOf(settings).least,
      `Choose ${highest} KB or less, or raise the limit.`,
    );
  }
  const size = exactSize(settings);
  for (const side of ['width', 'height'] as const) {
    if (size && size[side] > limits.side) {
      problems.set(side, `That is over ${limits.side} px at ${dpi} dpi.`);
    }
  }
};

/** Reads only the fields that are on screen, so a hidden one blocks nothing. */
export const readFields = (
  fields: SettingsFields,
): { settings: ChosenSettings; problems: Problems } => {
  const problems: Problems = new Map();
  const width = splitTypedSize(fields.width)?.width ?? fields.width;
  const typed = { ...fields, width };
  const read = (
    name: TypedField,
    rule: NumberRule,
    needed: boolean,
  ): number | null => {
    const value = needed ? readTypedNumber(typed[name], rule) : null;
    if (typeof value !== 'string') return value;
    problems.set(name, value);
    return null;
  };
  const filled = (name: TypedField): boolean => fields[name].trim() !== '';

  const { resize, format, privacy } = fields;
  const limited = fields.mode === 'target';
  const exact = resize === 'exact';
  const inMm = exact && fields.unit === 'mm';
  const forPdf = outputOf(fields).paged;
  const { most, least } = limitFieldsOf(fields);
  const limit =
    most === 'targetKB' ? numberRules.targetKB : numberRules.wholeKB;
  const side = inMm ? numberRules.sideMm : numberRules.side;
  const settings: ChosenSettings = {
    ...choicesSchema.parse(fields),
    targetScope: limited ? fields.targetScope : 'each',
    targetKB: read(most, limit, limited),
    minKB: read(least, numberRules.minKB, limited && filled(least)),
    convertPng: format === 'keep' && !forPdf ? fields.convertPng : null,
    longestPx: read('longestPx', numberRules.longestPx, resize === 'longest'),
    width: read('width', side, exact),
    height: read('height', side, exact),
    unit: inMm ? 'mm' : 'px',
    dpi: read('dpi', numberRules.dpi, inMm || (exact && filled('dpi'))),
    subject: exact ? fields.subject : 'any',
    privacy: forPdf && privacy === 'keepDate' ? 'full' : privacy,
    keepPixels: fields.keepPixels && !forPdf,
    marginMm: read('marginMm', numberRules.marginMm, forPdf) ?? 0,
    perPage: forPdf && fields.pageSize !== 'fit' ? fields.perPage : 1,
  };
  findImpossible(settings, problems);
  return { settings, problems };
};
