'worklet';

import type { Mat, OpenCVModel } from 'react-native-fast-opencv';
import type { Size } from '@/engine/picture';
import { applyEdit, type Edit } from '@/engine/vision/edit';
import type { Picture } from '@/engine/vision/openCv';
import { find, type Found, type Search } from '@/engine/vision/search';
import { bindFastOpenCv, toEightBits } from './binding';

/** The library with the call that our patch adds. */
export interface PatchedOpenCv extends OpenCVModel {
  readMatFromFile(path: string): Mat;
}

/** A picture in a file, which is how pixels pass between native libraries. */
export interface Parcel extends Size {
  path: string;
  format: 'jpeg' | 'png';
  sixteenBits: boolean;
  mayBeTransparent: boolean;
}

const fastestDeflate = 0.85;

const withPicture = <Result>(
  library: PatchedOpenCv,
  { path, sixteenBits, width, height, mayBeTransparent }: Parcel,
  routine: (picture: Picture<Mat>) => Result,
): Result => {
  try {
    const image = library.readMatFromFile(path);
    if (sixteenBits) toEightBits(library, image);
    return routine({ image, width, height, mayBeTransparent });
  } finally {
    library.clearBuffers();
  }
};

/** Writes the result to a file; says if it may be transparent. */
export const editParcel = (
  library: PatchedOpenCv,
  parcel: Parcel,
  edit: Edit,
  {
    path,
    format,
    quality,
  }: Pick<Parcel, 'path' | 'format'> & { quality: number },
): boolean =>
  withPicture(library, parcel, (picture) => {
    const result = applyEdit(bindFastOpenCv(library), picture, edit);
    const level = format === 'png' ? fastestDeflate : quality / 100;
    library.saveMatToFile(result.image, path, format, level);
    return result.mayBeTransparent;
  });

export const findInParcel = <Kind extends Search>(
  library: PatchedOpenCv,
  parcel: Parcel,
  kind: Kind,
): Found[Kind] =>
  withPicture(library, parcel, (picture) =>
    find(bindFastOpenCv(library), picture, kind),
  );
