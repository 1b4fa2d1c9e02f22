import type {
  ImageFacts,
  ImageFormat,
  Orientation,
  Rect,
  Size,
} from '../picture';

/** Decoded pixels, held outside the JavaScript heap until released. */
export interface Raster extends Size {
  /** False only where the device knows that every pixel is opaque. */
  readonly mayBeTransparent: boolean;
  release(): void;
}

export type Content = 'any' | 'photo';

export interface DecodeRequest {
  facts: ImageFacts;
  /**
   * The upright size that the caller needs, at most the picture's own. A device
   * may return less than the whole picture's size, but not less than this.
   */
  atLeast: Size;
  /** Keep colours outside sRGB where the device can. */
  wideGamut: boolean;
}

/**
 * No call changes or releases the raster that it is given.
 * Rejects with the failures `corrupt`, `outOfMemory` and `missing`.
 */
export interface Codec {
  /** How many photos are worth working on at once. */
  readonly lanes: number;
  /** The most that they may hold together, where that is under a huge picture's. */
  readonly pixelsAtOnce?: number;
  /** How many decoded pixels may wait in memory for their next use. */
  readonly sparePixels: number;
  readonly decodesHeic: boolean;
  readonly encodesWebp: boolean;
  /**
   * JPEG and HEIC come out upright. Decoders disagree on PNG and WebP, so the
   * engine passes those only without an orientation.
   */
  decode(path: string, request: DecodeRequest): Promise<Raster>;
  /** Has the next decode of this path use these bytes, so it need not wait for the file. */
  preload?(path: string, bytes: Uint8Array): void;
  /** Turns pixels stored in this orientation upright. */
  orient(raster: Raster, orientation: Orientation): Promise<Raster>;
  /** Scales the whole raster, or the crop, to exactly this size. Without text, a quicker filter will do. */
  resize(
    raster: Raster,
    size: Size,
    crop?: Rect,
    content?: Content,
  ): Promise<Raster>;
  /** Quality is 1 to 100, always lossy for JPEG and WebP, ignored for PNG. */
  encode(
    raster: Raster,
    format: ImageFormat,
    quality: number,
  ): Promise<Uint8Array>;
}
