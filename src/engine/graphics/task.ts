import type { Goal } from '../compress/search';
import type { ImageFormat } from '../picture';
import type { Device, Raster } from '../ports';

export type LossyFormat = Exclude<ImageFormat, 'png'>;

export interface GraphicTask {
  /** PNG, one lossy format, or both to choose from. */
  formats: ImageFormat[];
  goal: Goal;
  enhance: boolean;
  /** Called before each encode; it throws to cancel. */
  onPass(): void;
}

/** One picture on its way through `compressGraphic`. */
export interface Graphic {
  device: Device;
  raster: Raster;
  task: GraphicTask;
}
