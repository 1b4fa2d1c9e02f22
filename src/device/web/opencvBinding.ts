import type * as Library from '@techstark/opencv-js';
import type { Corners, Size } from '@/engine/picture';
import { applyEdit, type Edit } from '@/engine/vision/edit';
import type { OpenCv, Picture } from '@/engine/vision/openCv';
import { find, type Found, type Search } from '@/engine/vision/search';
import type { Pixels } from './pixels';
import { blend, divide } from './plainFilters';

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
  const morphology = (operation: number) => (image: Mat, side: number) => {
    const shape = own(cv.getStructuringElement(cv.MORPH_RECT, square(side)));
    return made((result) => cv.morphologyEx(image, result, operation, shape));
  };
  const resize =
    (filter: number) =>
    (image: Mat, { width, height }: Size) =>
      made((result) =>
        cv.resize(image, result, new cv.Size(width, height), 0, 0, filter),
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
    divide,
    blend,
    blur: (image, side) =>
      made((result) => cv.GaussianBlur(image, result, square(side), 0)),
    median: (image, side) =>
      made((result) => cv.medianBlur(image, result, side)),
    close: morphology(cv.MORPH_CLOSE),
    dilate: morphology(cv.MORPH_DILATE),
    erode: morphology(cv.MORPH_ERODE),
    darken: (image, other) => cv.min(image, other, image),
    overlay: (image, other, mask) => other.copyTo(image, mask),
    threshold: (image, bar) => cv.compare(image, bar, image, cv.CMP_GT),
    shrink: resize(cv.INTER_AREA),
    interpolate: resize(cv.INTER_LINEAR),
    blacken: (image, { x, y, width, height }) =>
      cv.rectangle(
        image,
        new cv.Point(x, y),
        new cv.Point(x + width - 1, y + height - 1),
        new cv.Scalar(0, 0, 0, 255),
        cv.FILLED,
      ),
    border: (image, { top, bottom, left, right }) =>
      made((result) =>
        cv.copyMakeBorder(
          image,
          result,
          top,
          bottom,
          left,
          right,
          cv.BORDER_CONSTANT,
          new cv.Scalar(255, 255, 255, 255),
        ),
      ),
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
    fromSamples(samples, { width, height }) {
      const type = samples.length > width * height ? cv.CV_8UC3 : cv.CV_8UC1;
      return own(cv.matFromArray(height, width, type, samples));
    },
  };
};

/** Runs a routine, then frees all that it made. */
const withOpenCvJs = <Result>(
  library: OpenCvJs,
  { data, width, height, mayBeTransparent }: Pixels,
  routine: (cv: OpenCv<Mat>, picture: Picture<Mat>) => Result,
): Result => {
  const owned: { delete(): void }[] = [];
  const own: Own = (object) => {
    owned.push(object);
    return object;
  };
  try {
    const image = own(new library.Mat(height, width, library.CV_8UC4));
    image.data.set(data);
    return routine(bind(library, own), {
      image,
      width,
      height,
      mayBeTransparent,
    });
  } catch (error) {
    // A C++ exception arrives as its address.
    throw typeof error === 'number'
      ? new Error(library.exceptionFromPtr(error).msg)
      : error;
  } finally {
    for (const object of owned) object.delete();
  }
};

export const editPixels = (
  library: OpenCvJs,
  pixels: Pixels,
  edit: Edit,
): Pixels =>
  withOpenCvJs(library, pixels, (cv, picture) => {
    const { image, ...look } = applyEdit(cv, picture, edit);
    if (image.channels() < 4) {
      const { COLOR_GRAY2RGBA, COLOR_RGB2RGBA } = library;
      const toRgba = image.channels() === 1 ? COLOR_GRAY2RGBA : COLOR_RGB2RGBA;
      library.cvtColor(image, image, toRgba);
    }
    return { ...pixels, ...look, data: image.data.slice() };
  });

export const findInPixels = <Kind extends Search>(
  library: OpenCvJs,
  pixels: Pixels,
  kind: Kind,
): Found[Kind] =>
  withOpenCvJs(library, pixels, (cv, picture) => find(cv, picture, kind));
