import { device } from '@/device';
import { importPhoto } from '@/engine/intake/importPhoto';
import { pictureText } from '@/engine/processing/pictureText';
import { printedRows, receiptRows, receiptText } from '../support/textScenes';

const read = async (jpeg) => {
  await device.files.write('page.jpg', new Uint8Array(jpeg));
  return device.textReader.read('page.jpg');
};

test("a receipt's items stay with their prices", async () => {
  const jpeg = await printedRows(receiptRows).jpeg().toBuffer();
  expect(await read(jpeg)).toBe(receiptText);
});

test('a strip lower than ML Kit accepts is read', async () => {
  const strip = await printedRows(['Total 20.43'])
    .extract({ left: 20, top: 44, width: 240, height: 30 })
    .jpeg()
    .toBuffer();
  const item = await importPhoto(device, 'job', {
    name: 'strip.jpg',
    bytes: strip.length,
    read: async () => new Uint8Array(strip),
    async discard() {},
  });
  expect(await pictureText(device, item, read)).toBe('Total 20.43');
});
