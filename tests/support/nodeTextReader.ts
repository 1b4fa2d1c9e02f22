import { cpSync } from 'node:fs';
import sharp from 'sharp';
import { createWorker, OEM } from 'tesseract.js';
import { recogniseText, textLanguages } from '@/device/web/textRecognition';
import { tiltSide } from '@/engine/scan/textTurns';
import { scratchFolder } from './diskFiles';
import { runOne } from './jobs';
import { rasterFromSharp } from './nodeVision';
import { testDevice } from './testDevice';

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
  const readJpeg = async (jpeg) => {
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
  };
  return {
    close: () => worker.terminate(),
    /** The text that an OCR job stores for this file. */
    async read(file: Uint8Array) {
      const device = testDevice();
      device.textReader = {
        read: async (path) => readJpeg(await device.files.read(path)),
      };
      const { record } = await runOne(file, { action: 'ocr' }, device);
      if (device.held.size > 0) throw new Error('A raster was not released.');
      if (!record.texts[0]) throw new Error(record.items[0].error);
      return Buffer.from(
        await device.files.read(record.texts[0].uri),
      ).toString();
    },
  };
};
