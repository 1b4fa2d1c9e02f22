import pTimeout from 'p-timeout';
import type { Worker } from 'tesseract.js';
import { undecodable } from '@/engine/failure';
import type { TextReader } from '@/engine/ports';
import { fileAt } from './web/opfs';
import { recogniseText } from './web/textRecognition';

const folder = '/vendor/tesseract';

const start = async () => {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${folder}/quietWorker.js`,
    corePath: folder,
    langPath: folder,
    workerBlobURL: false,
    cacheMethod: 'none',
    // The failed call rejects; without a handler it would also throw uncaught.
    errorHandler: () => undefined,
  });
};

let starting: Promise<Worker> | undefined;

// createWorker never settles when the language data fails to load.
const worker = () =>
  (starting ??= pTimeout(start(), { milliseconds: 60_000 }).catch(() => {
    starting = undefined;
    throw new Error('Text recognition did not load. Reload and retry.');
  }));

export const textReader: TextReader = {
  read: async (path) =>
    recogniseText(await worker(), await fileAt(path)).catch(() =>
      Promise.reject(undecodable()),
    ),
};
