import { limitAsTyped } from '../typedNumber';
import { defaultFields, fixedFields } from './defaultFields';
import type { DraftChoices } from './defaultFields';
import { outputOf } from './outputs';
import { everydayKB } from './prefs';
import type { Prefs } from './prefs';
import { readFields } from './readFields';
import type { DraftAction } from './record';
import type { ChosenSettings } from './settings';
import { limitFieldsOf, validFields } from './settingsFields';
import type { ChangedFields, SettingsFields } from './settingsFields';

/** Today's defaults, under what the user changed. */
export const fieldsFor = (
  draft: DraftChoices,
  prefs: Prefs,
): SettingsFields => {
  const chosen = {
    ...validFields(draft.changedFields),
    ...fixedFields[draft.action],
  };
  const defaults = defaultFields(draft, prefs, chosen);
  const fields = { ...defaults, ...chosen };
  if (fields.resize === 'auto' && fields.mode === 'quality') {
    fields.resize = defaults.resize;
  }
  if (fields.privacy === 'off' && draft.action === 'clean') {
    fields.privacy = defaults.privacy;
  }
  return fields;
};

/** A value that is set back to its default follows the default again. */
export const withChange = (
  draft: DraftChoices,
  prefs: Prefs,
  change: ChangedFields,
): ChangedFields => {
  const changed = { ...validFields(draft.changedFields), ...change };
  const defaults: Record<string, unknown> = defaultFields(draft, prefs, {
    ...changed,
    ...fixedFields[draft.action],
  });
  return Object.fromEntries(
    Object.entries(changed).filter(
      ([name, value]) => !(name in change && value === defaults[name]),
    ),
  );
};

/** A limit that was typed before choosing PDF is meant for the PDF. */
export const withOutput = (
  { changedFields }: DraftChoices,
  output: SettingsFields['output'],
): ChangedFields => {
  const { targetKB, minKB, pdfKB, pdfMinKB } = validFields(changedFields);
  if (!outputOf({ output }).paged || pdfKB || pdfMinKB) return { output };
  return validFields({ output, pdfKB: targetKB, pdfMinKB: minKB });
};

/** A typed value that is invalid falls back to its default. */
export const settingsFor = (
  draft: DraftChoices,
  prefs: Prefs,
): ChosenSettings => {
  const { settings, problems } = readFields(fieldsFor(draft, prefs));
  const invalid: string[] = [...problems.keys()];
  // An exact size has no default.
  if (problems.has('width') || problems.has('height')) invalid.push('resize');
  const kept = Object.entries(draft.changedFields).filter(
    ([name]) => !invalid.includes(name),
  );
  return kept.length === Object.keys(draft.changedFields).length
    ? settings
    : settingsFor({ ...draft, changedFields: Object.fromEntries(kept) }, prefs);
};

/** Settings as they would be typed. Under `scope`, the limit is in that scope's fields. */
export const asFields = (
  settings: Partial<ChosenSettings>,
  scope: Parameters<typeof limitFieldsOf>[0],
): ChangedFields => {
  const { targetKB, minKB, longestPx, width, height, dpi, marginMm, ...rest } =
    settings;
  const { most, least } = limitFieldsOf(scope);
  const orBlank = (value?: number | null): string | undefined =>
    value === null ? '' : value?.toString();
  return validFields({
    ...rest,
    [most]: targetKB && limitAsTyped(targetKB),
    [least]: orBlank(minKB),
    longestPx: longestPx?.toString(),
    width: orBlank(width),
    height: orBlank(height),
    dpi: orBlank(dpi),
    marginMm: marginMm?.toString(),
  });
};

/** The changes that bring these settings back. They never turn privacy off. */
export const changedFieldsOf = (settings: ChosenSettings): ChangedFields => {
  const { targetKB, targetScope, privacy, output, dpi } = settings;
  const { pageSize, marginMm, perPage, ...rest } = settings;
  const { paged, defaultScope } = outputOf(settings);
  const ownScope = targetKB !== null && targetScope !== defaultScope;
  return asFields(
    {
      ...rest,
      ...(paged && { pageSize, marginMm, perPage }),
      output: output === 'files' ? undefined : output,
      targetScope: ownScope ? targetScope : undefined,
      dpi: dpi ?? undefined,
      privacy: privacy === 'off' ? undefined : privacy,
    },
    settings,
  );
};

/** What is remembered of a job. A form's numbers come back only through Last used. */
export const prefsAfter = (
  { lastTargetKB }: Prefs,
  action: DraftAction,
  settings: ChosenSettings,
): Partial<Prefs> => {
  if (action === 'clean' || action === 'ocr') return {};
  const { mode, targetKB, minKB, targetScope, resize, paper } = settings;
  const forForm =
    resize === 'exact' ||
    minKB !== null ||
    paper !== 'original' ||
    (targetKB ?? Infinity) < everydayKB.min;
  if (forForm || outputOf(settings).paged) return { lastUsed: settings };
  const ownTarget = targetScope === 'each' ? targetKB : null;
  return {
    lastUsed: settings,
    lastMode: mode,
    lastTargetKB: ownTarget ?? lastTargetKB,
  };
};
