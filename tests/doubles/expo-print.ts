import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { temporaryPlace, uriOf, writeToDisk } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';

const longestAddress = 20 * 2 ** 20;
const inlineJpeg = /data:image\/jpeg;base64,([^"]+)/g;

/** iOS loads no local file, and may store a picture in a coding of its own. */
const asIosPrints = async (html: string) => {
  let printed = html.replaceAll('file://', 'blocked://');
  for (const [address, base64] of html.matchAll(inlineJpeg)) {
    const png = await sharp(Buffer.from(base64, 'base64')).png().toBuffer();
    printed = printed.replace(
      address,
      `data:image/png;base64,${png.toString('base64')}`,
    );
  }
  // WebKit prints 1.25 CSS pixels to the point, where Chromium prints 4/3.
  return `${printed}<style>html { zoom: ${4 / 3 / 1.25} }</style>`;
};

const printWithChromium = (html: string) => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'print-'));
  const at = (name: string) => path.join(folder, name);
  try {
    fs.writeFileSync(at('page.html'), html);
    execFileSync(
      process.env.CHROMIUM ?? 'chromium',
      [
        '--headless',
        ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
        '--disable-gpu',
        '--disable-background-networking',
        '--no-pdf-header-footer',
        `--user-data-dir=${at('profile')}`,
        `--print-to-pdf=${at('page.pdf')}`,
        uriOf(at('page.html')),
      ],
      { stdio: 'ignore' },
    );
    return new Uint8Array(fs.readFileSync(at('page.pdf')));
  } finally {
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
};

/** A system adds a blank page, and notes on itself and the time. */
const withSystemExtras = async (printed: Uint8Array) => {
  const pdf = await PDFDocument.load(printed, { parseSpeed: Infinity });
  const { context } = pdf;
  const note = context.register(
    context.stream('<x:xmpmeta>Fictophone 9</x:xmpmeta>', {
      Type: 'Metadata',
      Subtype: 'XML',
    }),
  );
  pdf.setProducer('Fictophone 9');
  for (const dict of [pdf.catalog, ...pdf.getPages().map(({ node }) => node)])
    dict.set(PDFName.of('Metadata'), note);
  const { width, height } = pdf.getPage(0).getSize();
  pdf.addPage([width, height]);
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
};

export const printToFileAsync = async ({
  html = '',
  width = 612,
  height = 792,
}) => {
  // Android's web view takes the page as a base64 address, and drops a longer one.
  const isTooLong = isAndroid && (html.length * 4) / 3 > longestAddress;
  // Neither platform notices that its web process was killed.
  if (isTooLong || phone.printHangs-- > 0) return new Promise(() => {});
  const paper = [width, height]
    .map((points) => `${isAndroid ? Math.trunc(points) : points}pt`)
    .join(' ');
  const page = isAndroid ? html : await asIosPrints(html);
  const printed = printWithChromium(
    `${page}<style>@page { size: ${paper} !important }</style>`,
  );
  const place = temporaryPlace('Print', '.pdf');
  writeToDisk(place, await withSystemExtras(printed));
  // Android only estimates the count, so nothing may depend on it.
  return { uri: uriOf(place), numberOfPages: NaN };
};
