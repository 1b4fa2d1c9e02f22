import { makeThumbnail } from '../../intake/thumbnail';
import { isReadable } from '../../model/lookups';
import { jobFile } from '../../model/paths';
import type { PictureEdit } from '../../model/edit';
import type { SourceImage } from '../../model/sourceItem';
import { withEdit } from '../../crop/editRules';
import { removeFiles } from './storedDraft';
import type { DraftContext } from './storedDraft';

/** The source file is never changed: an edit is a few numbers, and a new thumbnail. */
export const editItem = async (
  context: DraftContext,
  itemId: string,
  edit: PictureEdit,
): Promise<void> => {
  const { device, draft, tasks } = context;
  const find = (): SourceImage | undefined =>
    draft.current?.items.filter(isReadable).find(({ id }) => id === itemId);
  const [jobId, item] = [draft.current?.id, find()];
  if (!jobId || !item) return;

  await tasks.start({ jobId, kind: 'import' }, async () => {
    const picture = withEdit(item, edit);
    const thumbnailId = device.newId();
    const edited = {
      ...picture,
      ...(await makeThumbnail(device, picture, (extension) =>
        jobFile(jobId, thumbnailId, extension),
      )),
    };
    const replaced = find();
    if (!replaced) return removeFiles(context, [edited.thumbnail]);
    await draft.update(({ items }) => ({
      items: items.map((other) => (other === replaced ? edited : other)),
    }));
    await removeFiles(context, [replaced.thumbnail]);
  });
};
