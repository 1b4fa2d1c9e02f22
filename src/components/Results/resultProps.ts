import { router } from 'expo-router';
import type { Result } from '@/engine/jobs/verdict';
import { itemLabel, presentBundle } from '@/engine/model/lookups';
import { outputOf } from '@/engine/model/outputs';
import type { JobRecord } from '@/engine/model/record';

export interface ResultProps extends Result {
  record: JobRecord;
}

/** Its picture is in a PDF, where it has no file name. */
export const isOnPage = (record: JobRecord): boolean =>
  presentBundle(record) !== null && outputOf(record.settings).paged;

export const resultName = ({ record, item, image }: ResultProps): string =>
  isOnPage(record) ? itemLabel(item) : image.name;

export const openCompare = ({ item, image }: Result): void =>
  router.navigate({
    pathname: '/compare',
    params: { job: image.jobId, item: item.id },
  });
