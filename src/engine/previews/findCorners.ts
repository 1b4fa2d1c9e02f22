import { noEdit } from '../model/edit';
import type { Picture } from '../model/sourceItem';
import type { Corners } from '../picture';
import type { Device } from '../ports';
import { consume } from '../raster/consume';
import { loadAtSide } from './makePreview';

const searchSide = 1600;

/** The corners of the page in a stored picture, whatever its crop. Covers stay on. */
export const findCorners = async (
  device: Device,
  picture: Picture,
): Promise<Corners | null> =>
  consume(
    await loadAtSide(
      device,
      { ...picture, edit: { ...noEdit, covers: picture.edit.covers } },
      searchSide,
    ),
    (raster) => device.vision.detectPage(raster),
  );
