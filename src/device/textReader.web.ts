import pTimeout from 'p-timeout';
import type { Worker } from 'tesseract.js';
import { undecodable } from '@/engine/failure';
import type { TextReader } from '@/engine/ports';
import { fileAt } from './web/opfs';
import { siteFolder } from './web/siteFolder';
import { recogniseText, textLanguages } from './web/textRecognition';
import { withTurnablePage } from './web/turnablePage';

const folder = `${siteFolder}/vendor/tesseract`;

const start = async () => {
  const { createWorker, OEM } = await import('tesseract.js');
  return new Promise<Worker>((resolve, reject) => {
    createWorker(textLanguages, OEM.LSTM_ONLY, {
      workerPath: `${folder}/quietWorker.js`,
      corePath: folder,
      langPath: folder,
      workerBlobURL: false,
      cacheMethod: 'none',
      // createWorker never settles when the language data fails to load.
      errorHandler: reject,
    }).then(resolve, reject);
  });
};

let starting: Promise<Worker> | undefined;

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
