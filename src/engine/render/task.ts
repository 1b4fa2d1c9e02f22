import type { CompressRequest, Plan } from '../compress/plan';
import type { ByteWindow } from '../compress/window';
import type { OutputNote } from '../model/outputFile';
import type { YieldToUi } from '../pacer';
import type { ImageFormat, Size } from '../picture';

export interface RenderTask extends CompressRequest {
  /** Called before each encode; it throws to cancel. */
  onPass(): void;
  yieldToUi: YieldToUi;
}

/** One quality, or a window and how the dimensions may give way to it. */
export type Goal =
  { quality: number } | { window: ByteWindow; sizing: Plan['sizing'] };

/** A file that holds only its picture. */
export interface Encoded {
  bytes: Uint8Array;
  format: ImageFormat;
  size: Size;
  /** Absent for PNG. */
  quality?: number;
  notes: OutputNote[];
}

/** Encodes pixels that are already loaded, as often as it is asked. */
export type Search = (goal: Goal) => Promise<Encoded>;
