import type { Size } from '../picture';
import { sum } from '../units';
import type { OutputFile } from './outputFile';
import { outputOf } from './outputs';
import type { JobRecord, OcrResult } from './record';
import type { SourceImage, SourceItem } from './sourceItem';

export const isReadable = (item: SourceItem): item is SourceImage =>
  item.facts !== null;

export const filesOfItem = (item: SourceItem): string[] =>
  isReadable(item) ? [...(item.gone ? [] : [item.uri]), item.thumbnail] : [];

export const itemLabel = ({ name, kind, order }: SourceItem): string =>
  name ?? `${kind === 'scan' ? 'Scan' : 'Photo'} ${order + 1}`;

export const imageOf = (
  { images }: JobRecord,
  item: SourceItem,
): OutputFile | undefined =>
  images.find(({ sourceId }) => sourceId === item.id);

/** Only a ZIP or a PDF lacks dimensions. */
export const sizeOf = ({ width, height }: OutputFile): Size => ({
  width: width ?? 1,
  height: height ?? 1,
});

export const textOf = (
  { texts }: JobRecord,
  item: SourceItem,
): OcrResult | undefined => texts.find(({ sourceId }) => sourceId === item.id);

/** In Selection order, whichever finished first. */
export const orderedImages = (record: JobRecord): OutputFile[] =>
  record.items.flatMap((item) => imageOf(record, item) ?? []);

export const presentImages = (record: JobRecord): OutputFile[] =>
  orderedImages(record).filter(({ gone }) => !gone);

export const presentBundle = ({ bundle }: JobRecord): OutputFile | null =>
  bundle?.gone === false ? bundle : null;

/** It exists, and no retry has to make it again. */
export const isCurrent = (output: OutputFile | null | undefined): boolean =>
  output?.gone === false && !output.outdated;

/** What Save and Share hand over: the ZIP or PDF, or else the images. */
export const outputsOf = (record: JobRecord): OutputFile[] => {
  const bundle = presentBundle(record);
  return bundle ? [bundle] : presentImages(record);
};

/** Something made from it can be saved, though a retry may yet replace it. */
export const hasResult = (record: JobRecord, item: SourceItem): boolean => {
  if (record.job.action === 'ocr') return textOf(record, item) !== undefined;
  const image = imageOf(record, item);
  return image !== undefined && (!image.gone || presentBundle(record) !== null);
};

/** Processing has nothing left to do for it. */
export const isFinished = (record: JobRecord, item: SourceItem): boolean =>
  record.job.action === 'ocr'
    ? textOf(record, item) !== undefined
    : isCurrent(imageOf(record, item));

export const unfinishedItems = (record: JobRecord): SourceImage[] =>
  record.items.filter(isReadable).filter((item) => !isFinished(record, item));

/** It has an error in place of a result. */
export const failedItems = (record: JobRecord): SourceItem[] =>
  record.items.filter(
    (item) => item.error && !hasResult(record, item) && !imageOf(record, item),
  );

export const needsBundle = (record: JobRecord): boolean =>
  outputOf(record.settings).bundle !== null &&
  presentImages(record).length > 0 &&
  !isCurrent(record.bundle);

/** Every file that the record counts on. */
export const filesOf = (record: JobRecord): string[] => [
  ...record.items.flatMap(filesOfItem),
  ...[presentImages(record), presentBundle(record) ?? [], record.texts]
    .flat()
    .map(({ uri }) => uri),
];

export const totalBytes = (files: { bytes: number }[]): number =>
  sum(files.map(({ bytes }) => bytes));
