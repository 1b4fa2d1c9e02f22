type Listener = (slice?: Uint8Array) => void;

/** As much of a Node stream as jszip needs to take an input piece by piece. */
export class Feed {
  private readonly listeners = new Map<string, Listener>();
  /** Settles when jszip has come to this input. */
  readonly wanted: Promise<void>;
  resume = (): void => {};

  constructor() {
    this.wanted = new Promise((resolve) => (this.resume = resolve));
  }

  on(event: string, listener: Listener): this {
    this.listeners.set(event, listener);
    return this;
  }

  // Nothing flows unless `emit` is called, so there is nothing to hold back.
  pause(): void {}

  emit(event: 'data' | 'end', slice?: Uint8Array): void {
    this.listeners.get(event)?.(slice);
  }
}
