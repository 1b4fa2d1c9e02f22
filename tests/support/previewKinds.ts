import sharp from 'sharp';
import { textScreen } from '../engine/graphics/screens';
import { photoJpeg } from './photos';
import { shadedPage } from './paperScenes';

/** One small picture of each kind, by its file name. */
export const eachKindOfPicture = async () => {
  const photo = await photoJpeg({ width: 480, height: 360 });
  const clear = sharp(photo).resize(160).ensureAlpha(0.5);
  return {
    'photo.jpg': photo,
    'screen.png': await textScreen({ height: 300 }).png().toBuffer(),
    'clear.webp': await clear.webp().toBuffer(),
    'page.jpg': await (await shadedPage()).resize(400).jpeg().toBuffer(),
  };
};
