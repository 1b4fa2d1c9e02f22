import { fileAt, files } from '@/device/files';
import { pdfRenderer } from '@/device/pdfRenderer';
import { makePdf, pdfContract, storePages } from '../engine/pdf/pdfContract';
import { cacheFiles, leaveFree, placeOf } from '../phone/disk';

const device = { files, pdfRenderer };

describe('a PDF printed on a phone', () => {
  pdfContract({ it, expect }, device, (path) => placeOf(fileAt(path).uri));

  it('leaves no printed run in the cache', async () => {
    await makePdf(device, await storePages(files, [[30, 40]]));
    expect(cacheFiles()).toEqual(['Stored/in/0.jpg', 'Stored/out/all.pdf']);
  });

  it('names a disk that fills while printing', async () => {
    const images = await storePages(files, [[30, 40]]);
    leaveFree(100);
    await expect(makePdf(device, images)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await files.list('out')).toEqual([]);
  });
});
