import { defaultFields, defaultScope, fixedFields } from './defaultFields';
import type { DraftChoices } from './defaultFields';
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
  if (output !== 'pdf' || pdfKB || pdfMinKB) return { output };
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

/** The changes that bring these settings back. They never turn privacy off. */
export const changedFieldsOf = (settings: ChosenSettings): ChangedFields => {
  const { targetKB, minKB, targetScope, privacy, output, ...rest } = settings;
  const { most, least } = limitFieldsOf(settings);
  const ownScope = targetKB !== null && targetScope !== defaultScope(output);
  return validFields({
    ...rest,
    output,
    [most]: targetKB?.toString(),
    [least]: minKB?.toString(),
    targetScope: ownScope ? targetScope : undefined,
    longestPx: rest.longestPx?.toString(),
    width: rest.width?.toString(),
    height: rest.height?.toString(),
    dpi: rest.dpi?.toString(),
    marginMm: output === 'pdf' ? String(rest.marginMm) : undefined,
    privacy: privacy === 'off' ? undefined : privacy,
  });
};

/** What is remembered of a job. A form's numbers come back only through Last used. */
export const prefsAfter = (
  { lastTargetKB }: Prefs,
  action: DraftAction,
  settings: ChosenSettings,
): Partial<Prefs> => {
  if (action === 'clean' || action === 'ocr') return {};
  const { mode, targetKB, targetScope, resize } = settings;
  if (action === 'pdf' || resize === 'exact') return { lastUsed: settings };
  const ownTarget = targetScope === 'each' ? targetKB : null;
  return {
    lastUsed: settings,
    lastMode: mode,
    lastTargetKB: ownTarget ?? lastTargetKB,
  };
};
