import { countOf } from '@/helpers/words';
import type { Workbench } from './contract';

const tickMs = 10;

const ms = (span: number): string => `${Math.round(span)} ms`;

interface Timed<Result> {
  result: Result;
  span: number;
  figures: string;
}

/**
 * Times the steps of a job, and their calls to the device. Calls overlap where
 * there are several lanes, and each includes its wait for one.
 */
export class Stopwatch {
  /** Calls are counted when they go through this. */
  readonly bench: Workbench;
  private readonly calls = new Map<string, { count: number; span: number }>();

  constructor(bench: Workbench) {
    const { codec, files } = bench;
    this.bench = {
      ...bench,
      codec: {
        ...codec,
        decode: this.counted('decode', codec.decode),
        resize: this.counted('resize', codec.resize),
        encode: this.counted('encode', codec.encode),
      },
      files: {
        ...files,
        read: this.counted('read', files.read),
        write: this.counted('write', files.write),
      },
    };
  }

  async time<Result>(step: () => Promise<Result>): Promise<Timed<Result>> {
    this.calls.clear();
    const start = performance.now();
    let lastTick = start;
    let freeze = 0;
    const tick = (): void => {
      freeze = Math.max(freeze, performance.now() - lastTick);
      lastTick = performance.now();
    };
    const ticking = setInterval(tick, tickMs);
    const result = await step().finally(() => clearInterval(ticking));
    tick();

    const span = lastTick - start;
    const calls = [...this.calls].map(
      ([name, each]) => `${countOf(each.count, name)} in ${ms(each.span)}`,
    );
    const figures = `${ms(span)} (${calls.join(', ')}), longest freeze ${ms(freeze)}`;
    return { result, span, figures };
  }

  private counted<Args extends unknown[], T>(
    name: string,
    call: (...args: Args) => Promise<T>,
  ): typeof call {
    return (...args) => {
      const start = performance.now();
      return call(...args).finally(() => {
        const { count = 0, span = 0 } = this.calls.get(name) ?? {};
        this.calls.set(name, {
          count: count + 1,
          span: span + performance.now() - start,
        });
      });
    };
  }
}
