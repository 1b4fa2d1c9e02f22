import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { Size } from '@/engine/picture';
import type { Raster } from '@/engine/ports';
import { scaleTo } from './imageEdits';

const refs = new WeakMap<Raster, ImageRef>();

/** The raster owns the ref from here on. */
export const rasterOf = (ref: ImageRef, mayBeTransparent: boolean): Raster => {
  const raster: Raster = {
    width: ref.width,
    height: ref.height,
    mayBeTransparent,
    release() {
      if (refs.delete(raster)) ref.release();
    },
  };
  refs.set(raster, ref);
  return raster;
};

export const refOf = (raster: Raster): ImageRef => {
  const ref = refs.get(raster);
  if (!ref) throw new Error('This picture was already released.');
  return ref;
};

/** Loads a file or another library's ref, upright, and applies the edits. */
export const renderRef = async (
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  edit?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> => {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

export const scaledRef = (ref: ImageRef, size: Size): Promise<ImageRef> =>
  renderRef(ref, (context) => scaleTo(context, ref, size));
