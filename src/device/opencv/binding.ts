'worklet';

import type { Mat, ObjectType, OpenCVModel } from 'react-native-fast-opencv';
import type { Corners, Size } from '@/engine/picture';
import type { OpenCv } from '@/engine/vision/openCv';

// The library's enums cannot be imported without starting its native half.
const kinds = {
  mat: 'mat' as ObjectType.Mat,
  mats: 'mat_vector' as ObjectType.MatVector,
  pixel: 'point' as ObjectType.Point,
  point: 'point2f' as ObjectType.Point2f,
  quad: 'point2f_vector' as ObjectType.Point2fVector,
  polygon: 'point_vector' as ObjectType.PointVector,
  scalar: 'scalar' as ObjectType.Scalar,
  size: 'size' as ObjectType.Size,
};
const CV_8U = 0;
const MORPH_RECT = 0;
const MORPH_ERODE = 0;
const MORPH_DILATE = 1;
const MORPH_CLOSE = 3;
const RETR_LIST = 1;
const CHAIN_APPROX_NONE = 1;
const DECOMP_LU = 0;
const INTER_LINEAR = 1;
const INTER_AREA = 3;
const CMP_GT = 1;
const FILLED = -1;
const LINE_8 = 8;
const BORDER_CONSTANT = 0;
const BORDER_REPLICATE = 1;

export const toEightBits = (cv: OpenCVModel, image: Mat): void =>
  cv.invoke('convertTo', image, image, CV_8U, 1 / 257);

export const bindFastOpenCv = (cv: OpenCVModel): OpenCv<Mat> => {
  const blank = () => cv.createObject(kinds.mat, 0, 0, CV_8U);
  const made = (draw: (result: Mat) => void) => {
    const result = blank();
    draw(result);
    return result;
  };
  const square = (side: number) => cv.createObject(kinds.size, side, side);
  const quad = (corners: Corners) =>
    cv.createObject(
      kinds.quad,
      corners.map(({ x, y }) => cv.createObject(kinds.point, x, y)),
    );
  const morphology = (operation: number) => (image: Mat, side: number) => {
    const shape = cv.invoke('getStructuringElement', MORPH_RECT, square(side));
    return made((result) =>
      cv.invoke('morphologyEx', image, result, operation, shape),
    );
  };
  const resize =
    (filter: number) =>
    (image: Mat, { width, height }: Size) => {
      const size = cv.createObject(kinds.size, width, height);
      return made((result) =>
        cv.invoke('resize', image, result, size, 0, 0, filter),
      );
    };
  return {
    split(image) {
      const planes = cv.createObject(kinds.mats);
      cv.invoke('split', image, planes);
      return cv
        .toJSValue(planes)
        .array.map((_, at) => cv.copyObjectFromVector(planes, at));
    },
    merge(planes, into) {
      const vector = cv.createObject(kinds.mats);
      // Adding a Mat empties it, so each is refilled with a view of its place.
      planes.forEach((plane, at) => {
        cv.addObjectToVector(vector, plane);
        plane.id = cv.copyObjectFromVector(vector, at).id;
      });
      const result = into ?? blank();
      cv.invoke('merge', vector, result);
      return result;
    },
    invert: (image) => cv.invoke('bitwise_not', image, image),
    multiply: (image, factor) =>
      cv.invoke('multiply', image, factor, image, 1 / 255),
    divide: (image, divisor) => cv.invoke('divide', image, divisor, image, 255),
    blend: (image, weight, other, otherWeight, offset) =>
      cv.invoke(
        'addWeighted',
        image,
        weight,
        other,
        otherWeight,
        offset,
        image,
      ),
    blur: (image, side) =>
      made((result) =>
        cv.invoke('GaussianBlur', image, result, square(side), 0),
      ),
    median: (image, side) =>
      made((result) => cv.invoke('medianBlur', image, result, side)),
    close: morphology(MORPH_CLOSE),
    dilate: morphology(MORPH_DILATE),
    erode: morphology(MORPH_ERODE),
    darken: (image, other) => cv.invoke('min', image, other, image),
    overlay: (image, other, mask) => cv.invoke('copyTo', other, image, mask),
    threshold: (image, bar) => cv.invoke('compare', image, bar, image, CMP_GT),
    shrink: resize(INTER_AREA),
    interpolate: resize(INTER_LINEAR),
    blacken: (image, { x, y, width, height }) =>
      cv.invoke(
        'rectangle',
        image,
        cv.createObject(kinds.pixel, x, y),
        cv.createObject(kinds.pixel, x + width - 1, y + height - 1),
        cv.createObject(kinds.scalar, 0, 0, 0, 255),
        FILLED,
        LINE_8,
      ),
    border: (image, { top, bottom, left, right }) =>
      made((result) =>
        cv.invoke(
          'copyMakeBorder',
          image,
          result,
          top,
          bottom,
          left,
          right,
          BORDER_CONSTANT,
          cv.createObject(kinds.scalar, 255, 255, 255, 255),
        ),
      ),
    edges: (image, low, high) =>
      made((result) => cv.invoke('Canny', image, result, low, high)),
    outlines(edges, count, tolerance) {
      const curves = cv.createObject(kinds.mats);
      cv.invoke('findContours', edges, curves, RETR_LIST, CHAIN_APPROX_NONE);
      const polygon = cv.createObject(kinds.polygon);
      return cv
        .toJSValue(curves)
        .array.map(({ rows }, at) => ({ rows, at }))
        .sort((a, b) => b.rows - a.rows || a.at - b.at)
        .slice(0, count)
        .map(({ at }) => {
          const curve = cv.copyObjectFromVector(curves, at);
          cv.invoke('approxPolyDP', curve, polygon, tolerance, true);
          return cv.toJSValue(polygon).array;
        });
    },
    warp: (image, from, to, { width, height }) =>
      made((result) =>
        cv.invoke(
          'warpPerspective',
          image,
          result,
          cv.invoke('getPerspectiveTransform', quad(from), quad(to), DECOMP_LU),
          cv.createObject(kinds.size, width, height),
          INTER_LINEAR,
          BORDER_REPLICATE,
          cv.createObject(kinds.scalar, 0),
        ),
      ),
    samples: (image) => cv.matToBuffer(image, 'uint8').buffer,
    fromSamples(samples, { width, height }) {
      const planes = samples.length > width * height ? 3 : 1;
      return cv.bufferToMat('uint8', height, width, planes, samples);
    },
  };
};
