import { z } from 'zod';

const outputV1 = z
  .looseObject({ metaStripped: z.boolean(), exifBytes: z.number() })
  .transform(({ metaStripped, exifBytes, ...output }) => ({
    ...output,
    privacy: metaStripped ? 'full' : 'off',
    // Format 1 noted only the weight of what was carried.
    carried: exifBytes > 0 ? ['other'] : [],
  }));

const settingsV1 = z
  .looseObject({
    stripMeta: z.boolean(),
    stretch: z.boolean(),
    targetScope: z.string(),
  })
  .transform(({ stripMeta, stretch, targetScope, ...settings }) => ({
    minKB: null,
    convertPng: null,
    unit: 'px',
    dpi: null,
    subject: 'any',
    paper: 'original',
    ...settings,
    privacy: stripMeta ? 'full' : 'off',
    fit: stretch ? 'stretch' : 'crop',
    targetScope: targetScope === 'archive' ? 'whole' : targetScope,
  }));

const recordV1 = z
  .looseObject({
    version: z.literal(1),
    settings: settingsV1,
    images: z.array(outputV1),
    bundle: outputV1.nullable(),
  })
  .transform((record) => ({ ...record, version: 2 }));

const itemV2 = z
  .looseObject({})
  .transform(({ corners, crop = null, rotation, ...item }) => ({
    ...item,
    edit: { covers: [], corners, crop, rotation },
  }));

// A selection too, which has items but no job.
const recordV2 = z
  .looseObject({ version: z.literal(2), items: z.array(itemV2) })
  .transform((record) => ({ ...record, version: 3 }));

const steps = [recordV1, recordV2];

const versioned = z.object({ version: z.int().positive() });

/** A stored record in the current format. Throws if it is damaged. */
export const migrateRecord = (stored: unknown): unknown =>
  steps
    .slice(versioned.parse(stored).version - 1)
    .reduce<unknown>((record, step) => step.parse(record), stored);
