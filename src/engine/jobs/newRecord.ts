import dayjs from 'dayjs';
import { formatVersion } from '../model/record';
import type { JobRecord } from '../model/record';
import type { Draft } from '../model/draft';
import type { ChosenSettings } from '../model/settings';

export const newRecord = (
  { id, action, items }: Pick<Draft, 'id' | 'action' | 'items'>,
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
    status: 'running',
    createdAt: dayjs().toISOString(),
    settingsId: id,
    itemIds: [],
    outputIds: [],
    totalInBytes: 0,
    totalOutBytes: 0,
    error: null,
    namePattern,
    shared: false,
  },
  settings: {
    ...settings,
    id,
    privacy:
      action === 'clean' && settings.privacy === 'off'
        ? 'full'
        : settings.privacy,
  },
  items: items.map((item, order) => ({ ...item, order })),
  images: [],
  bundle: null,
  texts: [],
});
