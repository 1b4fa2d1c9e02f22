import type { Draft } from '../../model/draft';
import type { RecordStore } from '../../model/recordStore';
import type { Device } from '../../ports';
import type { Tasks } from '../tasks';

/** What was still being read will never arrive. */
export const interrupted = ({ arriving, unread }: Draft): Partial<Draft> => ({
  arriving: 0,
  unread: unread + arriving,
});

/** The one live copy of the selection. */
export class StoredDraft {
  current: Draft | null = null;

  constructor(
    private readonly records: RecordStore,
    private readonly onChange: (draft: Draft | null) => void,
  ) {}

  /** Changes what is open, but not what is stored. */
  show(draft: Draft | null): void {
    this.current = draft;
    this.onChange(draft);
  }

  /** Takes effect at once, and resolves when it is stored. */
  async update(change: (draft: Draft) => Partial<Draft>): Promise<void> {
    if (!this.current) return;
    const draft = { ...this.current, ...change(this.current) };
    const isEmpty = draft.items.length + draft.arriving + draft.unread === 0;
    const written = this.records.write(draft.id, isEmpty ? null : draft);
    this.show(draft);
    await written;
  }

  async delete(): Promise<void> {
    const id = this.current?.id;
    this.show(null);
    if (id) await this.records.write(id, null);
  }
}

/** What each operation on the selection is given. */
export interface DraftContext {
  device: Device;
  draft: StoredDraft;
  tasks: Tasks;
}

/** A file that resists is swept at the next launch. */
export const removeFiles = async (
  { device }: DraftContext,
  paths: string[],
): Promise<void> =>
  void (await Promise.allSettled(
    paths.map((path) => device.files.remove(path)),
  ));
