import type { Size } from '../picture';
import type { PickedFile, Raster } from '../ports';

export interface Shot {
  file: PickedFile;
  /** An address that an image view can show. */
  uri: string;
  /** Upright. */
  raster: Raster;
  /** Deletes the file unless it was kept, and gives up the address. */
  close(): Promise<void>;
}

/** A running camera. The caller releases the rasters. */
export interface Camera {
  /** The proportions of the preview, which shows the whole picture. */
  readonly shape: Size;
  /** What the camera sees now, without a sound or a file. */
  peek(): Promise<Raster>;
  capture(): Promise<Shot>;
}

export type CameraProblem = 'denied' | 'failed';

/** A viewfinder asks for access, then fills its parent with the preview. */
export interface ViewfinderProps {
  onReady(camera: Camera): void;
  onProblem(problem: CameraProblem): void;
}

export interface CameraAccess {
  /** Gives directions where the app cannot open the settings itself. */
  openSettings(): Promise<string | null>;
  /** Returns a function that stops the watch. */
  whenAllowed(listener: () => void): () => void;
}
