import dayjs from 'dayjs';
import { formatVersion } from './record';
import type { DraftAction, JobRecord, SourceItem } from './record';
import type { ChosenSettings } from './settings';

/** A selection that has not been processed. Its files are in the job's folder. */
export interface Draft {
  id: string;
  action: DraftAction;
  items: SourceItem[];
}

export const newRecord = (
  { id, action, items }: Draft,
  settings: ChosenSettings,
  namePattern: string,
): JobRecord => ({
  version: formatVersion,
  job: {
    id,
    action:
      action === 'pdf' && items.every(({ kind }) => kind === 'scan')
        ? 'scan'
        : action,
    status: 'draft',
    createdAt: dayjs().toISOString(),
    settingsId: id,
    itemIds: [],
    outputIds: [],
    totalInBytes: 0,
    totalOutBytes: 0,
    error: null,
    namePattern,
  },
  settings: {
    ...settings,
    id,
    stripMeta: settings.stripMeta || action === 'clean',
  },
  items: items.map((item, order) => ({ ...item, order })),
  images: [],
  bundle: null,
  texts: [],
});
