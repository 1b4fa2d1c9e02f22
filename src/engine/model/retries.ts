import { imageOf } from './lookups';
import type { OutputFile } from './outputFile';
import type { JobRecord } from './record';
import type { Retry } from './remedy';
import type { SourceImage } from './sourceItem';

/** The retry that has yet to replace it. */
export const pendingRetry = (image?: OutputFile): Retry | undefined =>
  image?.outdated ? image.retries?.at(-1) : undefined;

/** The retries that did no better than it. */
export const vainRetries = (image: OutputFile): Retry[] =>
  image.retries?.filter((retry) => retry !== pendingRetry(image)) ?? [];

/** The picture with the settings that made its result, which a pending retry has since changed. */
export const asMade = (record: JobRecord, item: SourceImage): SourceImage => ({
  ...item,
  revised: pendingRetry(imageOf(record, item))?.earlier ?? item.revised,
});
