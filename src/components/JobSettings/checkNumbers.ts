import { prefsAtom } from '@/atoms/prefs';
import { changeView, settingsFormAtom } from '@/atoms/settingsForm';
import type { SheetName } from '@/atoms/settingsForm';
import { store } from '@/atoms/store';
import { choicesOf, hasOwnFields } from '@/engine/model/ownFields';
import { readFields } from '@/engine/model/readFields';
import type { TypedField } from '@/engine/model/settingsFields';
import { fieldsFor } from '@/engine/model/settingsForm';

/** The limits are on the screen itself. */
export const sheetOf: Partial<Record<TypedField, SheetName>> = {
  longestPx: 'resize',
  width: 'resize',
  height: 'resize',
  dpi: 'resize',
  marginMm: 'output',
};

/** True if every number is right. Otherwise leads to the first wrong one, wherever it is. */
export const checkNumbers = (): boolean => {
  const { draft, job, shownId } = store.get(settingsFormAtom);
  const owners = job.items
    .map(({ id }) => id)
    .filter((id) => hasOwnFields(draft, id));
  for (const owner of [null, ...owners]) {
    const choices = owner ? choicesOf(draft, owner) : draft;
    const { problems } = readFields(fieldsFor(choices, store.get(prefsAtom)));
    const [field] = problems.keys();
    if (!field) continue;
    changeView({
      itemId: owner ?? shownId,
      reach: owner ? 'visit' : 'job',
      sheet: sheetOf[field],
      typing: false,
      refused: { field },
    });
    return false;
  }
  return true;
};
