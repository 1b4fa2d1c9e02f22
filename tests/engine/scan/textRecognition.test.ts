import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { nodeTextReader } from '../../support/nodeTextReader';
import {
  printedRows,
  receiptRows,
  receiptText,
} from '../../support/textScenes';

const reader = await nodeTextReader();
afterAll(reader.close);

test.each([0, 8, -20, 90, 180])(
  'a receipt turned by %i° is read by rows',
  async (degrees) => {
    const page = await printedRows(receiptRows).png().toBuffer();
    const turned = sharp(page).rotate(degrees, { background: 'white' });
    expect(await reader.read(await turned.png().toBuffer())).toBe(receiptText);
  },
);

test.each([
  'Le garçon a déjà mangé devant la fenêtre.',
  'Die Größe der Häuser überrascht die Söhne.',
  'El niño comió en la estación.',
  'A informação não está disponível.',
])('accents are kept in "%s"', async (line) => {
  const page = await printedRows([line]).png().toBuffer();
  expect(await reader.read(page)).toBe(line);
});
