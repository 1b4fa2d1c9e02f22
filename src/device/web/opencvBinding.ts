import type * as Library from '@techstark/opencv-js';
import type { Corners, Size } from '@/engine/picture';
import type { OpenCv } from '@/engine/vision/openCv';

export type OpenCvJs = typeof Library;
type Mat = Library.Mat;
type Own = <T extends { delete(): void }>(object: T) => T;

const bind = (cv: OpenCvJs, own: Own): OpenCv<Mat> => {
  const made = (draw: (result: Mat) => void) => {
    const result = own(new cv.Mat());
    draw(result);
    return result;
  };
  const listed = (vector: Library.MatVector) =>
    Array.from({ length: vector.size() }, (_, at) => own(vector.get(at)));
  const square = (side: number) => new cv.Size(side, side);
  const quad = (corners: Corners) =>
    own(
      cv.matFromArray(
        4,
        1,
        cv.CV_32FC2,
        corners.flatMap(({ x, y }) => [x, y]),
      ),
    );
  return {
    split(image) {
      const planes = own(new cv.MatVector());
      cv.split(image, planes);
      return listed(planes);
    },
    merge(planes, into = own(new cv.Mat())) {
      const vector = own(new cv.MatVector());
      for (const plane of planes) vector.push_back(plane);
      cv.merge(vector, into);
      return into;
    },
    invert: (image) => cv.bitwise_not(image, image),
    multiply: (image, factor) => cv.multiply(image, factor, image, 1 / 255),
    divide: (image, divisor) => cv.divide(image, divisor, image, 255),
    blend: (image, weight, other, otherWeight, offset) =>
      cv.addWeighted(image, weight, other, otherWeight, offset, image),
    blur: (image, side) =>
      made((result) => cv.GaussianBlur(image, result, square(side), 0)),
    median: (image, side) =>
      made((result) => cv.medianBlur(image, result, side)),
    close(image, side) {
      const shape = own(cv.getStructuringElement(cv.MORPH_RECT, square(side)));
      return made((result) =>
        cv.morphologyEx(image, result, cv.MORPH_CLOSE, shape),
      );
    },
    edges: (image, low, high) =>
      made((result) => cv.Canny(image, result, low, high)),
    outlines(edges, count, tolerance) {
      const curves = own(new cv.MatVector());
      made((tree) =>
        cv.findContours(
          edges,
          curves,
          tree,
          cv.RETR_LIST,
          cv.CHAIN_APPROX_NONE,
        ),
      );
      return listed(curves)
        .sort((a, b) => b.rows - a.rows)
        .slice(0, count)
        .map((curve) => {
          const { rows, data32S } = made((polygon) =>
            cv.approxPolyDP(curve, polygon, tolerance, true),
          );
          return Array.from({ length: rows }, (_, at) => ({
            x: data32S[2 * at] ?? 0,
            y: data32S[2 * at + 1] ?? 0,
          }));
        });
    },
    warp(image, from, to, { width, height }) {
      const matrix = own(cv.getPerspectiveTransform(quad(from), quad(to)));
      return made((result) =>
        cv.warpPerspective(
          image,
          result,
          matrix,
          new cv.Size(width, height),
          cv.INTER_LINEAR,
          cv.BORDER_REPLICATE,
        ),
      );
    },
    samples: (image) => image.data,
  };
};

/** Runs a routine on RGBA pixels, then frees all that it made. */
export const withOpenCvJs = <Result>(
  library: OpenCvJs,
  { width, height, data }: Size & { data: ArrayLike<number> },
  routine: (cv: OpenCv<Mat>, image: Mat) => Result,
): Result => {
  const owned: { delete(): void }[] = [];
  const own: Own = (object) => {
    owned.push(object);
    return object;
  };
  try {
    const image = own(new library.Mat(height, width, library.CV_8UC4));
    image.data.set(data);
    return routine(bind(library, own), image);
  } catch (error) {
    // A C++ exception arrives as its address.
    throw typeof error === 'number'
      ? new Error(library.exceptionFromPtr(error).msg)
      : error;
  } finally {
    for (const object of owned) object.delete();
  }
};
