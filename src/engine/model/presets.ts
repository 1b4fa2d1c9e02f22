import { emailKB } from './defaultFields';
import type { DraftChoices } from './defaultFields';
import type { Prefs, Preset } from './prefs';
import { validFields } from './settingsFields';
import type { ChangedFields } from './settingsFields';
import { changedFieldsOf } from './settingsForm';

/** A preset as the settings screen offers it. */
export interface PresetChoice extends Pick<Preset, 'id' | 'name'> {
  fields: ChangedFields;
}

const exactJpeg = { format: 'jpeg', resize: 'exact' } as const;
const limited = { mode: 'target' } as const;
const portrait = { ...exactJpeg, subject: 'portrait' } as const;

/** They name no authority, as rules change. */
export const builtInPresets: PresetChoice[] = [
  {
    id: 'formPhoto',
    name: 'Form photo',
    fields: {
      ...portrait,
      ...limited,
      width: '200',
      height: '230',
      minKB: '20',
      targetKB: '50',
    },
  },
  {
    id: 'signature',
    name: 'Signature',
    fields: {
      ...exactJpeg,
      ...limited,
      subject: 'signature',
      fit: 'pad',
      paper: 'white',
      width: '140',
      height: '60',
      minKB: '10',
      targetKB: '20',
    },
  },
  {
    id: 'visaSquare',
    name: 'Visa square',
    fields: {
      ...portrait,
      ...limited,
      width: '600',
      height: '600',
      minKB: '54',
      targetKB: '240',
    },
  },
  {
    id: 'passportPrint',
    name: 'Passport print',
    fields: {
      ...portrait,
      mode: 'quality',
      quality: 95,
      width: '35',
      height: '45',
      unit: 'mm',
      dpi: '300',
    },
  },
  {
    id: 'documentPdf',
    name: 'Document PDF',
    fields: {
      ...limited,
      output: 'pdf',
      pageSize: 'a4',
      paper: 'white',
      pdfKB: '300',
    },
  },
  {
    id: 'email',
    name: 'Email',
    fields: {
      ...limited,
      targetScope: 'whole',
      wholeKB: String(emailKB),
      pdfKB: String(emailKB),
    },
  },
];

const lastUsedName = 'Last used';

/** The user's own come first. Images to PDF leaves out those that make something else. */
export const presetsFor = (
  action: DraftChoices['action'],
  { lastUsed, presets }: Prefs,
): PresetChoice[] => {
  const last = lastUsed && {
    id: 'lastUsed',
    name: lastUsedName,
    settings: lastUsed,
  };
  const own = [...(last ? [last] : []), ...presets].map(
    ({ settings, ...preset }) => ({
      ...preset,
      fields: changedFieldsOf(settings),
    }),
  );
  return [...own, ...builtInPresets].filter(
    ({ fields: { output, resize } }) =>
      action !== 'pdf' || output === 'pdf' || (!output && !resize),
  );
};

/**
 * A preset replaces every earlier change. Privacy mode stays as the user set it
 * unless the preset turns it on, and the date stays only if the preset keeps it.
 */
export const withPreset = (
  { changedFields }: Pick<DraftChoices, 'changedFields'>,
  fields: ChangedFields,
): ChangedFields => {
  const { privacy } = validFields(changedFields);
  if (!privacy) return fields;
  return { privacy: privacy === 'keepDate' ? 'full' : privacy, ...fields };
};

const longestName = 40;

/** What is wrong with a name for one of the user's presets, if anything. */
export const presetNameProblem = (
  name: string,
  others: Preset[],
): string | null => {
  const folded = (text: string): string =>
    text.normalize().trim().toLowerCase();
  if (folded(name) === '') return 'Enter a name.';
  if (name.trim().length > longestName)
    return `Use at most ${longestName} characters.`;
  const taken = [...others, ...builtInPresets, { name: lastUsedName }];
  return taken.some((preset) => folded(preset.name) === folded(name))
    ? 'Another preset has this name.'
    : null;
};
