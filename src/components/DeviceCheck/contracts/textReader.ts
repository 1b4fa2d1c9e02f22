import { contract, type Workbench } from './contract';
import { ensureEqual, ensureFailure } from './ensure';
import { colours, sample } from './pictures';
import { drawPng } from './png';

const textIn = async (
  { decoded, codec, files, textReader, at }: Workbench,
  png: Uint8Array,
): Promise<string> => {
  const jpeg = await codec.encode(await decoded(png), 'jpeg', 90);
  await files.write(at('page.jpg'), jpeg);
  return textReader.read(at('page.jpg'));
};

export const textReaderContract = contract('Text', [
  {
    title: 'Printed text is read, a line per row',
    async run(bench) {
      const text = await textIn(bench, sample('invoicePng'));
      ensureEqual(text, 'Invoice number 4271\nPaid in full');
    },
  },
  {
    title: 'A blank page has no text, and a missing one is reported',
    async run(bench) {
      const blank = drawPng({ width: 200, height: 200 }, () => colours.white);
      ensureEqual(await textIn(bench, blank), '');
      await ensureFailure(bench.textReader.read(bench.at('gone')), 'missing');
    },
  },
  {
    title: 'A strip of 32 px, to which thinner ones are padded, is not refused',
    async run(bench) {
      const strip = drawPng({ width: 200, height: 32 }, () => colours.white);
      ensureEqual(await textIn(bench, strip), '');
    },
  },
]);
