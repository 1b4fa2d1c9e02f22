import type * as PdfLib from 'pdf-lib';

/**
 * Keeps pdf-lib out of start-up. It names the CommonJS build, since Metro
 * breaks the import of tslib in the other one.
 */
export const loadPdfLib = (): typeof PdfLib =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('pdf-lib/cjs');
