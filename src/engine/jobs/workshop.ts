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
import { openLedger, setStatus } from './ledger';
import type { Ledger } from './ledger';
import type { JobRecord } from './record';
import { reopen } from './reopen';
import { assertRoomFor } from './room';
import { runJob } from './runJob';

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
export class Workshop {
  private readonly ledgers = new Map<string, Ledger>();
  private readonly runs = new Map<string, Running>();

  constructor(
    private readonly device: Device,
    private readonly listener: Listener,
  ) {}

  /** Loads the history and clears away whatever the last run left half done. */
  async open(): Promise<void> {
    const records = await loadHistory(this.device);
    this.ledgers.clear();
    for (const record of records) this.adopt(record);
    await this.prune();
    await sweepStorage(this.device, records);
    this.announce();
  }

  ledger(id: string): Ledger {
    const ledger = this.ledgers.get(id);
    if (!ledger) throw new Failure('missing', 'This job was cleared.');
    return ledger;
  }

  /** True once the job is under way, false if it already was; rejects if refused. */
  async start(record: JobRecord): Promise<boolean> {
    await assertRoomFor(this.device.files, record);
    if (this.ledgers.has(record.job.id)) return false;
    this.run(this.adopt(record), () => this.prune());
    return true;
  }

  /** Does what is left; `withAuto` also redoes missed targets with Resize on Auto. */
  async retry(id: string, withAuto = false): Promise<void> {
    await this.settled(id);
    const ledger = this.ledger(id);
    await assertRoomFor(this.device.files, ledger.record);
    if (this.runs.has(id)) return;
    this.run(ledger, () => reopen(this.device.files, ledger, withAuto));
  }

  /** Takes effect at once; a photo in hand is dropped at its next step. */
  async cancel(id: string): Promise<void> {
    const ledger = this.ledger(id);
    if (ledger.record.job.status !== 'running') return;
    this.runs.get(id)?.controller.abort();
    await setStatus(ledger, 'cancelled');
  }

  async settled(id: string): Promise<void> {
    await this.runs.get(id)?.ended;
  }

  async clear(): Promise<void> {
    const stored = await storedJobIds(this.device);
    for (const id of new Set([...this.ledgers.keys(), ...stored])) {
      await this.forget(id);
    }
  }

  private run(ledger: Ledger, prepare: () => Promise<void>): void {
    const { id } = ledger.record.job;
    const controller = new AbortController();
    const started = setStatus(ledger, 'running');
    const ended = runJob(
      {
        device: this.device,
        ledger,
        signal: controller.signal,
        report: (part, fraction) =>
          this.listener.onProgress(id, part, fraction),
      },
      started.then(prepare),
    ).finally(() => this.runs.delete(id));
    this.runs.set(id, { controller, ended });
  }

  private adopt(record: JobRecord): Ledger {
    const ledger = openLedger(this.device.store, record, () => this.announce());
    this.ledgers.set(record.job.id, ledger);
    return ledger;
  }

  private async forget(id: string): Promise<void> {
    this.runs.get(id)?.controller.abort();
    await this.settled(id);
    this.ledgers.delete(id);
    this.announce();
    await deleteJob(this.device, id);
  }

  private async prune(): Promise<void> {
    for (const { job } of this.records().slice(limits.recentJobs)) {
      if (!this.runs.has(job.id)) await this.forget(job.id);
    }
  }

  private records(): JobRecord[] {
    return newestFirst([...this.ledgers.values()].map(({ record }) => record));
  }

  private announce(): void {
    this.listener.onJobs(this.records());
  }
}
