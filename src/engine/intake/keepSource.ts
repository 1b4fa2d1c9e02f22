import { Failure } from '../failure';
import { limits } from '../limits';
import type { ParsedImage } from '../metadata/parseImage';
import { parseImage } from '../metadata/parseImage';
import { runPaced } from '../metadata/steps';
import { extensionOf } from '../model/paths';
import type { YieldToUi } from '../pacer';
import type { ImageFacts } from '../picture';
import { pixelCount } from '../picture';
import type { Device, PickedFile } from '../ports';
import { formatBytes } from '../units';

const assertAccepted = (device: Device, facts: ImageFacts): void => {
  if (facts.format === 'heic' && !device.codec.decodesHeic) {
    throw new Failure('unsupported', 'This device cannot read HEIC.');
  }
  if (pixelCount(facts) > limits.sourcePixels) {
    throw new Failure(
      'overLimit',
      `At ${facts.width} × ${facts.height} this picture is over the limit of ${limits.sourcePixels / 1e6} megapixels.`,
    );
  }
};

/**
 * Makes the app's copy of a picked file. A whole picture that lacks its end gets
 * one in the copy, since decoders differ in what they forgive.
 */
export const keepSource = async (
  device: Device,
  picked: PickedFile,
  pathFor: (extension: string) => string,
  yieldToUi: YieldToUi,
): Promise<{ uri: string; bytes: Uint8Array; image: ParsedImage }> => {
  if (picked.bytes > limits.sourceBytes) {
    throw new Failure(
      'overLimit',
      `At ${formatBytes(picked.bytes)} this file is over the limit of ${formatBytes(limits.sourceBytes)}.`,
    );
  }
  const arrived = pathFor('picked');
  await picked.keepAt(arrived);
  const bytes = await device.files.read(arrived);
  const image = parseImage(bytes);
  assertAccepted(device, image.facts);
  if (image.assertIntact) await runPaced(image.assertIntact(), yieldToUi);
  const closed = image.close && (await runPaced(image.close(), yieldToUi));
  if (closed) await device.files.write(arrived, closed);
  const uri = pathFor(extensionOf(image.facts.format));
  await device.files.move(arrived, uri);
  return {
    uri,
    bytes,
    image: closed ? { ...parseImage(closed), blocks: undefined } : image,
  };
};
