import { runAtOnce } from '../steps';
import { checkFile } from './checkStored';

/** The strictest level of the check, for a freshly encoded file. */
export const assertNothingPrivate = (bytes: Uint8Array): void =>
  runAtOnce(
    checkFile(bytes, {
      privacy: 'full',
      dpi: null,
      padded: false,
      original: false,
    }),
  );
