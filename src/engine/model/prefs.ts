import { z } from 'zod';
import { defaultNamePattern, patternProblem } from '../names';
import type { KeyValueStore } from '../ports';
import {
  chosenSettingsSchema,
  numberRules,
  qualityRange,
  wholeNumberIn,
} from './settings';
import { parseStored } from './stored';

const key = 'prefs';

/** A smaller limit is a form's, and would ruin the next holiday photo. */
export const everydayKB = { min: 100, max: numberRules.targetKB.max };

const presetSchema = z.object({
  id: z.string(),
  name: z.string(),
  settings: chosenSettingsSchema,
});

export type Preset = z.infer<typeof presetSchema>;

// Each field falls back alone, so one bad value does not cost a purchase.
const prefsSchema = z.object({
  version: z.literal(1).catch(1),
  defaultQuality: wholeNumberIn(qualityRange).catch(75),
  defaultStrip: z.boolean().catch(true),
  namePattern: z
    .string()
    .refine((pattern) => !patternProblem(pattern))
    .catch(defaultNamePattern),
  adFree: z.boolean().catch(false),
  batchLimit: z.int().positive().catch(50),
  lastMode: z.enum(['quality', 'target']).catch('target'),
  lastTargetKB: wholeNumberIn(everydayKB).catch(200),
  lastUsed: chosenSettingsSchema.nullable().catch(null),
  presets: z
    .array(presetSchema.nullable().catch(null))
    .transform((presets) => presets.filter((preset) => preset !== null))
    .catch([]),
});

export type Prefs = z.infer<typeof prefsSchema>;

export const defaultPrefs: Prefs = prefsSchema.parse({});

export const loadPrefs = async (store: KeyValueStore): Promise<Prefs> =>
  parseStored(prefsSchema, await store.getItem(key)) ?? defaultPrefs;

export const savePrefs = (store: KeyValueStore, prefs: Prefs): Promise<void> =>
  store.setItem(key, JSON.stringify(prefs));
