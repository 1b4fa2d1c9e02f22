import { transfer, wrap } from 'comlink';
import './failureTransfer';
import type { WriterWorker } from './writer.worker';

export const writer = wrap<WriterWorker>(
  new Worker(new URL('./writer.worker', window.location.href)),
);

/** A view would take its whole buffer along, so it travels as a copy of its own. */
export const copyToSend = (bytes: Uint8Array): Uint8Array<ArrayBuffer> => {
  const copy = new Uint8Array(bytes);
  return transfer(copy, [copy.buffer]);
};
