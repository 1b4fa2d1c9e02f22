import pLimit from 'p-limit';
import { useEffect, useRef, type ReactNode } from 'react';
import type { SmallPictureProps } from './SmallPicture';

const inTurn = pLimit(2);

const draw = async (canvas: HTMLCanvasElement, uri: string): Promise<void> => {
  // Its row may have scrolled away while it waited.
  if (!canvas.isConnected) return;
  const { width, height } = canvas;
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
};

const inPixels = (points: number): number =>
  Math.ceil(points * devicePixelRatio);

// An <img> keeps its whole picture decoded, however small it is shown.
export const SmallPicture = ({ uri, size }: SmallPictureProps): ReactNode => {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    // A file that went meanwhile is reported by its row.
    if (canvas.current) inTurn(draw, canvas.current, uri).catch(() => null);
  }, [uri]);
  return (
    <canvas
      key={uri}
      ref={canvas}
      width={inPixels(size.width)}
      height={inPixels(size.height)}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};
