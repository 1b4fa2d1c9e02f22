export interface Task {
  jobId: string;
  kind: 'import' | 'process' | 'pack' | 'export' | 'text';
}

interface ActiveTask extends Task {
  controller: AbortController;
  ended: Promise<unknown>;
}

/** All work in hand, so that any of it can be cancelled and waited for. */
export class Tasks {
  private active: ActiveTask[] = [];
  private gate: Promise<unknown> = Promise.resolve();

  constructor(private readonly onChange: (tasks: Task[]) => void) {}

  /** New work waits for this, which could otherwise delete a file that it writes. */
  startAfter(deletion: Promise<unknown>): void {
    this.gate = Promise.allSettled([this.gate, deletion]);
  }

  start<Result>(
    task: Task,
    work: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const result = this.gate
      .then(() => work(controller.signal))
      .finally(() =>
        this.set(this.active.filter((one) => one.controller !== controller)),
      );
    const ended = result.catch(() => undefined);
    this.set([...this.active, { ...task, controller, ended }]);
    return result;
  }

  has(filter: Partial<Task>): boolean {
    return this.matching(filter).length > 0;
  }

  abort(filter: Partial<Task>): void {
    for (const { controller } of this.matching(filter)) controller.abort();
  }

  async settled(filter: Partial<Task>): Promise<void> {
    await Promise.all(this.matching(filter).map(({ ended }) => ended));
  }

  private matching({ jobId, kind }: Partial<Task>): ActiveTask[] {
    return this.active.filter(
      (task) =>
        task.jobId === (jobId ?? task.jobId) &&
        task.kind === (kind ?? task.kind),
    );
  }

  private set(active: ActiveTask[]): void {
    this.active = active;
    this.onChange(active);
  }
}
