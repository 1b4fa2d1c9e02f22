import type { Orientation, Size } from '../../picture';
import { rationalField } from './newFields';
import type { Field } from './tiff';
import { readExif, tags, types } from './tiff';
import { numberField, writeExif } from './write';

export type StoredPicture = Size & {
  orientation: Orientation;
  /** A chosen density, which Exif must not contradict. */
  dpi?: number | null;
};

const updated = (fields: Field[], updates: Field[]): Field[] =>
  fields.map((field) => updates.find(({ tag }) => tag === field.tag) ?? field);

/** Corrects what a block says of the picture. */
export const exifForPicture = (
  block: Uint8Array,
  { width, height, orientation, dpi }: StoredPicture,
): Uint8Array => {
  const source = readExif(block);
  const { little = false, main = [], photo = [], gps = [] } = source ?? {};
  const turn = numberField(little, tags.orientation, types.short, orientation);
  const density = dpi
    ? [
        rationalField(little, tags.xResolution, [dpi, 1]),
        rationalField(little, tags.yResolution, [dpi, 1]),
        numberField(little, tags.resolutionUnit, types.short, 2),
      ]
    : [];
  return writeExif({
    little,
    main: updated(main, [turn, ...density]),
    photo: updated(photo, [
      numberField(little, tags.width, types.long, width),
      numberField(little, tags.height, types.long, height),
    ]),
    gps,
  });
};
