import type { Files } from '../ports';
import type { Ledger } from './ledger';
import { isReadable, unfinishedItems } from './lookups';

/** Clears old errors, and drops the outputs that a retry has to make again. */
export const reopen = async (
  files: Files,
  ledger: Ledger,
  withAuto: boolean,
): Promise<void> => {
  const { images, bundle, items, settings } = ledger.record;
  const missed = images.filter(
    ({ targetMet }) => withAuto && (targetMet ?? bundle?.targetMet) === false,
  );
  const changes = missed.length + unfinishedItems(ledger.record).length > 0;
  const outdated = bundle && changes ? [...missed, bundle] : missed;
  await ledger.update(() => ({
    items: items.map((item) =>
      isReadable(item) ? { ...item, error: null } : item,
    ),
    images: images.filter((image) => !missed.includes(image)),
    bundle: changes ? null : bundle,
    settings: withAuto ? { ...settings, resize: 'auto' } : settings,
  }));
  for (const { uri } of outdated) await files.remove(uri);
};
