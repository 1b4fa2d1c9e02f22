import { u8 } from './bytes';
import { headerSegments } from './jpeg/segments';
import { sniffFormat } from './sniff';

const huffmanFrames = [0xc0, 0xc1, 0xc2];

/** A PDF can embed a JPEG as it is only with 8-bit, Huffman-coded blocks. */
export const fitsInPdf = (bytes: Uint8Array): boolean =>
  sniffFormat(bytes) === 'jpeg' &&
  headerSegments(bytes).some(
    ({ marker, body }) => huffmanFrames.includes(marker) && u8(body, 0) === 8,
  );
