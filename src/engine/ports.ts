import type {
  Corners,
  ImageFacts,
  ImageFormat,
  Orientation,
  Rect,
  Rotation,
  Size,
} from './picture';

export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  /** Call it after a failed write too. */
  close(): Promise<void>;
}

/**
 * The app's own corner of the cache. Paths are relative, use `/`, and hold
 * only names that the engine made. Writing makes folders and replaces files.
 * Rejects with the failures `missing` and `diskFull`.
 */
export interface Files {
  /** A range that runs past the end gives what is there. */
  read(
    path: string,
    range?: { start: number; length: number },
  ): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Null where there is no such file. */
  size(path: string): Promise<number | null>;
  move(from: string, to: string): Promise<void>;
  /** A file or a whole folder; a missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none for a missing one. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
  /** An address that an image view can show until it is released. */
  link(path: string): Promise<{ uri: string; release(): void }>;
  /** Deletes what the device's libraries left behind. */
  sweepTemporaries(): Promise<void>;
}

/** Decoded pixels, held outside the JavaScript heap until released. */
export interface Raster extends Size {
  /** False only where the device knows that every pixel is opaque. */
  readonly mayBeTransparent: boolean;
  release(): void;
}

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
  readonly decodesHeic: boolean;
  /**
   * JPEG and HEIC come out upright. Decoders disagree on PNG and WebP, so the
   * engine passes those only without an orientation.
   */
  decode(path: string, request: DecodeRequest): Promise<Raster>;
  /** Turns pixels stored in this orientation upright. */
  orient(raster: Raster, orientation: Orientation): Promise<Raster>;
  /** Scales the whole raster, or the crop, to exactly this size. */
  resize(raster: Raster, size: Size, crop?: Rect): Promise<Raster>;
  /** Quality is 1 to 100, always lossy for JPEG and WebP, ignored for PNG. */
  encode(
    raster: Raster,
    format: ImageFormat,
    quality: number,
  ): Promise<Uint8Array>;
}

/**
 * Runs the routines of `engine/vision` away from the thread that draws, loading
 * OpenCV on first use. No call changes or releases the raster that it is given.
 */
export interface Vision {
  /** Lays the picture over white. */
  flatten(raster: Raster): Promise<Raster>;
  /** A light unsharp mask; transparency is kept. */
  sharpen(raster: Raster): Promise<Raster>;
  detectPage(raster: Raster): Promise<Corners | null>;
  straighten(
    raster: Raster,
    corners: Corners,
    rotation: Rotation,
  ): Promise<Raster>;
}

export interface TextReader {
  /** The text of an upright, opaque JPEG, a line per row; empty for none. */
  read(path: string): Promise<string>;
}

/** Lengths are in points, from the top left of the page. */
export interface PdfPage {
  /** An upright JPEG. */
  path: string;
  page: Size;
  image: Rect;
}

export interface PdfRenderer {
  /** How many pages one call may be given. */
  readonly pagesPerRun: number;
  /**
   * Draws a run of pages of one size. Blank pages may follow them, and a sheet
   * may be larger than its page: the engine cuts it from the top left.
   */
  render(run: PdfPage[]): Promise<Uint8Array>;
}

export interface PickedFile {
  name: string | null;
  bytes: number;
  /** Puts the picked bytes at this path; the user's original is not touched. */
  keepAt(path: string): Promise<void>;
  discard(): Promise<void>;
}

export interface Picker {
  /** Empty when dismissed. A device may return more than the limit. */
  pick(limit: number): Promise<PickedFile[]>;
  /** A pick that ended while the system had closed the app. */
  recover(): Promise<PickedFile[]>;
  accessIsLimited(): Promise<boolean>;
  manageAccess(): Promise<void>;
}

/** A stored file, and the safe name that it leaves the app under. */
export interface NamedFile {
  path: string;
  name: string;
  mime: string;
}

export interface Folder {
  takenNames(): Promise<string[]>;
  /** Copies byte for byte, and never replaces a file. */
  add(file: NamedFile): Promise<void>;
}

export interface Gallery {
  requestAccess(): Promise<boolean>;
  /** Copies byte for byte; rejects where the gallery refuses the file. */
  add(file: NamedFile): Promise<void>;
}

export interface Outlet {
  /** Null on a device without one. */
  readonly gallery: Gallery | null;
  /** Null when dismissed. */
  chooseFolder(): Promise<Folder | null>;
  /** Resolves alike whether the user shared or dismissed the sheet. */
  share(files: NamedFile[]): Promise<void>;
  open(file: NamedFile): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Device {
  files: Files;
  codec: Codec;
  vision: Vision;
  textReader: TextReader;
  pdfRenderer: PdfRenderer;
  picker: Picker;
  outlet: Outlet;
  store: KeyValueStore;
  newId(): string;
}
