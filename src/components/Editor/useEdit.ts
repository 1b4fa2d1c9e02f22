import { useState } from 'react';
import {
  cropRulesOf,
  nextRotation,
  startingEdit,
  withCovers,
  withCrop,
  withEdit,
  withRotation,
} from '@/engine/crop/editRules';
import type { ChosenSettings } from '@/engine/model/settings';
import { sameEdit, type PictureEdit } from '@/engine/model/edit';
import type { SourceImage } from '@/engine/model/sourceItem';
import type { Rect, Rotation } from '@/engine/picture';

export interface EditState {
  edit: PictureEdit;
  /** The picture as of the last step that was not taken in the frame, which starts from it. */
  staged: SourceImage;
  crop(turned: Rect): void;
  cover(turned: Rect[]): void;
  rotate(): void;
  straighten(straightened: PictureEdit, rotation: Rotation): void;
  /** Absent while the picture is as it started. */
  reset?: () => void;
  /** Brings `staged` up to date for another step. */
  restage(): void;
}

export const useEdit = (
  item: SourceImage,
  settings: ChosenSettings,
): EditState => {
  const rules = cropRulesOf(settings);
  const start = startingEdit(item);
  const [edit, setEdit] = useState(item.edit);
  const [staged, setStaged] = useState(item);

  const stage = (next: PictureEdit) => {
    setEdit(next);
    setStaged(withEdit(staged, next));
  };
  // New settings frame the picture afresh, which must start from the latest crop.
  const [stagedFor, setStagedFor] = useState(settings);
  if (JSON.stringify(stagedFor) !== JSON.stringify(settings)) {
    setStagedFor(settings);
    stage(edit);
  }
  const turn = (from: PictureEdit, rotation: Rotation) =>
    stage(withRotation(withEdit(staged, from), rotation, rules));

  return {
    edit,
    staged,
    crop: (turned) => setEdit((now) => withCrop(now, turned, rules)),
    cover: (turned) => setEdit((now) => withCovers(now, turned)),
    rotate: () => turn(edit, nextRotation[edit.rotation]),
    straighten: turn,
    reset: sameEdit(edit, start) ? undefined : () => stage(start),
    restage: () => stage(edit),
  };
};
