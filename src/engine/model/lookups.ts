import { sum } from '../units';
import type { OutputFile } from './outputFile';
import type { JobRecord, OcrResult } from './record';
import type { SourceImage, SourceItem } from './sourceItem';

export const isReadable = (item: SourceItem): item is SourceImage =>
  item.facts !== null;

export const filesOfItem = (item: SourceItem): string[] =>
  isReadable(item) ? [item.uri, item.thumbnail] : [];

export const itemLabel = ({ name, kind, order }: SourceItem): string =>
  name ?? `${kind === 'scan' ? 'Scan' : 'Photo'} ${order + 1}`;

export const imageOf = (
  { images }: JobRecord,
  item: SourceItem,
): OutputFile | undefined =>
  images.find(({ sourceId }) => sourceId === item.id);

export const textOf = (
  { texts }: JobRecord,
  item: SourceItem,
): OcrResult | undefined => texts.find(({ sourceId }) => sourceId === item.id);

/** In Selection order, whichever finished first. */
export const orderedImages = (record: JobRecord): OutputFile[] =>
  record.items.flatMap((item) => imageOf(record, item) ?? []);

export const presentImages = (record: JobRecord): OutputFile[] =>
  orderedImages(record).filter(({ gone }) => !gone);

/** It exists, and no retry has to make it again. */
export const isCurrent = (output: OutputFile | null | undefined): boolean =>
  output?.gone === false && !output.outdated;

/** What Save and Share hand over. */
export const outputsOf = (record: JobRecord): OutputFile[] =>
  record.bundle ? [record.bundle] : orderedImages(record);

export const isFinished = (record: JobRecord, item: SourceItem): boolean =>
  record.job.action === 'ocr'
    ? textOf(record, item) !== undefined
    : isCurrent(imageOf(record, item));

export const unfinishedItems = (record: JobRecord): SourceImage[] =>
  record.items.filter(isReadable).filter((item) => !isFinished(record, item));

export const canRetry = (record: JobRecord): boolean =>
  unfinishedItems(record).length > 0 ||
  (record.job.status !== 'done' && record.items.some(isReadable));

export const totalBytes = (files: { bytes: number }[]): number =>
  sum(files.map(({ bytes }) => bytes));
