import pTimeout from 'p-timeout';
import type { Worker } from 'tesseract.js';
import { undecodable } from '@/engine/failure';
import type { TextReader } from '@/engine/ports';
import { fileAt } from './web/opfs';
import { recogniseText, textLanguages } from './web/textRecognition';
import { withTurnablePage } from './web/turnablePage';

const folder = '/vendor/tesseract';

const start = async () => {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker(textLanguages, OEM.LSTM_ONLY, {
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
  async read(path) {
    const [reader, file] = [await worker(), await fileAt(path)];
    return withTurnablePage(file, (page) => recogniseText(reader, page)).catch(
      () => Promise.reject(undecodable()),
    );
  },
};
