import pTimeout from 'p-timeout';
import type { Worker } from 'tesseract.js';
import { undecodable } from '@/engine/failure';
import type { TextReader } from '@/engine/ports';
import { legibleText } from '@/engine/scan/legibleText';
import { fileAt } from './web/opfs';

const folder = '/vendor/tesseract';

const start = async () => {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    workerBlobURL: false,
    cacheMethod: 'none',
    // The failed call rejects; without a handler it would also throw uncaught.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    debug_file: '/dev/null',
  });
  return worker;
};

let starting: Promise<Worker> | undefined;

// createWorker never settles when the language data fails to load.
const reader = () =>
  (starting ??= pTimeout(start(), { milliseconds: 60_000 }).catch(() => {
    starting = undefined;
    throw new Error('Text recognition did not load. Reload and retry.');
  }));

export const textReader: TextReader = {
  async read(path) {
    const file = await fileAt(path);
    const { data } = await (
      await reader()
    )
      .recognize(file, {}, { text: false, blocks: true })
      .catch(() => Promise.reject(undecodable()));
    return legibleText(
      (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .map(({ words }) => words),
    );
  },
};
