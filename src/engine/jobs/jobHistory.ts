import { Failure } from '../failure';
import { jobFolder } from '../model/paths';
import type { JobRecord } from '../model/record';
import type { RecordStore } from '../model/recordStore';
import { openStoredJob } from '../model/storedJob';
import type { StoredJob } from '../model/storedJob';
import type { Files } from '../ports';
import { copiesToFree, expiredJobs, freeCopies } from './retention';
import type { Tasks } from './tasks';

/** The jobs that exist, and their going. */
export class JobHistory {
  private readonly jobs = new Map<string, StoredJob>();

  constructor(
    private readonly files: Files,
    private readonly store: RecordStore,
    private readonly tasks: Tasks,
    private readonly onChange: (records: JobRecord[]) => void,
  ) {}

  /** Newest first. */
  get records(): JobRecord[] {
    return [...this.jobs.values()]
      .map(({ record }) => record)
      .sort(
        (a, b) => Date.parse(b.job.createdAt) - Date.parse(a.job.createdAt),
      );
  }

  load(records: JobRecord[]): void {
    this.jobs.clear();
    for (const record of records) this.add(record);
    this.onChange(this.records);
  }

  add(record: JobRecord): StoredJob {
    const announce = (): void => this.onChange(this.records);
    const storedJob = openStoredJob(this.store, record, announce);
    this.jobs.set(record.job.id, storedJob);
    return storedJob;
  }

  get(id: string): StoredJob {
    const storedJob = this.jobs.get(id);
    if (!storedJob) throw new Failure('missing', 'This job was cleared.');
    return storedJob;
  }

  /** The record goes first: files without one are swept at the next launch. */
  async delete(jobId: string): Promise<void> {
    const storedJob = this.jobs.get(jobId);
    this.tasks.abort({ jobId });
    this.jobs.delete(jobId);
    this.onChange(this.records);
    await (storedJob?.delete() ?? this.store.write(jobId, null));
    await this.tasks.settled({ jobId });
    await this.files.remove(jobFolder(jobId));
  }

  /** Keeps the history within its count of jobs and its space for copies. */
  async trim(): Promise<void> {
    const expired = expiredJobs(this.records).filter(
      (one) => !this.isBusy(one),
    );
    await Promise.all(expired.map(({ job }) => this.delete(job.id)));
    await this.freeCopies();
  }

  async freeCopies(allowedBytes?: number): Promise<void> {
    const isBusy = (record: JobRecord): boolean => this.isBusy(record);
    const copies = copiesToFree(this.records, isBusy, allowedBytes);
    await Promise.all(
      [...this.jobs.values()].map((job) => freeCopies(this.files, job, copies)),
    );
  }

  private isBusy({ job }: JobRecord): boolean {
    return this.tasks.has({ jobId: job.id });
  }
}
