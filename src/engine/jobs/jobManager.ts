import { Failure } from '../failure';
import { limits } from '../limits';
import type { Device } from '../ports';
import {
  deleteJob,
  loadHistory,
  newestFirst,
  storedJobIds,
  sweepStorage,
} from './history';
import { openStoredJob, setStatus } from '../model/storedJob';
import type { StoredJob } from '../model/storedJob';
import type { JobRecord } from '../model/record';
import { reopen } from './reopen';
import { assertJobFits } from '../processing/assertJobFits';
import { processJob } from '../processing/processJob';

export interface Listener {
  /** Newest first. */
  onJobs(records: JobRecord[]): void;
  onProgress(jobId: string, id: string, fraction: number | null): void;
}

interface Running {
  controller: AbortController;
  ended: Promise<void>;
}

/** Holds the job history, and starts, cancels and retries its jobs. */
export class JobManager {
  private readonly storedJobs = new Map<string, StoredJob>();
  private readonly runs = new Map<string, Running>();

  constructor(
    private readonly device: Device,
    private readonly listener: Listener,
  ) {}

  /** Loads the history and clears away whatever the last run left half done. */
  async open(): Promise<void> {
    const records = await loadHistory(this.device);
    this.storedJobs.clear();
    for (const record of records) this.adopt(record);
    await this.prune();
    await sweepStorage(this.device, records);
    this.announce();
  }

  storedJob(id: string): StoredJob {
    const storedJob = this.storedJobs.get(id);
    if (!storedJob) throw new Failure('missing', 'This job was cleared.');
    return storedJob;
  }

  /** True once the job is under way, false if it already was; rejects if refused. */
  async start(record: JobRecord): Promise<boolean> {
    await assertJobFits(this.device.files, record);
    if (this.storedJobs.has(record.job.id)) return false;
    this.run(this.adopt(record), () => this.prune());
    return true;
  }

  /** Does what is left; `withAuto` also redoes missed targets with Resize on Auto. */
  async retry(id: string, withAuto = false): Promise<void> {
    await this.settled(id);
    const storedJob = this.storedJob(id);
    await assertJobFits(this.device.files, storedJob.record);
    if (this.runs.has(id)) return;
    this.run(storedJob, () => reopen(this.device.files, storedJob, withAuto));
  }

  /** Takes effect at once; a photo in hand is dropped at its next step. */
  async cancel(id: string): Promise<void> {
    const storedJob = this.storedJob(id);
    if (storedJob.record.job.status !== 'running') return;
    this.runs.get(id)?.controller.abort();
    await setStatus(storedJob, 'cancelled');
  }

  async settled(id: string): Promise<void> {
    await this.runs.get(id)?.ended;
  }

  async clear(): Promise<void> {
    const stored = await storedJobIds(this.device);
    for (const id of new Set([...this.storedJobs.keys(), ...stored])) {
      await this.forget(id);
    }
  }

  private run(storedJob: StoredJob, prepare: () => Promise<void>): void {
    const { id } = storedJob.record.job;
    const controller = new AbortController();
    const started = setStatus(storedJob, 'running');
    const ended = processJob(
      {
        device: this.device,
        storedJob,
        signal: controller.signal,
        report: (part, fraction) =>
          this.listener.onProgress(id, part, fraction),
      },
      started.then(prepare),
    ).finally(() => this.runs.delete(id));
    this.runs.set(id, { controller, ended });
  }

  private adopt(record: JobRecord): StoredJob {
    const storedJob = openStoredJob(this.device.store, record, () =>
      this.announce(),
    );
    this.storedJobs.set(record.job.id, storedJob);
    return storedJob;
  }

  private async forget(id: string): Promise<void> {
    this.runs.get(id)?.controller.abort();
    await this.settled(id);
    this.storedJobs.delete(id);
    this.announce();
    await deleteJob(this.device, id);
  }

  private async prune(): Promise<void> {
    for (const { job } of this.records().slice(limits.recentJobs)) {
      if (!this.runs.has(job.id)) await this.forget(job.id);
    }
  }

  private records(): JobRecord[] {
    return newestFirst(
      [...this.storedJobs.values()].map(({ record }) => record),
    );
  }

  private announce(): void {
    this.listener.onJobs(this.records());
  }
}
