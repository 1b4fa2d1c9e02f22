import {
  imageOf,
  isReadable,
  outputsOf,
  presentBundle,
  presentImages,
  totalBytes,
} from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import type { JobRecord } from '../model/record';
import type { ChosenSettings } from '../model/settings';
import { kilobyte } from '../units';
import type { Revision } from './retry';

/** Null where there is no limit on the whole, or not yet a whole to weigh. */
export const wholeTargetMet = (record: JobRecord): boolean | null => {
  const { targetKB, targetScope, output } = record.settings;
  if (!targetKB || targetScope !== 'whole') return null;
  if (output !== 'files') return presentBundle(record)?.targetMet ?? null;
  const outputs = outputsOf(record);
  return outputs.length > 0 ? totalBytes(outputs) <= targetKB * kilobyte : null;
};

export const missedImages = (record: JobRecord): OutputFile[] =>
  presentImages(record).filter(({ targetMet }) => targetMet === false);

export const illegibleImages = (record: JobRecord): OutputFile[] =>
  presentImages(record).filter(({ notes }) => notes.includes('textTooSmall'));

const remedies = {
  jpeg: { format: 'jpeg' },
  webp: { format: 'webp' },
  auto: { resize: 'auto' },
  bw: { paper: 'bw' },
} satisfies Record<string, Partial<ChosenSettings>>;

export type Remedy = keyof typeof remedies;

export interface Problem {
  kind: 'overTarget' | 'textTooSmall';
  images: OutputFile[];
}

/** The retries that could put these results right, the likeliest first. */
export const remediesFor = (
  record: JobRecord,
  { kind, images }: Problem,
  encodesWebp: boolean,
): (Revision & { remedy: Remedy })[] => {
  const { resize, paper, output, mode } = record.settings;
  const items = record.items
    .filter(isReadable)
    .filter(
      (item) =>
        !item.gone && images.some((image) => image === imageOf(record, item)),
    );
  if (items.length === 0) return [];

  const anyIs = (mime: string): boolean =>
    images.some((image) => image.mime === mime);
  const isPdf = output === 'pdf';
  const isOver = kind === 'overTarget';
  const isPaper =
    isPdf || paper === 'white' || items.some((item) => item.kind === 'scan');
  const helps: Record<Remedy, boolean> = {
    jpeg:
      isOver &&
      !isPdf &&
      anyIs('image/png') &&
      !items.some((item) => item.transparent),
    bw: paper !== 'bw' && (isOver ? isPaper : true),
    // An exact size is the user's own demand, so it is the last thing to give up.
    auto: mode === 'target' && (resize === 'none' || resize === 'longest'),
    webp: encodesWebp && !isPdf && !anyIs('image/webp'),
  };
  const order: Remedy[] = isOver
    ? ['jpeg', 'auto', 'bw', 'webp']
    : ['bw', 'webp'];
  return order
    .filter((remedy) => helps[remedy])
    .slice(0, 2)
    .map((remedy) => ({
      remedy,
      settings: remedies[remedy],
      itemIds: items.map(({ id }) => id),
    }));
};
