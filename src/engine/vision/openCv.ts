import type { Corners, Point, Rect, Size } from '../picture';

export type Borders = Record<'top' | 'bottom' | 'left' | 'right', number>;

/**
 * The part of OpenCV that the routines use, on 8-bit images. The binding owns
 * every image and frees them all after a routine. Calls that return nothing
 * change their first argument, which spares a copy of a large picture.
 *
 * Phones run the routines on a worklet runtime. Their files therefore start
 * with 'worklet', define each function above its first use, and call only into
 * files that do the same.
 */
export interface OpenCv<Image> {
  split(image: Image): Image[];
  merge(planes: Image[], into?: Image): Image;
  invert(image: Image): void;
  /** 255 counts as one. */
  multiply(image: Image, factor: Image): void;
  /** 255 counts as one; dividing by zero gives zero. */
  divide(image: Image, divisor: Image): void;
  /** image × weight + other × otherWeight + offset */
  blend(
    image: Image,
    weight: number,
    other: Image,
    otherWeight: number,
    offset: number,
  ): void;
  /** Gaussian, over a square with this odd side. */
  blur(image: Image, side: number): Image;
  median(image: Image, side: number): Image;
  /** Fills in dark marks that are narrower than the side. */
  close(image: Image, side: number): Image;
  /** Each pixel takes the lightest level in the square around it. */
  dilate(image: Image, side: number): Image;
  /** Each pixel takes the darkest level in the square around it. */
  erode(image: Image, side: number): Image;
  /** Keeps the lower level of the two at each pixel. */
  darken(image: Image, other: Image): void;
  /** Takes the other's pixels wherever the mask is not zero. */
  overlay(image: Image, other: Image, mask: Image): void;
  /** 255 where the image is above the bar, and 0 elsewhere. */
  threshold(image: Image, bar: Image): void;
  /** Averages the pixels that each new one covers. */
  shrink(image: Image, size: Size): Image;
  /** Bilinear. To a smaller size it picks pixels, so strokes and grain keep their levels. */
  interpolate(image: Image, size: Size): Image;
  /** Fills a box of whole pixels with opaque black. */
  blacken(image: Image, box: Rect): void;
  /** Adds white on each side. */
  border(image: Image, widths: Borders): Image;
  /** Canny's edges, from whichever plane changes most. */
  edges(image: Image, low: number, high: number): Image;
  /** The longest curves of an edge map, as closed polygons. */
  outlines(edges: Image, count: number, tolerance: number): Point[][];
  /** Maps the quad `from` onto `to` in a new image of this size. */
  warp(image: Image, from: Corners, to: Corners, size: Size): Image;
  /** Rows of interleaved planes, valid until another image is made. */
  samples(image: Image): Uint8Array;
  /** One plane, or three interleaved. */
  fromSamples(samples: Uint8Array, size: Size): Image;
}

/**
 * One plane is grey, three are colour in either order, and a fourth is straight
 * alpha.
 */
export interface Picture<Image> extends Size {
  image: Image;
  mayBeTransparent: boolean;
}
