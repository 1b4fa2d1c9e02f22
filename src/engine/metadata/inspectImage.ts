import type { ImageFacts } from '../picture';
import { parseImage } from './parseImage';
import { cutOff } from './refusals';
import { runAtOnce } from './steps';

/** For a file that the app wrote, which must have its end. */
export const inspectImage = (bytes: Uint8Array): ImageFacts => {
  const image = parseImage(bytes);
  if (image.close) throw cutOff();
  if (image.assertIntact) runAtOnce(image.assertIntact());
  return image.facts;
};
