import type { PDFContext, PDFRef } from 'pdf-lib';
import { Failure } from '../failure';
import { join } from '../metadata/bytes';
import { orientationIn } from '../metadata/exif/tiff';
import { writeProfile } from '../metadata/icc/write';
import { jpegProfile } from '../metadata/jpeg/inspect';
import { leadingSegments, readJpeg } from '../metadata/jpeg/read';
import { exifBlocks, headerSegments, markers } from '../metadata/jpeg/segments';
import type { ObjectWriter } from './objectWriter';

const deviceSpace = (channels: number): string =>
  channels === 1 ? 'DeviceGray' : channels === 3 ? 'DeviceRGB' : 'DeviceCMYK';

const withoutProfile = (bytes: Uint8Array): Uint8Array => {
  const parts = headerSegments(bytes).filter(
    ({ marker }) => marker === markers.profile,
  );
  const starts = [0, ...parts.map(({ end }) => end)];
  return join(starts.map((at, n) => bytes.subarray(at, parts[n]?.start)));
};

/** Embeds the coded picture as it is, and moves its profile to where PDF readers look. */
export const putJpeg = (
  output: ObjectWriter,
  context: PDFContext,
  bytes: Uint8Array,
): PDFRef => {
  const jpeg = readJpeg(bytes);
  // PDF readers ignore a JPEG's orientation, and would show the page turned.
  if (orientationIn(exifBlocks(leadingSegments(jpeg))[0]) !== 1)
    throw new Failure('badOutput', 'A page could not be turned upright.');
  const { width, height, components } = jpeg.frame;
  const channels = components.length;
  const profile = jpegProfile(jpeg);
  // Browsers show a grey picture through an RGB profile, but a PDF may not.
  const suits = channels > 1 || profile?.kind.includes('GRAY');
  const profileRef =
    profile &&
    suits &&
    output.put(context.stream(writeProfile(profile), { N: channels }));
  return output.put(
    context.stream(profile ? withoutProfile(bytes) : bytes, {
      Subtype: 'Image',
      Filter: 'DCTDecode',
      Width: width,
      Height: height,
      BitsPerComponent: 8,
      ColorSpace: profileRef ? ['ICCBased', profileRef] : deviceSpace(channels),
      // A JPEG stores CMYK inverted.
      Decode: channels === 4 ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
    }),
  );
};
