import { z } from 'zod';
import { draftSchema } from '../model/draft';
import type { Draft } from '../model/draft';
import { migrateRecord } from '../model/migrate';
import { recordSchema } from '../model/record';
import type { JobRecord } from '../model/record';
import type { RecordStore } from '../model/recordStore';
import { parseStored } from '../model/stored';

export interface StoredRecords {
  jobs: JobRecord[];
  drafts: Draft[];
  /** Damaged, from a later release, or unreadable just now. Their files stay. */
  unreadIds: string[];
}

const storedSchema = z.preprocess(
  migrateRecord,
  z.union([recordSchema, draftSchema]),
);

const asInterrupted = (record: JobRecord): JobRecord => ({
  ...record,
  job: {
    ...record.job,
    status: 'failed',
    error: 'The app was closed before this job finished.',
  },
});

/** All that is stored. A job that was running has failed. */
export const loadRecords = async (
  records: RecordStore,
): Promise<StoredRecords> => {
  const stored: StoredRecords = { jobs: [], drafts: [], unreadIds: [] };
  const load = async (id: string): Promise<void> => {
    const text = await records.read(id).catch(() => null);
    const found = parseStored(storedSchema, text);
    if (!found || ('job' in found ? found.job : found).id !== id) {
      stored.unreadIds.push(id);
    } else if ('job' in found) {
      const wasRunning = found.job.status === 'running';
      stored.jobs.push(wasRunning ? asInterrupted(found) : found);
    } else {
      stored.drafts.push(found);
    }
  };
  await Promise.all((await records.ids()).map(load));
  return stored;
};
