import { limitOf } from '../compress/window';
import type { SizeLimit } from '../compress/window';
import {
  imageOf,
  isReadable,
  presentImages,
  totalBytes,
} from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import { sharesLimit } from '../recipe/recipeFor';
import { wrappingBytes } from './wrapping';

export const wholeLimitOf = ({ settings }: JobRecord): SizeLimit | null =>
  settings.targetScope === 'whole' ? limitOf(settings) : null;

export const bytesOf = (record: JobRecord, item: SourceImage): number => {
  const image = imageOf(record, item);
  return image?.gone === false ? image.bytes : 0;
};

/** It has not failed, and its source is still there. */
const canMake = ({ gone, error }: SourceImage): boolean => !gone && !error;

/** It can be made to a share of the limit. Any other picture weighs what it weighs. */
export const takesShare = (record: JobRecord, item: SourceImage): boolean =>
  canMake(item) && sharesLimit(item, record.settings);

export const sharingItems = (record: JobRecord): SourceImage[] =>
  record.items.filter(isReadable).filter((item) => takesShare(record, item));

/** The items that the output will hold, and the limit on their images together. */
export const budgetOf = (
  record: JobRecord,
  limit: SizeLimit,
): SizeLimit & { items: SourceImage[]; total: number } => {
  const items = record.items
    .filter(isReadable)
    .filter((item) => canMake(item) || bytesOf(record, item) > 0);
  const wrapping = wrappingBytes(record, items);
  return {
    items,
    total: totalBytes(presentImages(record)),
    min: limit.min - wrapping.min,
    max: limit.max - wrapping.max,
    atLeast: limit.atLeast - wrapping.min,
  };
};
