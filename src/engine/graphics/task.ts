import type { ByteWindow } from '../compress/window';
import type { OutputNote } from '../model/outputFile';
import type { ImageFormat, Size } from '../picture';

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
