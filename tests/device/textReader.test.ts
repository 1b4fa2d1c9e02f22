import { device } from '@/device';
import { printedRows, receiptRows, receiptText } from '../support/textScenes';

test("a receipt's items stay with their prices", async () => {
  const jpeg = await printedRows(receiptRows).jpeg().toBuffer();
  await device.files.write('page.jpg', new Uint8Array(jpeg));
  expect(await device.textReader.read('page.jpg')).toBe(receiptText);
});
