import { cpSync } from 'node:fs';
import sharp from 'sharp';
import { createWorker, OEM } from 'tesseract.js';
import { recogniseText, textLanguages } from '@/device/web/textRecognition';
import { tiltSide } from '@/engine/scan/textTurns';
import { scratchFolder } from './diskFiles';
import { rasterFromSharp } from './nodeVision';

/** The browser's reader, with sharp in the place of its canvas. */
export const nodeTextReader = async () => {
  const langPath = scratchFolder();
  for (const name of textLanguages)
    cpSync(`node_modules/@tesseract.js-data/${name}/4.0.0_best_int`, langPath, {
      recursive: true,
    });
  const worker = await createWorker(textLanguages, OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
  });
  return {
    close: () => worker.terminate(),
    async read(image) {
      const jpeg = await image.jpeg({ quality: 95 }).toBuffer();
      const small = sharp(jpeg).resize(tiltSide, tiltSide, {
        fit: 'inside',
        withoutEnlargement: true,
      });
      return recogniseText(worker, {
        small: await rasterFromSharp(small),
        turnedBy: (degrees) =>
          sharp(jpeg)
            .rotate(degrees, { background: 'white' })
            .jpeg({ quality: 95 })
            .toBuffer(),
      });
    },
  };
};
