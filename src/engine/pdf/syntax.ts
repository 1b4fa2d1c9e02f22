import type { PDFObject, PDFStream } from 'pdf-lib';
import type { Piece } from '../metadata/bytes';
import { loadPdfLib } from './loadPdfLib';

// The second line tells mail and transfer tools that the file is binary.
export const pdfHeader = '%PDF-1.7\n%âãÏÓ\n';

export const isImage = ({ dict }: PDFStream): boolean => {
  const { PDFName } = loadPdfLib();
  return dict.lookup(PDFName.of('Subtype')) === PDFName.of('Image');
};

export const objectOpening = (number: number): string => `${number} 0 obj\n`;

export const objectPieces = (number: number, object: PDFObject): Piece[] => {
  const opening = objectOpening(number);
  if (!(object instanceof loadPdfLib().PDFRawStream))
    return [`${opening}${object}\nendobj\n`];
  object.updateDict();
  return [
    `${opening}${object.dict}\nstream\n`,
    object.contents,
    '\nendstream\nendobj\n',
  ];
};

/** The cross-reference table and the trailer. Object 1 is the catalogue. */
export const pdfEnding = (offsets: number[], tableAt: number): string =>
  [
    `xref\n0 ${offsets.length + 1}\n0000000000 65535 f `,
    ...offsets.map((at) => `${String(at).padStart(10, '0')} 00000 n `),
    `trailer\n<< /Size ${offsets.length + 1} /Root 1 0 R >>`,
    `startxref\n${tableAt}\n%%EOF\n`,
  ].join('\n');
