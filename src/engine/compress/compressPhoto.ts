import type { OutputNote } from '../model/outputFile';
import { keepOnlyPicture, portableExif, withExif } from '../metadata';
import type { CarriedKind } from '../model/privacy';
import { orientSize } from '../picture';
import type { Size } from '../picture';
import type { Device } from '../ports';
import { reencode } from './reencode';
import type { CompressTask } from './reencode';
import type { ByteWindow } from './window';

export interface CompressedImage {
  bytes: Uint8Array;
  size: Size;
  notes: OutputNote[];
  carried: CarriedKind[];
}

// The most that a container spends on wrapping an Exif block.
const exifWrapping = 32;
const smallestPicture = 2000;

const lessExif = ({ min, max }: ByteWindow, exif: Uint8Array): ByteWindow => ({
  min: Math.max(min - exif.length, smallestPicture * 0.9),
  max: Math.max(max - exif.length - exifWrapping, smallestPicture),
});

const applicable = (
  notes: Partial<Record<OutputNote, boolean>>,
): OutputNote[] =>
  (Object.keys(notes) as OutputNote[]).filter((note) => notes[note]);

/** The finished bytes of one photo. */
export const compressPhoto = async (
  device: Device,
  task: CompressTask,
): Promise<CompressedImage> => {
  const { item, plan } = task;
  const { facts } = item;
  const exif =
    plan.privacy === 'off'
      ? portableExif(await device.files.read(item.uri))
      : null;
  const carried: CarriedKind[] = exif ? ['other'] : [];
  const window =
    task.window && exif ? lessExif(task.window, exif) : task.window;

  const keepOriginal = async (note: OutputNote): Promise<CompressedImage> => {
    const source = await device.files.read(item.uri);
    const { orientation } = facts;
    const bytes = exif
      ? withExif(keepOnlyPicture(source), exif, {
          ...orientSize(facts, orientation),
          orientation,
        })
      : keepOnlyPicture(source, { orientation });
    return { bytes, size: facts, notes: [note], carried };
  };
  const originalIsUnder = (bytes: number): boolean =>
    plan.original === 'ifSmaller' && item.pictureBytes <= bytes;

  if (plan.original === 'always') return keepOriginal('exactPixels');
  if (window && originalIsUnder(window.max)) {
    return keepOriginal('alreadyOptimal');
  }
  const { bytes, size, reduced } = await reencode(device, { ...task, window });
  if (originalIsUnder(bytes.length)) return keepOriginal('alreadyOptimal');

  return {
    bytes: exif ? withExif(bytes, exif, { ...size, orientation: 1 }) : bytes,
    size,
    carried,
    notes: applicable({
      reduced,
      firstFrame: facts.animated,
      whiteBackground: item.transparent && plan.format === 'jpeg',
      fromHeic: facts.format === 'heic',
    }),
  };
};
