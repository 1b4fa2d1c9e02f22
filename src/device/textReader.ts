import TextRecognition from '@react-native-ml-kit/text-recognition';
import { missingFile } from '@/engine/failure';
import type { TextReader } from '@/engine/ports';
import { fileAt } from './files';

export const textReader: TextReader = {
  async read(path) {
    const file = fileAt(path);
    if (!file.exists) throw missingFile();
    const { blocks } = await TextRecognition.recognize(file.uri);
    return blocks
      .flatMap(({ lines }) => lines)
      .map(({ text }) => text)
      .join('\n');
  },
};
