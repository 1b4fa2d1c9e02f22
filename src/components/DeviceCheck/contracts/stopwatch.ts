import type { Workbench } from './contract';

const tickMs = 10;

const ms = (span: number): string => `${Math.round(span)} ms`;

/**
 * Times one step of a job, and its calls to the device. Calls overlap where
 * there are several lanes, and each includes its wait for one.
 */
export const timed = async <Result>(
  bench: Workbench,
  step: (bench: Workbench) => Promise<Result>,
): Promise<{ result: Result; span: number; figures: string }> => {
  const calls = new Map<string, { count: number; span: number }>();
  const counted =
    <Args extends unknown[], T>(
      name: string,
      call: (...args: Args) => Promise<T>,
    ) =>
    (...args: Args): Promise<T> => {
      const start = performance.now();
      return call(...args).finally(() => {
        const { count = 0, span = 0 } = calls.get(name) ?? {};
        calls.set(name, {
          count: count + 1,
          span: span + performance.now() - start,
        });
      });
    };
  const { codec, files } = bench;
  const watched: Workbench = {
    ...bench,
    codec: {
      ...codec,
      decode: counted('decode', codec.decode),
      resize: counted('resize', codec.resize),
      encode: counted('encode', codec.encode),
    },
    files: {
      ...files,
      read: counted('read', files.read),
      write: counted('write', files.write),
    },
  };

  const start = performance.now();
  let lastTick = start;
  let freeze = 0;
  const tick = (): void => {
    freeze = Math.max(freeze, performance.now() - lastTick);
    lastTick = performance.now();
  };
  const ticking = setInterval(tick, tickMs);
  const result = await step(watched).finally(() => clearInterval(ticking));
  tick();

  const span = lastTick - start;
  const parts = [...calls].map(
    ([name, each]) => `${name} ×${each.count} ${ms(each.span)}`,
  );
  return {
    result,
    span,
    figures: `${ms(span)} (${parts.join(', ')}), longest freeze ${ms(freeze)}`,
  };
};
