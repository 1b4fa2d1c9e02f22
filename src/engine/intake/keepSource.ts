import { Failure } from '../failure';
import { limits } from '../limits';
import type { ParsedImage } from '../metadata/parseImage';
import { parseImage } from '../metadata/parseImage';
import { runPaced } from '../metadata/steps';
import { extensionOf } from '../model/paths';
import type { YieldToUi } from '../pacer';
import type { ImageFacts } from '../picture';
import { pixelCount } from '../picture';
import type { Codec, Device, PickedFile } from '../ports';
import { formatBytes } from '../units';

const assertAccepted = (codec: Codec, facts: ImageFacts): void => {
  if (facts.format === 'heic' && !codec.decodesHeic) {
    throw new Failure('unsupported', 'This device cannot read HEIC.');
  }
  if (pixelCount(facts) > limits.sourcePixels) {
    throw new Failure(
      'overLimit',
      `At ${facts.width} × ${facts.height} this picture is over the limit of ${limits.sourcePixels / 1e6} megapixels.`,
    );
  }
};

export interface KeptSource {
  uri: string;
  /** What the copy holds. */
  bytes: Uint8Array;
  /** What the picked file weighs, which a picker does not always know. */
  pickedBytes: number;
  image: ParsedImage;
  /** The copy may still be being written until this resolves. */
  stored: Promise<void>;
}

/**
 * Makes the app's copy of a picked file. A whole picture that lacks its end gets
 * one in the copy, since decoders differ in what they forgive.
 */
export const keepSource = async (
  { codec, files }: Device,
  picked: PickedFile,
  pathFor: (extension: string) => string,
  yieldToUi: YieldToUi,
): Promise<KeptSource> => {
  if (picked.bytes > limits.sourceBytes) {
    throw new Failure(
      'overLimit',
      `At ${formatBytes(picked.bytes)} this file is over the limit of ${formatBytes(limits.sourceBytes)}.`,
    );
  }
  const bytes = await picked.read();
  const image = parseImage(bytes);
  assertAccepted(codec, image.facts);
  if (image.assertIntact) await runPaced(image.assertIntact(), yieldToUi);
  const closed = image.close && (await runPaced(image.close(), yieldToUi));

  const uri = pathFor(extensionOf(image.facts.format));
  const stored = picked.keepAt?.(uri) ?? files.write(uri, bytes);
  const kept = { uri, bytes, pickedBytes: bytes.length, image, stored };
  if (!closed) return kept;
  await stored;
  await files.write(uri, closed);
  const whole = { ...parseImage(closed), blocks: undefined };
  return { ...kept, bytes: closed, image: whole };
};
