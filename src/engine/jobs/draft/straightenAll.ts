import { isFailure, throwIfCancelled } from '../../failure';
import { isEdited, noEdit, sameEdit } from '../../model/edit';
import type { PictureEdit } from '../../model/edit';
import { isReadable } from '../../model/lookups';
import type { SourceImage, SourceItem } from '../../model/sourceItem';
import type { Device } from '../../ports';
import { findCorners } from '../../previews/findCorners';
import { looksLikeScreenshot } from '../../recipe/kinds';
import type { DraftManager } from './draftManager';

/** The edits that Straighten all made, by item id. */
export type Straightened = Record<string, PictureEdit | undefined>;

const uneditedIn = ({ current }: DraftManager): SourceImage[] =>
  (current?.items ?? []).filter(isReadable).filter((item) => !isEdited(item));

// A card in a screenshot passes for a page. A long receipt has its shape, but is a photo.
const isScreenshot = (item: SourceImage): boolean =>
  item.facts.lossless && looksLikeScreenshot(item);

/** Crops each unedited picture to its page. A failure waits until the rest are done. */
export const straightenAll = (
  device: Device,
  draft: DraftManager,
  onStep: (fraction: number, made: Straightened) => void,
): Promise<void> =>
  draft.run(async (signal) => {
    const straighten = async (item: SourceImage): Promise<Straightened> => {
      // The user may edit or remove a picture at any time.
      const isWaiting = () =>
        uneditedIn(draft).some(({ id }) => id === item.id);
      const corners =
        isWaiting() && !isScreenshot(item) && (await findCorners(device, item));
      throwIfCancelled(signal);
      if (!corners || !isWaiting()) return {};
      const edit = { ...noEdit, corners };
      await draft.edit(item.id, edit);
      return { [item.id]: edit };
    };
    const items = uneditedIn(draft);
    const failures: unknown[] = [];
    for (const [at, item] of items.entries()) {
      const made = await straighten(item).catch((error: unknown) => {
        if (isFailure(error, 'cancelled')) throw error;
        failures.push(error);
        return {};
      });
      onStep((at + 1) / items.length, made);
    }
    if (failures.length > 0) throw failures[0];
  });

/** Those that the user has not edited since. */
export const stillStraightened = (
  items: SourceItem[],
  made: Straightened,
): SourceImage[] =>
  items.filter(isReadable).filter(({ id, edit }) => {
    const ours = made[id];
    return ours && sameEdit(ours, edit);
  });

export const undoStraightening = (
  draft: DraftManager,
  made: Straightened,
): Promise<void> =>
  draft.run(async () => {
    for (const id of Object.keys(made)) {
      const left = stillStraightened(draft.current?.items ?? [], made);
      if (left.some((item) => item.id === id)) await draft.edit(id, noEdit);
    }
  });
