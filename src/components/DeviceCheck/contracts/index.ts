import type { Contract } from './contract';
import { decodingContract } from './decoding';
import { editingContract } from './editing';
import { encodingContract } from './encoding';
import { filesContract } from './files';
import { exporterContract } from './exporter';
import { pdfRendererContract } from './pdfRenderer';
import { pickerContract } from './picker';
import { storeContract } from './store';
import { textReaderContract } from './textReader';
import { visionContract } from './vision';

export type { Check, Outcome } from './contract';
export { runCheck } from './runCheck';

/** What the engine assumes of any device. */
export const contracts: Contract[] = [
  filesContract,
  storeContract,
  decodingContract,
  editingContract,
  encodingContract,
  visionContract,
  textReaderContract,
  pdfRendererContract,
  pickerContract,
  exporterContract,
];
