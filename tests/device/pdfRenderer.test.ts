import { fileAt, files } from '@/device/files';
import { pdfRenderer } from '@/device/pdfRenderer';
import { keepOnlyPicture } from '@/engine/metadata';
import { makePdf, pdfContract, storePages } from '../engine/pdf/pdfContract';
import { cacheFiles, leaveFree, placeOf } from '../phone/disk';
import { phone } from '../phone/phone';
import { noisyPicture } from '../phone/pictures';
import { pdfPageSizes } from '../support/pdfReaders';

const device = { files, pdfRenderer };

describe('a PDF printed on a phone', () => {
  pdfContract({ it, expect }, device, (path) => placeOf(fileAt(path).uri));

  it('leaves no printed run in the cache', async () => {
    await makePdf(device, await storePages(files, [[30, 40]]));
    expect(cacheFiles()).toEqual(['Stored/in/0.jpg', 'Stored/out/all.pdf']);
  });

  it('takes four large photos in one document', async () => {
    const photo = noisyPicture(2000, 2000).jpeg({ quality: 100 });
    const jpeg = keepOnlyPicture(await photo.toBuffer());
    await files.write('photo.jpg', jpeg);
    const page = { path: 'photo.jpg', width: 2000, height: 2000 };

    expect(4 * jpeg.length).toBeGreaterThan(16_000_000);
    expect(await makePdf(device, Array(4).fill(page))).toBeGreaterThan(
      4 * jpeg.length,
    );
  }, 30_000);

  it('is finished while the app is in the background', async () => {
    const images = await storePages(files, Array(12).fill([30, 40]));
    phone.inBackground = true;
    await makePdf(device, images);
    expect(pdfPageSizes(placeOf(fileAt('out/all.pdf').uri))).toHaveLength(12);
  }, 30_000);

  it('names a disk that fills while printing', async () => {
    const images = await storePages(files, [[30, 40]]);
    leaveFree(100);
    await expect(makePdf(device, images)).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await files.list('out')).toEqual([]);
  });
});
