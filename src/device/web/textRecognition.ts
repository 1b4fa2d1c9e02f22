import type { PSM, Worker } from 'tesseract.js';
import { legibleText } from '@/engine/scan/legibleText';

const parameters = {
  // Finds columns; the default takes the page as one block.
  tessedit_pageseg_mode: '3' as PSM.AUTO,
  // Sauvola's local threshold, which copes with a shadow across the page.
  thresholding_method: '2',
  debug_file: '/dev/null',
};

export const recogniseText = async (
  worker: Worker,
  jpeg: Parameters<Worker['recognize']>[0],
): Promise<string> => {
  await worker.setParameters(parameters);
  const { data } = await worker.recognize(
    jpeg,
    {},
    { text: false, blocks: true },
  );
  return legibleText(
    (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .map(({ words }) => words),
  );
};
