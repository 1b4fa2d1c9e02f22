import { z } from 'zod';
import { imageFormats } from '../picture';
import { count, id, path, point, rect } from './storedValues';

const picked = {
  id,
  /** The file's name as it was picked; a scan has none. */
  name: z.string().nullable(),
  kind: z.enum(['photo', 'scan']),
  bytes: count,
  order: count,
};

/** Applied to the upright source in this order: straighten, crop, rotate. */
const editSchema = z.object({
  corners: z.tuple([point, point, point, point]).nullable(),
  /** In fractions of the straightened picture, before it is rotated. */
  crop: rect.nullable().default(null),
  rotation: z.literal([0, 90, 180, 270]),
});

const sourceImageSchema = z.object({
  ...picked,
  ...editSchema.shape,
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
export type PictureEdit = z.infer<typeof editSchema>;

/** All that it takes to load a source's pixels. */
export type Picture = Pick<SourceImage, 'uri' | 'facts'> & PictureEdit;

export const noEdit: PictureEdit = { corners: null, crop: null, rotation: 0 };

export const isEdited = ({ corners, crop, rotation }: PictureEdit): boolean =>
  corners !== null || crop !== null || rotation !== 0;
