import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { scratchFolder } from './diskFiles';

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, {
    encoding: 'latin1',
    stdio: 'pipe',
    maxBuffer: 1e9,
  });

const filesMadeBy = (program: string, ...args: string[]) => {
  const into = scratchFolder();
  run(program, ...args, path.join(into, 'page'));
  return readdirSync(into)
    .sort()
    .map((name) => readFileSync(path.join(into, name)));
};

/** Throws at any error or warning from qpdf. */
export const assertSoundPdf = (pdf: string) => void run('qpdf', '--check', pdf);

/** Each page's size in points. */
export const pdfPageSizes = (pdf: string) =>
  [
    ...run('pdfinfo', '-l', '9999', pdf).matchAll(/ size: +(\S+) x (\S+) pts/g),
  ].map(([, width, height]) => ({ width: +width, height: +height }));

/** The embedded pictures, JPEGs as they are stored. */
export const pdfPictures = (pdf: string) =>
  filesMadeBy('pdfimages', '-all', pdf);

/** Where poppler draws each picture, in mm from the top left of its page. */
export const pdfPicturePlaces = (pdf: string) => {
  const into = path.join(scratchFolder(), 'page');
  const zoom = 3;
  run(
    'pdftohtml',
    '-xml',
    '-nodrm',
    '-noroundcoord',
    '-zoom',
    `${zoom}`,
    pdf,
    into,
  );
  const mm = (length: string) => ((+length / zoom) * 25.4) / 72;
  const image = /<image top="(.+?)" left="(.+?)" width="(.+?)" height="(.+?)"/g;
  return readFileSync(`${into}.xml`, 'utf8')
    .split('<page ')
    .flatMap((text, page) =>
      [...text.matchAll(image)].map(([, top, left, width, height]) => ({
        page,
        x: mm(left),
        y: mm(top),
        width: mm(width),
        height: mm(height),
      })),
    );
};

/** The names of the tags that exiftool finds in the document itself. */
export const pdfTags = (pdf: string) =>
  Object.keys(
    JSON.parse(run('exiftool', '-j', '-PDF:all', '-XMP:all', pdf))[0],
  ).filter(
    (tag) =>
      !['SourceFile', 'PDFVersion', 'Linearized', 'PageCount'].includes(tag),
  );

const describePage = async (png: Buffer) => {
  const { data, info } = await sharp(png)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colourAt = (x: number, y: number) => {
    const at = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
    return [...data.subarray(at, at + 3)];
  };
  const ink = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let at = 0; at < data.length; at += info.channels) {
    if (data[at] > 240 && data[at + 1] > 240 && data[at + 2] > 240) continue;
    const x = (at / info.channels) % info.width;
    const y = Math.floor(at / info.channels / info.width);
    ink.left = Math.min(ink.left, x);
    ink.top = Math.min(ink.top, y);
    ink.right = Math.max(ink.right, x + 1);
    ink.bottom = Math.max(ink.bottom, y + 1);
  }
  return { ink, colourAt };
};

/** Each page as poppler draws it, a pixel to the point, and the box of its ink. */
export const renderPdf = (pdf: string) =>
  Promise.all(
    filesMadeBy('pdftoppm', '-r', '72', '-png', pdf).map(describePage),
  );
