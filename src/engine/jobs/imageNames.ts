import { outputFormat } from '../compress/plan';
import { nameOutputs } from '../names';
import { isReadable } from './lookups';
import { extensionOf } from './paths';
import type { JobRecord, OutputFile, Readable } from './record';

export type ImageName = Pick<OutputFile, 'name' | 'renamed'>;

/** Settled before any work, so a retry gives the same names. */
export const imageNames = ({
  job,
  items,
  settings,
}: JobRecord): ((item: Readable) => ImageName) => {
  const readable = items.filter(isReadable);
  const names = nameOutputs(
    readable.map((item) => ({
      name: item.name ?? (item.kind === 'scan' ? 'scan' : null),
      extension: extensionOf(outputFormat(item, settings)),
      position: item.order + 1,
    })),
    { pattern: job.namePattern, dropDates: settings.stripMeta },
  );
  return (item) =>
    names[readable.findIndex(({ id }) => id === item.id)] as ImageName;
};
