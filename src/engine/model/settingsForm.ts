import { z } from 'zod';
import { readTypedNumber } from '../typedNumber';
import type { NumberRule } from '../typedNumber';
import type { Prefs } from './prefs';
import type { DraftAction } from './record';
import { jobSettingsSchema, numberRules } from './settings';
import type { ChosenSettings } from './settings';

const typedFields = {
  targetKB: z.string(),
  longestPx: z.string(),
  width: z.string(),
  height: z.string(),
  marginMm: z.string(),
};

const fieldsSchema = jobSettingsSchema
  .omit({ id: true })
  .required()
  .extend(typedFields);

/** The settings as the screen holds them, numbers still as they were typed. */
export type SettingsFields = z.infer<typeof fieldsSchema>;

export const limitsWholeZip = (
  fields: Pick<SettingsFields, 'mode' | 'output' | 'targetScope'>,
): boolean =>
  fields.mode === 'target' &&
  fields.output === 'zip' &&
  fields.targetScope === 'whole';

/** Reads only the fields that are on screen, so a hidden one blocks nothing. */
export const settingsFormSchema = fieldsSchema.transform(
  (fields, context): ChosenSettings => {
    const read = (
      name: keyof typeof typedFields,
      rule: NumberRule,
      shown: boolean,
    ): number | null => {
      const value = shown ? readTypedNumber(fields[name], rule) : null;
      if (typeof value !== 'string') return value;
      context.addIssue({ code: 'custom', path: [name], message: value });
      return null;
    };
    const { mode, resize, output } = fields;
    const { wholeKB, targetKB, longestPx, side, marginMm } = numberRules;
    const wholeZip = limitsWholeZip(fields);
    return {
      ...fields,
      targetScope: wholeZip ? 'whole' : 'each',
      targetKB: read(
        'targetKB',
        wholeZip ? wholeKB : targetKB,
        mode === 'target',
      ),
      longestPx: read('longestPx', longestPx, resize === 'longest'),
      width: read('width', side, resize === 'exact'),
      height: read('height', side, resize === 'exact'),
      marginMm: read('marginMm', marginMm, output === 'pdf') ?? 0,
    };
  },
);

/** Auto needs a target, and is the default wherever there is one. */
export const resizeForMode = (
  mode: SettingsFields['mode'],
  resize: SettingsFields['resize'],
): SettingsFields['resize'] => {
  if (resize !== 'auto' && resize !== 'none') return resize;
  return mode === 'target' ? 'auto' : 'none';
};

export const defaultFields = (
  action: DraftAction,
  prefs: Prefs,
): SettingsFields => {
  const mode = action === 'compress' ? prefs.lastMode : 'quality';
  const forPdf = action === 'pdf';
  return {
    mode,
    quality: prefs.defaultQuality,
    targetKB: String(prefs.lastTargetKB),
    targetScope: 'each',
    format: 'keep',
    // 2,500 px is over 200 dpi on A4, and keeps 200 pages within a phone's memory.
    resize: forPdf ? 'longest' : resizeForMode(mode, 'none'),
    longestPx: forPdf ? '2500' : '1920',
    width: '',
    height: '',
    lockRatio: true,
    fit: 'crop',
    minKB: null,
    unit: 'px',
    dpi: null,
    subject: 'any',
    paper: 'original',
    enhance: true,
    privacy: action === 'clean' || prefs.defaultStrip ? 'full' : 'off',
    keepPixels: false,
    output: forPdf ? 'pdf' : 'files',
    pageSize: 'a4',
    marginMm: '10',
  };
};
