import type { Raster } from '../ports';

/** Runs one step on a raster and releases it, whatever happens. */
export const consume = async <Result>(
  raster: Raster,
  step: (raster: Raster) => Promise<Result>,
): Promise<Result> => {
  try {
    return await step(raster);
  } finally {
    raster.release();
  }
};
