import type { ByteWindow } from '../compress/window';
import type { OutputNote } from '../model/outputFile';
import type { ImageFormat, Size } from '../picture';
import type { Device, Raster } from '../ports';
import type { Inspection } from './inspection';

export type LossyFormat = Exclude<ImageFormat, 'png'>;

export interface GraphicTask {
  /** PNG, one lossy format, or both to choose from. */
  formats: ImageFormat[];
  /** Null in Quality mode. */
  window: ByteWindow | null;
  quality: number;
  sizing: 'auto' | 'steps' | 'fixed';
  enhance: boolean;
  /** Called before each encode; it throws to cancel. */
  onPass(): void;
}

export interface CompressedGraphic {
  bytes: Uint8Array;
  format: ImageFormat;
  size: Size;
  /** Absent for PNG. */
  quality?: number;
  notes: OutputNote[];
}

/** One picture on its way through `compressGraphic`. */
export interface Graphic {
  device: Device;
  raster: Raster;
  task: GraphicTask;
  inspection: Inspection;
}

export const shrinkSteps = 5;

export const leastScales = { auto: 0, steps: 0.85 ** shrinkSteps, fixed: 1 };
