import { allEnded } from '../allEnded';
import { isFailure, reasonOf } from '../failure';
import { readCapture } from '../metadata';
import { runPaced } from '../metadata/steps';
import { jobFile } from '../model/paths';
import { isEdited, noEdit } from '../model/edit';
import type { PictureEdit } from '../model/edit';
import type { ChangedFields } from '../model/settingsFields';
import type { SourceImage, SourceItem } from '../model/sourceItem';
import { nextTurn } from '../nextTurn';
import { createPacer } from '../pacer';
import type { Device, PickedFile, Raster } from '../ports';
import { heldDecodesOf } from '../raster/heldDecodes';
import { editedSize } from '../crop/editedSize';
import { endsFlat } from './endsFlat';
import { keepSource } from './keepSource';
import { makeThumbnail } from './thumbnail';

/** A picked photo, or a captured page with its corners. */
export type Incoming = PickedFile & {
  kind?: SourceItem['kind'];
  edit?: PictureEdit;
  /** What Reset returns to. For a new scan, that is its first edit. */
  asKept?: PictureEdit | null;
  ownFields?: ChangedFields;
};

const keptPicture = async (
  device: Device,
  picked: PickedFile,
  pathFor: (extension: string) => string,
  edit: PictureEdit,
  isFirstRound: boolean,
): Promise<Omit<SourceImage, 'id' | 'name' | 'kind' | 'order' | 'asKept'>> => {
  const yieldToUi = createPacer(new AbortController().signal);
  const { uri, bytes, pickedBytes, image, stored } = await keepSource(
    device,
    picked,
    pathFor,
    yieldToUi,
  );
  const { codec } = device;
  const { facts, blocks } = image;
  if (isFirstRound) heldDecodesOf(codec).claim(uri, 'spare');
  // Other formats may be read from their file to be turned.
  if (isFirstRound && codec.preload && facts.format === 'jpeg')
    codec.preload(uri, bytes);
  else await stored;

  // Counting is slow, so it takes a cause. An edit can hide the picture's end.
  const assertWhole = async (decoded: Raster): Promise<void> => {
    if (!blocks) return;
    const hasCause =
      blocks.inDoubt ||
      (!isEdited({ edit }) &&
        (await endsFlat(codec, decoded, facts.orientation)));
    if (hasCause) await runPaced(blocks.count(), yieldToUi);
  };

  const picture = { uri, facts, edit, ...editedSize(facts, edit) };
  const [thumbnail, capture] = await allEnded([
    makeThumbnail(device, picture, pathFor, assertWhole),
    // Once the other files of a pick have reached the codec too.
    nextTurn().then(() => readCapture(bytes)),
    stored,
  ]);
  return {
    ...picture,
    ...thumbnail,
    ...capture,
    mime: `image/${facts.format}`,
    bytes: pickedBytes,
    pictureBytes: image.pictureBytes(),
    own: {},
    revised: {},
    gone: false,
    error: null,
  };
};

/**
 * Takes over a picked file. One that cannot be read becomes an item that carries
 * its reason; one of another type gives null. The first round of a pick, which
 * people wait for, spends memory to save time.
 */
export const importPhoto = async (
  device: Device,
  jobId: string,
  picked: Incoming,
  isFirstRound = true,
): Promise<SourceItem | null> => {
  const { kind = 'photo', edit = noEdit } = picked;
  const { asKept = kind === 'scan' ? edit : null } = picked;
  const id = device.newId();
  const item = { id, kind, name: picked.name, order: 0 } as const;
  const written: string[] = [];
  const pathFor = (extension: string): string => {
    const path = jobFile(jobId, id, extension);
    written.push(path);
    return path;
  };
  try {
    const picture = await keptPicture(
      device,
      picked,
      pathFor,
      edit,
      isFirstRound,
    );
    return { ...item, ...picture, asKept };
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
