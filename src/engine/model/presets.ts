import { everydayPresets, formPresets } from './builtInPresets';
import type { PresetChoice } from './builtInPresets';
import type { DraftChoices } from './defaultFields';
import { outputOf } from './outputs';
import type { Prefs, Preset } from './prefs';
import { validFields } from './settingsFields';
import type { ChangedFields } from './settingsFields';
import { changedFieldsOf } from './settingsForm';

export const builtInPresets = [...everydayPresets, ...formPresets];

const lastUsedName = 'Last used';

const asChoice = ({ settings, ...preset }: Preset): PresetChoice => ({
  ...preset,
  fields: changedFieldsOf(settings),
});

const makesPages = ({ output = 'files' }: ChangedFields): boolean =>
  outputOf({ output }).paged;

const allPresets = ({ lastUsed, presets }: Prefs): PresetChoice[] => [
  ...everydayPresets,
  ...presets.map(asChoice),
  ...formPresets,
  ...(lastUsed
    ? [asChoice({ id: 'lastUsed', name: lastUsedName, settings: lastUsed })]
    : []),
];

/** Images to PDF leaves out those that make something else. */
export const presetsFor = (
  action: DraftChoices['action'],
  prefs: Prefs,
): PresetChoice[] =>
  allPresets(prefs).filter(
    ({ fields }) => action !== 'pdf' || makesPages(fields) || !fields.resize,
  );

/** Those that can apply to one picture alone. */
export const picturePresets = (prefs: Prefs): PresetChoice[] =>
  allPresets(prefs).filter(
    ({ fields }) => !makesPages(fields) && fields.targetScope !== 'whole',
  );

/**
 * A preset replaces earlier choices about the pictures. The output and the
 * privacy level stay unless it names them, and so does a kept date.
 */
export const withPreset = (
  { changedFields }: Pick<DraftChoices, 'changedFields'>,
  fields: ChangedFields,
): ChangedFields => {
  const { privacy, output, pageSize, marginMm, perPage } =
    validFields(changedFields);
  return validFields({
    ...{ privacy, output, pageSize, marginMm, perPage },
    ...fields,
    ...(privacy === 'keepDate' && { privacy }),
  });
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
