import { pixelCount, type Size } from '@/engine/picture';

type Budget = <Result>(
  picture: Size,
  work: () => Promise<Result>,
) => Promise<Result>;

/** One photo's native work overlaps the other's JavaScript. */
export const phoneLanes = 2;

/** Two of a phone's usual 12 MP photos, or one of 24 MP. */
export const phonePixels = 26_000_000;

/** Runs work in order, as much at once as fits. A picture that never fits runs alone. */
export const pixelBudget = (mostPixels: number): Budget => {
  const waiting: { pixels: number; start: () => void }[] = [];
  let held = 0;

  const admit = (): void => {
    const [next] = waiting;
    if (!next || (held > 0 && held + next.pixels > mostPixels)) return;
    waiting.shift();
    held += next.pixels;
    next.start();
    admit();
  };

  return async (picture, work) => {
    const pixels = pixelCount(picture);
    await new Promise<void>((start) => {
      waiting.push({ pixels, start });
      admit();
    });
    try {
      return await work();
    } finally {
      held -= pixels;
      admit();
    }
  };
};
