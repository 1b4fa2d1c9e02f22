import { z } from 'zod';
import { imageFormats } from '../picture';
import { editSchema } from './edit';
import { ownSettingsSchema } from './settings';
import type { ChosenSettings } from './settings';
import { count, id, path } from './storedValues';

const picked = {
  id,
  /** The file's name as it was picked; a scan has none. */
  name: z.string().nullable(),
  kind: z.enum(['photo', 'scan']),
  bytes: count,
  order: count,
};

const sourceImageSchema = z.object({
  ...picked,
  edit: editSchema,
  /** A scan's edit when its page was kept, which Reset returns to. */
  asKept: editSchema.nullable().default(null),
  /** What the user chose for this picture alone. */
  own: ownSettingsSchema.default({}),
  /** What a retry changed for it. Use again leaves this behind. */
  revised: ownSettingsSchema.default({}),
  uri: path,
  /** The app's copy was freed, or the system removed it. */
  gone: z.boolean().default(false),
  /** Shows the picture as edited. */
  thumbnail: path,
  mime: z.string(),
  /** Upright and edited. */
  width: count,
  height: count,
  /** False means unknown, since Android's picker can hide a location. */
  hadGps: z.boolean(),
  /** Local time as `YYYY-MM-DDTHH:mm:ss`, where the file tells it. */
  takenAt: z.string().nullable().default(null),
  transparent: z.boolean(),
  /** What the file weighs without its metadata. */
  pictureBytes: count,
  probe: z.object({ side: count, bytes: count }),
  facts: z.object({
    format: z.enum([...imageFormats, 'heic']),
    width: count,
    height: count,
    orientation: z.literal([1, 2, 3, 4, 5, 6, 7, 8]),
    hasAlpha: z.boolean(),
    animated: z.boolean(),
    lossless: z.boolean(),
    colour: z.enum(['srgb', 'profiled', 'cmyk']),
  }),
  /** Why it failed when it was last processed. */
  error: z.string().nullable(),
});

const unreadableFileSchema = z.object({
  ...picked,
  facts: z.null(),
  error: z.string(),
});

export const sourceItemSchema = z.union([
  sourceImageSchema,
  unreadableFileSchema,
]);

export type SourceItem = z.infer<typeof sourceItemSchema>;
export type SourceImage = z.infer<typeof sourceImageSchema>;

/** All that it takes to load a source's pixels. */
export type Picture = Pick<SourceImage, 'uri' | 'facts' | 'edit'>;

/** The settings that this picture is made with. */
export const settingsOf = (
  settings: ChosenSettings,
  { own, revised }: Pick<SourceImage, 'own' | 'revised'>,
): ChosenSettings => ({ ...settings, ...own, ...revised });
