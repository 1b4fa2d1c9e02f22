import { missingFile } from '../../failure';
import type { Incoming } from '../../intake/importPhoto';
import type { Draft } from '../../model/draft';
import { isReadable } from '../../model/lookups';
import { formatVersion } from '../../model/record';
import type { DraftAction } from '../../model/record';
import type { PictureEdit } from '../../model/edit';
import type { SourceItem } from '../../model/sourceItem';
import type { PickedFile } from '../../ports';
import { findMissing } from '../missingFiles';
import { addFiles, addScan } from './addItems';
import { editItem } from './editItem';
import { removeDraft, removeItem } from './removals';
import type { Removal } from './removals';
import { interrupted } from './storedDraft';
import type { DraftContext } from './storedDraft';

const asMissing = ({
  id,
  name,
  kind,
  bytes,
  order,
}: SourceItem): SourceItem => ({
  ...{ id, name, kind, bytes, order },
  facts: null,
  error: missingFile().message,
});

/** The job manager's operations on the selection. */
export class DraftManager {
  private removal: Removal | null = null;

  constructor(private readonly context: DraftContext) {}

  get current(): Draft | null {
    return this.context.draft.current;
  }

  /** Takes up a stored selection. A picture that the system removed says so. */
  async resume(stored: Draft | undefined): Promise<void> {
    const { device, draft } = this.context;
    this.removal = null;
    if (!stored) return draft.show(null);
    const paths = stored.items.filter(isReadable).map(({ uri }) => uri);
    const missing = await findMissing(device.files, paths);
    const items = stored.items.map((item) =>
      isReadable(item) && missing.includes(item.uri) ? asMissing(item) : item,
    );
    draft.show({ ...stored, items, ...interrupted(stored) });
  }

  /** Sets the action, on the waiting selection or on a new one. */
  async open(action: DraftAction): Promise<void> {
    const { device, draft } = this.context;
    if (this.current?.action === action) return;
    if (this.current) return draft.update(() => ({ action }));
    draft.show({
      version: formatVersion,
      status: 'draft',
      id: device.newId(),
      action,
      items: [],
      changedFields: {},
      ownFields: {},
      arriving: 0,
      unread: 0,
    });
    await this.finaliseRemoval();
  }

  add(picked: Incoming[]): Promise<PickedFile[]> {
    return addFiles(this.context, picked);
  }

  addScan(shot: PickedFile, edit: PictureEdit): Promise<void> {
    return addScan(this.context, shot, edit);
  }

  edit(itemId: string, edit: PictureEdit): Promise<void> {
    return editItem(this.context, itemId, edit);
  }

  /** Work on the selection, after what is in hand. Process waits for it; discarding stops it. */
  run(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const earlier = this.settled();
    const task = { jobId: this.current?.id ?? '', kind: 'import' } as const;
    return this.context.tasks.start(task, (signal) =>
      earlier.then(() => work(signal)),
    );
  }

  /** Resolves when every pick is read and every edit made. */
  settled(): Promise<void> {
    return this.context.tasks.settled({ kind: 'import' });
  }

  reorder(itemIds: string[]): Promise<void> {
    const place = ({ id }: SourceItem): number =>
      itemIds.includes(id) ? itemIds.indexOf(id) : itemIds.length;
    return this.context.draft.update(({ items }) => ({
      items: [...items].sort((a, b) => place(a) - place(b)),
    }));
  }

  keepFields(changedFields: Draft['changedFields']): Promise<void> {
    return this.context.draft.update(() => ({ changedFields }));
  }

  keepOwnFields(ownFields: Draft['ownFields']): Promise<void> {
    return this.context.draft.update(() => ({ ownFields }));
  }

  remove(itemId: string): Promise<void> {
    return this.hold(removeItem(this.context, itemId));
  }

  discard(): Promise<void> {
    return this.hold(removeDraft(this.context));
  }

  /** Brings back the last picture removed, or the selection discarded. */
  async undoRemoval(): Promise<void> {
    const { removal } = this;
    this.removal = null;
    await removal?.undo();
  }

  finaliseRemoval(): Promise<void> {
    return this.hold(null);
  }

  /** The selection has become a job, which takes over its record and its files. */
  handOver(): Promise<void> {
    this.context.draft.show(null);
    return this.finaliseRemoval();
  }

  /** Only the latest removal can be undone. No file goes while a record names it. */
  private async hold(removal: Removal | null): Promise<void> {
    const earlier = this.removal;
    this.removal = removal;
    const finalised = earlier?.written.then(
      earlier.deleteFiles,
      () => undefined,
    );
    await Promise.all([removal?.written, finalised]);
  }
}
