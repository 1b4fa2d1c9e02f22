import pLimit from 'p-limit';
import { isFailure, reasonOf, throwIfCancelled } from '../failure';
import type { Device } from '../ports';
import type { Ledger } from './ledger';
import type { Readable } from './record';

/** What each step of a job is given. */
export interface Run {
  device: Device;
  ledger: Ledger;
  signal: AbortSignal;
  /** Reports on an item by its id, or on the ZIP or PDF as `bundle`. */
  report(id: string, fraction: number | null): void;
}

export const withItemError = (
  { items }: Ledger['record'],
  { id }: Readable,
  error: string | null,
): Ledger['record']['items'] =>
  items.map((item) =>
    item.id === id && item.facts ? { ...item, error } : item,
  );

/** An item fails alone. Only a cancel or a full disk stops the rest. */
export const forEachItem = async (
  run: Run,
  items: Readable[],
  lanes: number,
  work: (item: Readable) => Promise<void>,
): Promise<void> => {
  const inLane = pLimit(lanes);
  const stops: unknown[] = [];

  const attempt = async (item: Readable): Promise<void> => {
    throwIfCancelled(run.signal);
    try {
      await work(item);
    } catch (error) {
      if (isFailure(error, 'cancelled', 'diskFull')) throw error;
      await run.ledger.update((record) => ({
        items: withItemError(record, item, reasonOf(error)),
      }));
    } finally {
      run.report(item.id, null);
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
  throwIfCancelled(run.signal);
};
