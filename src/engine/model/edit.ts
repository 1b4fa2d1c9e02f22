import { z } from 'zod';
import { point, rect } from './storedValues';

/** Applied to the upright source in this order: cover, straighten, crop, rotate. */
export const editSchema = z.object({
  /** In fractions of the upright source, so that no other edit moves them. */
  covers: z.array(rect),
  corners: z.tuple([point, point, point, point]).nullable(),
  /** In fractions of the straightened picture, before it is rotated. */
  crop: rect.nullable(),
  rotation: z.literal([0, 90, 180, 270]),
});

export type PictureEdit = z.infer<typeof editSchema>;

export const noEdit: PictureEdit = {
  covers: [],
  corners: null,
  crop: null,
  rotation: 0,
};

// Parsing puts the keys in the schema's order.
const asText = (edit: PictureEdit): string =>
  JSON.stringify(editSchema.parse(edit));

export const sameEdit = (a: PictureEdit, b: PictureEdit): boolean =>
  asText(a) === asText(b);

export const isEdited = ({ edit }: { edit: PictureEdit }): boolean =>
  !sameEdit(edit, noEdit);
