import type { PDFContext, PDFDict, PDFObject, PDFRef } from 'pdf-lib';
import { isImage } from './drawnPages';
import { loadPdfLib } from './loadPdfLib';
import type { ObjectWriter } from './objectWriter';
import { deviceSpace } from './putJpeg';

const sideData = ['/Metadata', '/PieceInfo', '/AF', '/OPI', '/Ref', '/Length'];

/**
 * Copies what a renderer drew with, and nothing that it noted on the side: no
 * text value, XMP or screen profile. A print engine may have re-encoded the
 * picture at many times its size, so the given one takes its place.
 */
export const drawingCopier = (
  output: ObjectWriter,
  context: PDFContext,
  picture: PDFRef,
): ((drawing?: PDFObject) => PDFObject) => {
  const lib = loadPdfLib();
  const copies = new Map<PDFRef, PDFRef>();

  const copyDict = (dict: PDFDict): PDFDict => {
    const copied = context.obj({});
    for (const [key, value] of dict.entries()) {
      const target = context.lookup(value);
      const isText =
        target instanceof lib.PDFString || target instanceof lib.PDFHexString;
      if (!isText && !sideData.includes(key.asString()))
        copied.set(key, copy(value));
    }
    return copied;
  };

  const copyRef = (ref: PDFRef): PDFRef => {
    const known = copies.get(ref);
    if (known) return known;
    const target = context.lookup(ref);
    if (isImage(target)) return picture;
    const reserved = output.reserve();
    copies.set(ref, reserved);
    return output.put(copy(target), reserved);
  };

  const copy = (object: PDFObject = lib.PDFNull): PDFObject => {
    if (object instanceof lib.PDFRef) return copyRef(object);
    if (object instanceof lib.PDFDict) return copyDict(object);
    if (object instanceof lib.PDFRawStream)
      return lib.PDFRawStream.of(copyDict(object.dict), object.contents);
    if (!(object instanceof lib.PDFArray)) return object;
    if (object.lookup(0) !== lib.PDFName.of('ICCBased'))
      return context.obj(object.asArray().map(copy));
    const { dict } = object.lookup(1, lib.PDFStream);
    const channels = dict.lookup(lib.PDFName.of('N'), lib.PDFNumber);
    return lib.PDFName.of(deviceSpace(channels.asNumber()));
  };

  return copy;
};
