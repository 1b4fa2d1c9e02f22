import type { PDFObject, PDFRef } from 'pdf-lib';
import { join, lengthOf, type Piece } from '../metadata/bytes';
import type { FileWriter } from '../ports';
import { loadPdfLib } from './loadPdfLib';
import { objectPieces, pdfEnding, pdfHeader } from './syntax';

/** Writes a PDF a page at a time; pdf-lib's own `save` holds every page twice. */
export class ObjectWriter {
  private readonly offsets: number[] = [];
  private readonly waiting: Piece[] = [pdfHeader];
  private bytes = pdfHeader.length;

  constructor(private readonly writer: FileWriter) {}

  /** A number for an object that is `put` later. */
  reserve(): PDFRef {
    return loadPdfLib().PDFRef.of(this.offsets.push(0));
  }

  put(object: PDFObject, ref = this.reserve()): PDFRef {
    const pieces = objectPieces(ref.objectNumber, object);
    this.offsets[ref.objectNumber - 1] = this.bytes;
    this.waiting.push(...pieces);
    this.bytes += lengthOf(pieces);
    return ref;
  }

  flush(): Promise<void> {
    return this.writer.write(join(this.waiting.splice(0)));
  }

  /** What the file would weigh if it ended here. */
  finishedBytes(): number {
    return this.bytes + pdfEnding(this.offsets, this.bytes).length;
  }

  /** Gives the size of the whole file. */
  async finish(): Promise<number> {
    this.waiting.push(pdfEnding(this.offsets, this.bytes));
    await this.flush();
    return this.finishedBytes();
  }
}
