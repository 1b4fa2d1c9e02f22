import type { Files } from '../ports';
import type { StoredJob } from '../model/storedJob';
import { isReadable, unfinishedItems } from '../model/lookups';

/** Clears old errors, and drops the outputs that a retry has to make again. */
export const reopen = async (
  files: Files,
  storedJob: StoredJob,
  withAuto: boolean,
): Promise<void> => {
  const { images, bundle, items, settings } = storedJob.record;
  const missed = images.filter(
    ({ targetMet }) => withAuto && (targetMet ?? bundle?.targetMet) === false,
  );
  const changes = missed.length + unfinishedItems(storedJob.record).length > 0;
  const outdated = bundle && changes ? [...missed, bundle] : missed;
  await storedJob.update(() => ({
    items: items.map((item) =>
      isReadable(item) ? { ...item, error: null } : item,
    ),
    images: images.filter((image) => !missed.includes(image)),
    bundle: changes ? null : bundle,
    settings: withAuto ? { ...settings, resize: 'auto' } : settings,
  }));
  for (const { uri } of outdated) await files.remove(uri);
};
