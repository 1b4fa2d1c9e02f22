import pLimit from 'p-limit';
import { Failure, reasonOf } from '../failure';
import type { KeyValueStore } from '../ports';
import type { Draft } from './draft';
import type { JobRecord } from './record';

const keyPrefix = 'job:';

/**
 * One key a job, which first holds its draft, so Process is a single write.
 * Writes land in order, and a burst of changes costs one.
 */
export class RecordStore {
  private readonly unwritten = new Map<string, JobRecord | Draft | null>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly store: KeyValueStore) {}

  async ids(): Promise<string[]> {
    return (await this.store.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  read(id: string): Promise<string | null> {
    return this.store.getItem(keyPrefix + id);
  }

  /** Null deletes. Resolves once this value, or a later one, is stored. */
  write(id: string, value: JobRecord | Draft | null): Promise<void> {
    this.unwritten.set(id, value);
    return this.inTurn(() => this.flush(id));
  }

  private async flush(id: string): Promise<void> {
    const value = this.unwritten.get(id);
    if (value === undefined) return;
    try {
      await (value
        ? this.store.setItem(keyPrefix + id, JSON.stringify(value))
        : this.store.removeItem(keyPrefix + id));
    } catch (error) {
      throw new Failure(
        'diskFull',
        `The job could not be recorded. Free some space and retry. (${reasonOf(error)})`,
      );
    }
    if (this.unwritten.get(id) === value) this.unwritten.delete(id);
  }
}
