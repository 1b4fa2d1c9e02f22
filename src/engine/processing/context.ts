import pLimit from 'p-limit';
import { copyIsGone, isFailure, reasonOf, throwIfCancelled } from '../failure';
import type { Device } from '../ports';
import type { ResultPreviews } from '../previews/resultPreviews';
import type { StoredJob } from '../model/storedJob';
import type { SourceImage } from '../model/sourceItem';

/** What each step of a job is given. */
export interface JobContext {
  device: Device;
  storedJob: StoredJob;
  previews: ResultPreviews;
  signal: AbortSignal;
  /** Reports on an item by its id, or on the ZIP or PDF as `bundle`. */
  report(id: string, fraction: number | null): void;
}

export const withItemError = (
  { items }: StoredJob['record'],
  { id }: SourceImage,
  error: string | null,
): StoredJob['record']['items'] =>
  items.map((item) =>
    item.id === id && item.facts ? { ...item, error } : item,
  );

/** An item fails alone. Only a cancel or a full disk stops the rest. */
export const forEachItem = async (
  context: JobContext,
  items: SourceImage[],
  lanes: number,
  work: (item: SourceImage) => Promise<void>,
): Promise<void> => {
  const inLane = pLimit(lanes);
  const stops: unknown[] = [];

  const attempt = async (item: SourceImage): Promise<void> => {
    throwIfCancelled(context.signal);
    try {
      if (item.gone) throw copyIsGone();
      await work(item);
    } catch (error) {
      if (isFailure(error, 'cancelled', 'diskFull')) throw error;
      await context.storedJob.update((record) => ({
        items: withItemError(record, item, reasonOf(error)),
      }));
    } finally {
      context.report(item.id, null);
    }
  };

  await Promise.all(
    items.map((item) =>
      inLane(async () => {
        if (stops.length > 0) return;
        await attempt(item).catch((error: unknown) => stops.push(error));
      }),
    ),
  );
  if (stops.length > 0) throw stops[0];
  throwIfCancelled(context.signal);
};
