import {
  array,
  assert,
  asyncProperty,
  boolean,
  integer,
  record,
} from 'fast-check';
import { pixelBudget } from '@/device/pixelBudget';

const task = record({ width: integer({ min: 1, max: 150 }), fails: boolean() });

test('all work runs in order, within the budget or alone, whatever fails', () =>
  assert(
    asyncProperty(array(task), async (tasks) => {
      const inBudget = pixelBudget(100);
      const running = new Set();
      const starts = [];
      await Promise.allSettled(
        tasks.map((one, at) =>
          inBudget({ width: one.width, height: 1 }, async () => {
            running.add(one);
            const held = [...running].reduce(
              (sum, { width }) => sum + width,
              0,
            );
            starts.push({ at, fits: held <= 100 || running.size === 1 });
            await new Promise(setImmediate);
            running.delete(one);
            if (one.fails) throw new Error('Failed.');
          }),
        ),
      );
      expect(starts).toEqual(tasks.map((_, at) => ({ at, fits: true })));
    }),
    { seed: 1 },
  ));
