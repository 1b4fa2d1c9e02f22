import type { SizeLimit } from '../compress/window';
import { carriedMetadata, padTo, withDensity, withExif } from '../metadata';
import type { CarriedKind } from '../model/privacy';
import { orientSize } from '../picture';
import type { Device } from '../ports';
import { choosePixels } from './choosePixels';
import type { Encoded, RenderTask } from './task';

export interface RenderedImage extends Encoded {
  /** Its coded pixels are the source's. */
  original: boolean;
  carried: CarriedKind[];
}

// The most that a container spends on wrapping an Exif block, and on a density.
const exifWrapping = 44;
const densityBytes = 21;
const smallestPicture = 900;

/** What is left for the picture once `sure` bytes, and maybe `more`, are added. */
const lessExtras = (
  limit: SizeLimit,
  sure: number,
  more: number,
): SizeLimit => {
  const max = Math.max(limit.max - sure - more, smallestPicture);
  const less = (bytes: number): number => Math.min(bytes - sure, max);
  return {
    max,
    min: Math.max(less(limit.min), smallestPicture * 0.9),
    atLeast: less(limit.atLeast),
  };
};

/** The finished bytes of one picture: pixels, then density, Exif and padding. */
export const renderImage = async (
  device: Device,
  task: RenderTask,
): Promise<RenderedImage> => {
  const { item, plan, limit } = task;
  const { privacy, dpi } = plan;
  const metadata =
    privacy === 'full'
      ? null
      : await carriedMetadata(await device.files.read(item.uri), privacy);
  const wrapping = (metadata ? exifWrapping : 0) + (dpi ? densityBytes : 0);
  const image = await choosePixels(device, {
    ...task,
    limit: limit && lessExtras(limit, metadata?.exif.length ?? 0, wrapping),
  });

  let { bytes, notes } = image;
  if (dpi) bytes = withDensity(bytes, dpi);
  if (metadata) {
    const orientation = image.original ? item.facts.orientation : 1;
    bytes = withExif(bytes, metadata.exif, {
      ...orientSize(image.size, orientation),
      orientation,
      ...(dpi && { dpi }),
    });
  }
  // A PDF is padded as a whole.
  if (limit && bytes.length < limit.atLeast && !plan.forPdf) {
    bytes = padTo(bytes, limit.atLeast);
    notes = [...notes, 'padded'];
  }
  return { ...image, bytes, notes, carried: metadata?.kinds ?? [] };
};
