import { Failure, isFailure, reasonOf } from '../failure';
import { extensionOf, jobFile } from '../model/paths';
import { isEdited, noEdit } from '../model/sourceItem';
import type { PictureEdit, SourceImage, SourceItem } from '../model/sourceItem';
import { limits } from '../limits';
import { hasLocation, inspectImage, keepOnlyPicture } from '../metadata';
import { pixelCount } from '../picture';
import type { ImageFacts } from '../picture';
import type { Device, PickedFile } from '../ports';
import { editedSize } from '../raster/editedSize';
import { formatBytes } from '../units';
import { assertComplete } from './assertComplete';
import { makeThumbnail } from './thumbnail';

/** A picked photo, or a captured page with its corners. */
export type Incoming = PickedFile & {
  kind?: SourceItem['kind'];
  edit?: PictureEdit;
};

const acceptedFacts = (device: Device, bytes: Uint8Array): ImageFacts => {
  const facts = inspectImage(bytes);
  if (facts.format === 'heic' && !device.codec.decodesHeic) {
    throw new Failure('unsupported', 'This device cannot read HEIC.');
  }
  if (pixelCount(facts) > limits.sourcePixels) {
    throw new Failure(
      'overLimit',
      `At ${facts.width} × ${facts.height} this picture is over the limit of ${limits.sourcePixels / 1e6} megapixels.`,
    );
  }
  return facts;
};

const keptPicture = async (
  device: Device,
  picked: PickedFile,
  pathFor: (extension: string) => string,
  edit: PictureEdit,
): Promise<Omit<SourceImage, 'id' | 'name' | 'kind' | 'order'>> => {
  if (picked.bytes > limits.sourceBytes) {
    throw new Failure(
      'overLimit',
      `At ${formatBytes(picked.bytes)} this file is over the limit of ${formatBytes(limits.sourceBytes)}.`,
    );
  }
  const arrived = pathFor('picked');
  await picked.keepAt(arrived);
  const bytes = await device.files.read(arrived);
  const facts = acceptedFacts(device, bytes);
  const uri = pathFor(extensionOf(facts.format));
  await device.files.move(arrived, uri);

  const picture = { uri, facts, ...edit, ...editedSize(facts, edit) };
  return {
    ...picture,
    ...(await makeThumbnail(device, picture, pathFor, async (raster) => {
      if (facts.format === 'jpeg' && !isEdited(edit))
        await assertComplete(device.codec, raster, facts, bytes);
    })),
    mime: `image/${facts.format}`,
    bytes: bytes.length,
    pictureBytes:
      facts.format === 'heic'
        ? bytes.length
        : keepOnlyPicture(bytes, facts).length,
    hadGps: await hasLocation(bytes),
    takenAt: null,
    gone: false,
    error: null,
  };
};

/**
 * Takes over a picked file. One that cannot be read becomes an item that carries
 * its reason; one of another type gives null.
 */
export const importPhoto = async (
  device: Device,
  jobId: string,
  picked: Incoming,
): Promise<SourceItem | null> => {
  const { kind = 'photo', edit = noEdit } = picked;
  const id = device.newId();
  const item = { id, kind, name: picked.name, order: 0 } as const;
  const written: string[] = [];
  const pathFor = (extension: string): string => {
    const path = jobFile(jobId, id, extension);
    written.push(path);
    return path;
  };
  try {
    return { ...item, ...(await keptPicture(device, picked, pathFor, edit)) };
  } catch (error) {
    await picked.discard();
    for (const path of written) await device.files.remove(path);
    if (isFailure(error, 'unsupported')) return null;
    return {
      ...item,
      bytes: picked.bytes,
      facts: null,
      error: reasonOf(error),
    };
  }
};
