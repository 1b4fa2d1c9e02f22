import { backgroundContract } from './background';
import type { Contract } from './contract';
import { coveringContract } from './covering';
import { decodingContract } from './decoding';
import { editingContract } from './editing';
import { encodingContract } from './encoding';
import { filesContract } from './files';
import { exporterContract } from './exporter';
import { habitsContract } from './habits';
import { jobsContract } from './jobs';
import { pdfRendererContract } from './pdfRenderer';
import { pickerContract } from './picker';
import { pixelWorkerContract } from './pixelWorker';
import { speedContract } from './speed';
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
  habitsContract,
  visionContract,
  pixelWorkerContract,
  textReaderContract,
  pdfRendererContract,
  jobsContract,
  coveringContract,
  speedContract,
  backgroundContract,
  pickerContract,
  exporterContract,
];
