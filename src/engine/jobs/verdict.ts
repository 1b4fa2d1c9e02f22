import { recipeFor } from '../recipe/recipeFor';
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
import type { SourceImage } from '../model/sourceItem';
import type { ImageFormat } from '../picture';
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

export type Remedy = 'jpeg' | 'webp' | 'auto' | 'bw';

export interface Problem {
  kind: 'overTarget' | 'textTooSmall';
  images: OutputFile[];
}

/** Each remedy's settings, the likeliest first; false where it would not help. */
type Offers = [Remedy, Partial<ChosenSettings> | false][];

const anyIs = (images: OutputFile[], format: ImageFormat): boolean =>
  images.some(({ mime }) => mime === `image/${format}`);

const forOverTarget = (
  { resize, paper, output, mode }: ChosenSettings,
  items: SourceImage[],
  images: OutputFile[],
): Offers => {
  const isPdf = output === 'pdf';
  const isPaper =
    isPdf || paper === 'white' || items.some((item) => item.kind === 'scan');
  const others: Offers = [
    ['bw', paper !== 'bw' && isPaper && { paper: 'bw' }],
    ['webp', !isPdf && !anyIs(images, 'webp') && { format: 'webp' }],
  ];
  const auto: Offers = [
    ['auto', mode === 'target' && resize !== 'auto' && { resize: 'auto' }],
  ];
  return [
    ['jpeg', !isPdf && { format: 'jpeg' }],
    // An exact size is the user's own demand, so it is the last thing to give up.
    ...(resize === 'exact' ? [...others, ...auto] : [...auto, ...others]),
  ];
};

/**
 * At the same weight, a screenshot reads best as a few-colour PNG and worst in
 * black and white; a page reads best at one bit a pixel. WebP beats only JPEG.
 */
const forSmallText = (
  { settings, job }: JobRecord,
  items: SourceImage[],
  images: OutputFile[],
): Offers => {
  const { resize, paper, output, mode, format } = settings;
  if (mode !== 'target') return [];
  const isPdf = output === 'pdf';
  const arePages = items.every(
    (item) => recipeFor(item, job.action, settings).kind.coder !== 'graphic',
  );
  const mayBecomePng =
    !isPdf &&
    format !== 'auto' &&
    (paper === 'bw' || items.some(({ facts }) => facts.format === 'png'));
  const auto: Partial<ChosenSettings> = {
    ...(mayBecomePng && { format: 'auto' }),
    ...(resize === 'longest' && { resize: 'auto' }),
  };
  const toWebp = !isPdf && anyIs(images, 'jpeg');
  return [
    ['auto', Object.keys(auto).length > 0 && auto],
    ['bw', arePages && paper !== 'bw' && { paper: 'bw', format: 'auto' }],
    ['webp', toWebp && { format: 'webp' }],
  ];
};

/** The retries that could put these results right, the likeliest first. */
export const remediesFor = (
  record: JobRecord,
  { kind, images }: Problem,
  encodesWebp: boolean,
): (Revision & { remedy: Remedy })[] => {
  const items = record.items
    .filter(isReadable)
    .filter(
      (item) =>
        !item.gone && images.some((image) => image === imageOf(record, item)),
    );
  const isOpaquePng = (item: SourceImage): boolean =>
    !item.transparent && imageOf(record, item)?.mime === 'image/png';
  const offers =
    kind === 'overTarget'
      ? forOverTarget(record.settings, items, images)
      : forSmallText(record, items, images);
  return offers
    .filter(([remedy]) => encodesWebp || remedy !== 'webp')
    .flatMap(([remedy, settings]) => {
      const redone = remedy === 'jpeg' ? items.filter(isOpaquePng) : items;
      const itemIds = redone.map(({ id }) => id);
      return settings && itemIds.length > 0
        ? [{ remedy, settings, itemIds }]
        : [];
    })
    .slice(0, 2);
};
