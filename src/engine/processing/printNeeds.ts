import type { SizeLimit } from '../compress/window';
import { imageOf } from '../model/lookups';
import type { JobRecord } from '../model/record';
import { sharingItems } from './budget';
import { needOf, sharesOf } from './shares';
import type { LearntNeeds } from './shares';

// A page's ease is its bytes against those at which it can just be read.
const eases = { safe: 1.15, comfortable: 2 };
// A ticket's measure rests on few words, and doubt costs the other pages little.
const allowance = 3000;
// The pages are made again for it, so the worst has to gain this much ease.
const worthwhileGain = 1.15;

/**
 * Needs that make every page as easy to read as the next; null while a picture
 * has no result, or where all read well. A page that can be read stays so, and
 * a picture without print counts as comfortable with its first share.
 */
export const printNeeds = (
  record: JobRecord,
  limit: SizeLimit,
  learnt: LearntNeeds,
): { needs: LearntNeeds; worthwhile: boolean } | null => {
  const firstShare = sharesOf(record, limit);
  const needs: LearntNeeds = new Map();
  const pages = [];
  for (const item of sharingItems(record)) {
    const image = imageOf(record, item);
    if (!image) return null;
    const { bytes, readableBytes } = image;
    const { least, most } = needOf(record, item, learnt);
    const weight = readableBytes
      ? readableBytes + allowance
      : firstShare(item).max / eases.comfortable;
    const isReadable = bytes >= (readableBytes ?? 0);
    const kept = isReadable ? Math.min(bytes, weight * eases.safe) : 0;
    needs.set(item.id, {
      weight,
      least: Math.max(least, Math.floor(kept)),
      most,
    });
    const canGain = readableBytes && bytes < most;
    if (canGain) pages.push({ item, weight, ease: bytes / weight });
  }
  const worst = Math.min(...pages.map(({ ease }) => ease));
  if (worst >= eases.comfortable) return null;

  const evenShare = sharesOf(record, limit, needs);
  const worthwhile = pages.every(
    ({ item, weight }) =>
      evenShare(item).min / weight >= worst * worthwhileGain,
  );
  return { needs, worthwhile };
};
