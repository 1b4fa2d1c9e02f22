import type { Page } from '@playwright/test';

const countIn = (worker) =>
  worker.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    self.encodes = [];
    OffscreenCanvas.prototype.convertToBlob = async function (options) {
      const blob = await convertToBlob.call(this, options);
      const { width, height } = await createImageBitmap(blob);
      // The one row that shows whether a file was cut off is no encode of the photo.
      if (width > 1 && height > 1) self.encodes.push((width * height) / 1e6);
      return blob;
    };
  });

/** Watches the running workers' encoders. What it gives takes the megapixels of each encode since. */
export const watchEncodes = async (page: Page) => {
  const workers = page.workers();
  await Promise.all(workers.map(countIn));
  return async () => {
    const seen = workers.map((worker) =>
      worker.evaluate(() => self.encodes.splice(0)),
    );
    return (await Promise.all(seen)).flat();
  };
};
