import TextRecognition, {
  type TextLine as FoundLine,
} from '@react-native-ml-kit/text-recognition';
import { missingFile } from '@/engine/failure';
import type { TextReader } from '@/engine/ports';
import { pageText } from '@/engine/scan/pageText';
import type { TextLine } from '@/engine/scan/textRows';
import { fileAt } from './files';

const nowhere = { x: 0, y: 0 };

/** Corners go clockwise from the text's own top left. A line without any stays alone. */
const lineOf = ({ text, cornerPoints }: FoundLine): TextLine => {
  const [top = nowhere, , end = nowhere, start = nowhere] = cornerPoints ?? [];
  return {
    text,
    start,
    end,
    height: Math.hypot(top.x - start.x, top.y - start.y),
  };
};

export const textReader: TextReader = {
  async read(path) {
    const file = fileAt(path);
    if (!file.exists) throw missingFile();
    const { blocks } = await TextRecognition.recognize(file.uri);
    return pageText(blocks.map(({ lines }) => lines.map(lineOf)));
  },
};
