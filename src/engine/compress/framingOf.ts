import type { ChosenSettings } from '../model/settings';
import type { Picture } from '../model/sourceItem';
import type { Size } from '../picture';
import type { Device } from '../ports';
import { frameFor } from './frame';
import type { Framing } from './frame';

/** How a picture will be framed. Processing and the preview both ask here. */
export const framingOf = (
  _device: Device,
  item: Picture & Size,
  settings: ChosenSettings,
): Promise<Framing> => Promise.resolve(frameFor(item, settings));
