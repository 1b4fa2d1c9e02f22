import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { coverCase, leaksOf } from '../../support/coverCases';
import { pdfDevice } from '../compress/pdfDevice';

/** Like the real ones, it looks for clear pixels again once it has covered some. */
const coveringDevice = () => {
  const device = pdfDevice();
  const { cover } = device.vision;
  device.vision.cover = async (...args) => {
    const raster = await cover(...args);
    raster.mayBeTransparent = raster.data.some(
      (level, at) => at % 4 === 3 && level < 255,
    );
    return raster;
  };
  return device;
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'sources in orientation %i that differ only under the boxes give the same files',
  (orientation) =>
    fc.assert(
      fc.asyncProperty(coverCase, async (drawn) => {
        const leaks = await leaksOf(coveringDevice(), {
          ...drawn,
          orientation,
        });
        expect(leaks).toEqual([]);
      }),
      {
        numRuns: 4,
        seed: orientation,
        endOnFailure: true,
      },
    ),
);
