import { boundSize } from '@/engine/picture';
import { tiltSide } from '@/engine/scan/textTurns';
import { penFor } from './canvas';
import type { TurnablePage } from './textRecognition';

const opaque = { colorSpace: 'srgb', alpha: false } as const;

const turned = (bitmap: ImageBitmap, degrees: number): Promise<Blob> => {
  const { width, height } = bitmap;
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  const size = {
    width: Math.round(width * cos + height * sin),
    height: Math.round(width * sin + height * cos),
  };
  const pen = penFor(size, opaque);
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.translate(size.width / 2, size.height / 2);
  pen.rotate(radians);
  pen.drawImage(bitmap, -width / 2, -height / 2);
  return pen.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
};

export const withTurnablePage = async <Result>(
  file: Blob,
  work: (page: TurnablePage) => Promise<Result>,
): Promise<Result> => {
  const bitmap = await createImageBitmap(file);
  try {
    const { width, height } = boundSize(bitmap, tiltSide);
    const pen = penFor({ width, height }, opaque);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, width, height);
    return await work({
      small: pen.getImageData(0, 0, width, height),
      turnedBy: async (degrees) =>
        degrees === 0 ? file : turned(bitmap, degrees),
    });
  } finally {
    bitmap.close();
  }
};
