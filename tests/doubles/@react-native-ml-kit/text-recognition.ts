// Tesseract reads in ML Kit's place, in a process of its own.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { placeOf } from '../../phone/disk';
import { nativeError } from '../../phone/phone';

const reader = `
  require('tesseract.js')
    .createWorker('eng', 1, {
      langPath: 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
      cacheMethod: 'none',
    })
    .then(async (worker) => {
      const { data } = await worker.recognize(process.argv[1], {}, { blocks: true });
      const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((part) => part.lines);
      const words = lines.map((line) => line.words.map(({ text, bbox }) => ({ text, ...line.bbox, x0: bbox.x0, x1: bbox.x1 })));
      process.stdout.write(JSON.stringify(words));
      await worker.terminate();
    });
`;

/** ML Kit ends a line at a wide gap, and gives each column as a block. */
const splitAtGaps = (words) =>
  words.reduce((pieces, word) => {
    const last = pieces.at(-1);
    return last && word.x0 - last.x1 < 2 * (word.y1 - word.y0)
      ? pieces.with(-1, {
          ...last,
          text: `${last.text} ${word.text}`,
          x1: word.x1,
        })
      : [...pieces, word];
  }, []);

const lineOf = ({ text, x0, y0, x1, y1 }) => ({
  text,
  cornerPoints: [
    { x: x0, y: y0 },
    { x: x1, y: y0 },
    { x: x1, y: y1 },
    { x: x0, y: y1 },
  ],
});

const TextRecognition = {
  async recognize(uri: string) {
    const failure = nativeError('Text Recognition', 'Text recognition failed');
    if (!uri.startsWith('file://')) throw failure;
    const { width, height } = await sharp(placeOf(uri))
      .metadata()
      .catch(() => Promise.reject(failure));
    if (Platform.OS === 'android' && Math.min(width, height) < 32)
      throw failure;
    const { stdout } = await promisify(execFile)(process.execPath, [
      '-e',
      reader,
      placeOf(uri),
    ]).catch(() => Promise.reject(failure));
    const pieces = JSON.parse(stdout).map(splitAtGaps);
    const blocks = Array.from(
      { length: Math.max(0, ...pieces.map((row) => row.length)) },
      (_, column) => pieces.flatMap((row) => row[column] ?? []),
    ).map((lines) => ({ lines: lines.map(lineOf) }));
    return { blocks };
  },
};

export default TextRecognition;
