import type { Draft } from '../../model/draft';
import type { RecordStore } from '../../model/recordStore';
import type { Device } from '../../ports';
import type { Tasks } from '../tasks';

export interface OpenDraft extends Draft {
  /** Picked files that are still being read. */
  arriving: number;
}

/** The one live copy of the selection. */
export class StoredDraft {
  current: OpenDraft | null = null;

  constructor(
    private readonly records: RecordStore,
    private readonly onChange: (draft: OpenDraft | null) => void,
  ) {}

  /** Changes what is open, but not what is stored. */
  show(draft: OpenDraft | null): void {
    this.current = draft;
    this.onChange(draft);
  }

  /** Takes effect at once, and resolves when it is stored. */
  async update(
    change: (draft: OpenDraft) => Partial<OpenDraft>,
  ): Promise<void> {
    if (!this.current) return;
    const { arriving, ...draft } = { ...this.current, ...change(this.current) };
    const written = this.records.write(
      draft.id,
      draft.items.length > 0 ? draft : null,
    );
    this.show({ ...draft, arriving });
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
