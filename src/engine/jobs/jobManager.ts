import type { Draft } from '../model/draft';
import { isReadable } from '../model/lookups';
import { previewsFolder } from '../model/paths';
import type { JobRecord } from '../model/record';
import { RecordStore } from '../model/recordStore';
import type { ChosenSettings, OwnSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';
import { changeJob } from '../model/storedJob';
import type { Device, ShareOutcome } from '../ports';
import { ResultPreviews } from '../previews/resultPreviews';
import { assertJobFits } from '../processing/assertJobFits';
import type { JobContext } from '../processing/context';
import { firstRecipes } from '../processing/jobRecipes';
import { processJob } from '../processing/processJob';
import { readMissingTexts } from '../processing/readText';
import type { Recipe } from '../recipe/recipe';
import { DraftManager } from './draft/draftManager';
import { StoredDraft } from './draft/storedDraft';
import * as exporting from './exporting';
import { JobHistory } from './jobHistory';
import { loadRecords } from './loadRecords';
import { noteMissingFiles } from './missingFiles';
import { newRecord } from './newRecord';
import { renameOutput } from './renameOutput';
import { reopened } from './retry';
import type { Revision } from './retry';
import type { SavePlace, SaveReport } from './saving';
import { sweepStorage } from './sweep';
import { Tasks } from './tasks';
import type { Task } from './tasks';

export interface Listener {
  /** Newest first. */
  onJobs(records: JobRecord[]): void;
  onDraft(draft: Draft | null): void;
  onTasks(tasks: Task[]): void;
  onProgress(jobId: string, id: string, fraction: number | null): void;
}

/** Owns every operation on a job, from its selection on, so Clear can cancel them all. */
export class JobManager {
  readonly draft: DraftManager;
  readonly previews: ResultPreviews;
  private readonly records: RecordStore;
  private readonly tasks: Tasks;
  private readonly history: JobHistory;
  private tidied: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly device: Device,
    private readonly listener: Listener,
  ) {
    const records = (this.records = new RecordStore(device.store));
    const tasks = (this.tasks = new Tasks(listener.onTasks));
    this.history = new JobHistory(
      device.files,
      records,
      tasks,
      listener.onJobs,
    );
    this.previews = new ResultPreviews(device);
    const draft = new StoredDraft(records, (open) => {
      listener.onDraft(open);
      if (!open && !tasks.has({ kind: 'process' })) this.dropPreviews();
    });
    this.draft = new DraftManager({ device, draft, tasks });
  }

  /** Loads what is stored. The sweep that follows neither delays nor fails the launch. */
  async open(): Promise<void> {
    const stored = await loadRecords(this.records);
    this.history.load(stored.jobs);
    await this.draft.resume(stored.drafts[0]);
    const drafts = stored.drafts.map((draft) =>
      draft.id === this.draft.current?.id ? this.draft.current : draft,
    );
    const swept = sweepStorage(this.device.files, { ...stored, drafts });
    this.tasks.startAfter(swept);
    this.trimAfter(swept);
  }

  /** Gives the recipe that Process would start each picture of this selection with. */
  recipesFor(
    selection: Pick<Draft, 'action' | 'items'>,
    settings: ChosenSettings,
    namePattern: string,
  ): (item: SourceImage) => Recipe {
    const record = newRecord({ ...selection, id: '' }, settings, namePattern);
    return firstRecipes(record, this.device.codec.encodesWebp);
  }

  /** Turns the selection into a job. Null if it already was; rejects if refused. */
  async process(
    settings: ChosenSettings,
    namePattern: string,
    ownSettings = new Map<string, OwnSettings>(),
  ): Promise<string | null> {
    await this.draft.settled();
    const draft = this.draft.current;
    if (!draft) return null;
    const items = draft.items.map((item) =>
      isReadable(item)
        ? { ...item, own: ownSettings.get(item.id) ?? {} }
        : item,
    );
    const record = newRecord({ ...draft, items }, settings, namePattern);
    await assertJobFits(this.device.files, record);
    if (this.draft.current !== draft)
      return this.process(settings, namePattern, ownSettings);
    this.history.add(record);
    this.startProcessing(draft.id);
    await this.draft.handOver();
    return draft.id;
  }

  /** Resolves when the job is no longer being processed. */
  processed(jobId: string): Promise<void> {
    return this.tasks.settled({ jobId, kind: 'process' });
  }

  /** Makes what is left or missing, and what the revision names. */
  async retry(jobId: string, revision?: Revision): Promise<void> {
    await this.processed(jobId);
    await this.tasks.settled({ jobId, kind: 'export' });
    await this.checkFiles(jobId);
    const { record } = this.history.get(jobId);
    await assertJobFits(this.device.files, {
      ...record,
      ...reopened(record, revision),
    });
    if (!this.tasks.has({ jobId, kind: 'process' })) {
      this.startProcessing(jobId, revision);
    }
  }

  /** Takes effect at once; a photo in hand is dropped at its next step. */
  async cancel(jobId: string): Promise<void> {
    const storedJob = this.history.get(jobId);
    if (storedJob.record.job.status !== 'running') return;
    this.stop(jobId, 'process');
    await changeJob(storedJob, { status: 'cancelled' });
  }

  stop(jobId: string, kind: Task['kind']): void {
    this.tasks.abort({ jobId, kind });
  }

  async checkFiles(jobId: string): Promise<void> {
    await noteMissingFiles(this.device.files, this.history.get(jobId));
  }

  async rename(jobId: string, outputId: string, typed: string): Promise<void> {
    await renameOutput(this.history.get(jobId), outputId, typed);
  }

  /** Null, as for each way out, where the job is already being saved or shared. */
  save(jobId: string, place: SavePlace): Promise<SaveReport | null> {
    return this.export(jobId, (job) => exporting.saveResults(job, place));
  }

  share(jobId: string): Promise<ShareOutcome | null> {
    return this.export(jobId, exporting.shareResults);
  }

  async shareAsZip(jobId: string): Promise<ShareOutcome | null> {
    if (this.tasks.has({ jobId, kind: 'pack' })) return null;
    const archive = await this.start(
      { jobId, kind: 'pack' },
      exporting.packResults,
    );
    return this.export(jobId, (job) => exporting.share(job, [archive]));
  }

  async openResult(jobId: string): Promise<void> {
    await this.export(jobId, exporting.openResult);
  }

  async shareText(jobId: string, text: string): Promise<void> {
    await this.export(jobId, (job) => exporting.shareText(job, text));
  }

  async noteTextCopied(jobId: string): Promise<void> {
    await this.export(jobId, exporting.noteTextTaken);
  }

  /** Reads the pages that have no text yet; each fails alone. */
  async extractText(
    jobId: string,
    onFailure: (item: SourceImage, reason: string) => void,
  ): Promise<void> {
    const earlier = { jobId, kind: 'text' } as const;
    this.tasks.abort(earlier);
    const stopped = this.tasks.settled(earlier);
    await this.start(earlier, async (job) => {
      await stopped;
      await this.checkFiles(jobId);
      await readMissingTexts(job, onFailure);
    });
  }

  /** Frees the app's copies of picked photos, as far as nothing still needs them. */
  freeCopies(): Promise<void> {
    return this.history.freeCopies(0);
  }

  delete(jobId: string): Promise<void> {
    return this.history.delete(jobId);
  }

  /** Deletes every job and the selection, and what no record could be read for. */
  async clear(): Promise<void> {
    const stored = this.records.ids();
    const known = this.history.records.map(({ job }) => job.id);
    await Promise.all([
      ...known.map((id) => this.history.delete(id)),
      stored,
      this.previews.clear(),
      this.draft.discard(),
      this.draft.finaliseRemoval(),
    ]);
    await Promise.all((await stored).map((id) => this.history.delete(id)));
    await this.device.files.remove(previewsFolder);
    await this.device.files.sweepTemporaries();
  }

  /** Resolves when no work is in hand. */
  async settled(): Promise<void> {
    await this.tasks.settled({});
    await this.tidied;
  }

  private startProcessing(jobId: string, revision?: Revision): void {
    const started = this.history.get(jobId).update((record) => ({
      ...reopened(record, revision),
      job: { ...record.job, status: 'running', error: null },
    }));
    started.catch(() => undefined);
    const task = { jobId, kind: 'process' } as const;
    const processed = this.start(task, async (job) => {
      await processJob(job, started);
      if (!this.draft.current) this.dropPreviews();
    });
    this.trimAfter(processed);
  }

  /** What resists is swept at the next launch. */
  private dropPreviews(): void {
    this.tidied = Promise.allSettled([this.tidied, this.previews.clear()]);
  }

  private async export<Result>(
    jobId: string,
    work: (job: JobContext) => Promise<Result>,
  ): Promise<Result | null> {
    const task = { jobId, kind: 'export' } as const;
    if (this.tasks.has(task)) return null;
    const result = this.start(task, work);
    this.trimAfter(result);
    return result;
  }

  private start<Result>(
    task: Task,
    work: (job: JobContext) => Promise<Result>,
  ): Promise<Result> {
    const { device, previews, listener } = this;
    const storedJob = this.history.get(task.jobId);
    const report: JobContext['report'] = (id, fraction) =>
      listener.onProgress(task.jobId, id, fraction);
    return this.tasks.start(task, (signal) =>
      work({ device, storedJob, previews, signal, report }),
    );
  }

  /** A trim that fails is made up for by the next. */
  private trimAfter(work: Promise<unknown>): void {
    const trimmed = work.then(() => this.history.trim());
    this.tidied = Promise.allSettled([this.tidied, trimmed]);
  }
}
