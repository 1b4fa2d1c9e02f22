import pLimit from 'p-limit';
import { useEffect, useRef, type ReactNode } from 'react';
import type { SmallPictureProps } from './SmallPicture';

const inTurn = pLimit(2);

const inPixels = (points: number): number =>
  Math.ceil(points * devicePixelRatio);

const draw = async (
  canvas: HTMLCanvasElement,
  { uri, size }: Required<SmallPictureProps>,
  signal: AbortSignal,
): Promise<void> => {
  const file = await (await fetch(uri, { signal })).blob();
  const bitmap = await createImageBitmap(file, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'high',
  });
  if (!signal.aborted) {
    // Sizing a canvas clears it, so that waits for the new picture.
    Object.assign(canvas, size);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  }
  bitmap.close();
};

// An <img> keeps its whole picture decoded, however small it is shown.
export const SmallPicture = ({ uri, size }: SmallPictureProps): ReactNode => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const width = inPixels(size.width);
  const height = inPixels(size.height);
  useEffect(() => {
    if (!canvas.current || uri === undefined) return;
    const drawing = new AbortController();
    const picture = { uri, size: { width, height } };
    // A file that went meanwhile is reported by its row.
    inTurn(draw, canvas.current, picture, drawing.signal).catch(() => null);
    return () => drawing.abort();
  }, [uri, width, height]);
  return (
    <canvas
      ref={canvas}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};
