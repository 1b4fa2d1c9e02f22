import type { DraftChoices } from './defaultFields';
import type { Draft } from './draft';
import type { Prefs } from './prefs';
import { ownSettingsSchema } from './settings';
import type { OwnSettings } from './settings';
import { validFields } from './settingsFields';
import type { ChangedFields, SettingsFields } from './settingsFields';
import { asFields, fieldsFor, settingsFor } from './settingsForm';

type Choices = DraftChoices & Pick<Draft, 'ownFields'>;

// A picture takes over a whole group, so that a later change to the job cannot mix into it.
const limitGroup = ['mode', 'quality', 'targetKB', 'minKB'];
const groups = [
  limitGroup,
  [
    ...['resize', 'longestPx', 'width', 'height', 'unit', 'dpi'],
    ...['lockRatio', 'fit', 'subject'],
  ],
  ['format', 'convertPng'],
  ['paper'],
  ['enhance'],
];

const only = (names: string[], values: object): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => names.includes(name)),
  );

const namesTouched = (fields: ChangedFields): string[] =>
  groups.filter((group) => group.some((name) => name in fields)).flat();

/** Clean and OCR treat every picture alike. */
export const ownFieldsOf = (
  { action, ownFields }: Choices,
  itemId: string,
): ChangedFields =>
  action === 'compress' || action === 'pdf'
    ? validFields(ownFields[itemId] ?? {})
    : {};

export const hasOwnFields = (draft: Choices, itemId: string): boolean =>
  Object.keys(ownFieldsOf(draft, itemId)).length > 0;

/** The job's choices under the picture's own. Its own limit is no share of the whole. */
export const choicesOf = (draft: Choices, itemId: string): DraftChoices => {
  const own = ownFieldsOf(draft, itemId);
  const hasLimit = limitGroup.some((name) => name in own);
  const scope = hasLimit && { targetScope: 'each' };
  return {
    ...draft,
    changedFields: { ...draft.changedFields, ...own, ...scope },
  };
};

/** The picture's own fields after a change to them. */
export const withOwnChange = (
  draft: Choices,
  prefs: Prefs,
  itemId: string,
  change: ChangedFields,
): ChangedFields => {
  const seen = choicesOf(draft, itemId);
  const changedFields = { ...seen.changedFields, ...change };
  const fields = fieldsFor({ ...seen, changedFields }, prefs);
  return {
    ...ownFieldsOf(draft, itemId),
    ...validFields(only(namesTouched(change), fields)),
  };
};

/** A preset gives the picture every group, so that none of the job's shows through. */
export const asOwnFields = (fields: SettingsFields): ChangedFields =>
  validFields(only(groups.flat(), fields));

export const ownSettingsAsFields = (own: OwnSettings): ChangedFields =>
  asFields(own, { output: 'files', targetScope: 'each' });

/** What `item.own` holds in the job: the picture's groups, and whatever follows from them. */
export const ownSettingsFor = (
  draft: Choices,
  prefs: Prefs,
  itemId: string,
): OwnSettings => {
  if (!hasOwnFields(draft, itemId)) return {};
  const names = namesTouched(ownFieldsOf(draft, itemId));
  if (names.includes('mode')) names.push('targetScope');
  const job: Record<string, unknown> = settingsFor(draft, prefs);
  const picture = settingsFor(choicesOf(draft, itemId), prefs);
  return ownSettingsSchema.parse(
    Object.fromEntries(
      Object.entries(picture).filter(
        ([name, value]) => names.includes(name) || value !== job[name],
      ),
    ),
  );
};
