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

const versioned = z.object({ version: z.number() });

/** A stored record in the current format. Throws if it is damaged. */
export const migrateRecord = (stored: unknown): unknown =>
  versioned.parse(stored).version === 1 ? recordV1.parse(stored) : stored;
