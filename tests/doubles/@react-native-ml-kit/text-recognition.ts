// Tesseract reads in ML Kit's place, in a process of its own.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { placeOf } from '../../phone/disk';
import { nativeError } from '../../phone/phone';

const reader = `
  require('tesseract.js')
    .recognize(process.argv[1], 'eng', {
      langPath: 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
      cacheMethod: 'none',
    })
    .then(({ data }) => process.stdout.write(data.text));
`;

const TextRecognition = {
  async recognize(uri: string) {
    const failure = nativeError('Text Recognition', 'Text recognition failed');
    if (!uri.startsWith('file://')) throw failure;
    const { stdout } = await promisify(execFile)(process.execPath, [
      '-e',
      reader,
      placeOf(uri),
    ]).catch(() => Promise.reject(failure));
    const text = stdout.trim();
    const blocks = (text ? text.split('\n\n') : []).map((block) => ({
      text: block,
      lines: block.split('\n').map((line) => ({ text: line })),
    }));
    return { text, blocks };
  },
};

export default TextRecognition;
