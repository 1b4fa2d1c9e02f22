'worklet';

import type { Mat, OpenCVModel } from 'react-native-fast-opencv';
import type { Size } from '@/engine/picture';
import { applyEdit, type Edit } from '@/engine/vision/edit';
import type { Picture } from '@/engine/vision/openCv';
import { find, type Found, type Search } from '@/engine/vision/search';
import { bindFastOpenCv, toEightBits } from './binding';

/** An encoded picture, the only form in which the library takes a large one. */
export interface Parcel extends Size {
  base64: string;
  format: 'jpeg' | 'png';
  sixteenBits: boolean;
  mayBeTransparent: boolean;
}

/** Next to lossless for JPEG, and the fastest deflate level for PNG. */
const saveLevel = { jpeg: 0.98, png: 0.85 };

const withPicture = <Result>(
  library: OpenCVModel,
  { base64, sixteenBits, width, height, mayBeTransparent }: Parcel,
  routine: (picture: Picture<Mat>) => Result,
): Result => {
  try {
    const image = library.base64ToMat(base64);
    if (sixteenBits) toEightBits(library, image);
    return routine({ image, width, height, mayBeTransparent });
  } finally {
    library.clearBuffers();
  }
};

/** Writes the result to a file; says if it may be transparent. */
export const editParcel = (
  library: OpenCVModel,
  parcel: Parcel,
  edit: Edit,
  { path, format }: { path: string; format: Parcel['format'] },
): boolean =>
  withPicture(library, parcel, (picture) => {
    const result = applyEdit(bindFastOpenCv(library), picture, edit);
    library.saveMatToFile(result.image, path, format, saveLevel[format]);
    return result.mayBeTransparent;
  });

export const findInParcel = <Kind extends Search>(
  library: OpenCVModel,
  parcel: Parcel,
  kind: Kind,
): Found[Kind] =>
  withPicture(library, parcel, (picture) =>
    find(bindFastOpenCv(library), picture, kind),
  );
