import { outputFormat } from '../compress/plan';
import { nameOutputs } from '../names';
import { isReadable } from '../model/lookups';
import { extensionOf } from '../model/paths';
import type { OutputFile } from '../model/outputFile';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';

export type ImageName = Pick<OutputFile, 'name' | 'renamed'>;

/** Settled before any work, so a retry gives the same names. */
export const imageNames = ({
  job,
  items,
  settings,
}: JobRecord): ((item: SourceImage) => ImageName) => {
  const readable = items.filter(isReadable);
  const names = nameOutputs(
    readable.map((item) => ({
      name: item.name ?? (item.kind === 'scan' ? 'scan' : null),
      extension: extensionOf(outputFormat(item, settings)),
      position: item.order + 1,
    })),
    { pattern: job.namePattern, dropDates: settings.privacy === 'full' },
  );
  return (item) =>
    names[readable.findIndex(({ id }) => id === item.id)] as ImageName;
};
