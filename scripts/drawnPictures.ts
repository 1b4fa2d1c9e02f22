// The pictures in the manual's screenshots, drawn so that they belong to nobody.
import sharp from 'sharp';
import { onDisk } from '../tests/e2e/files';
import { photoLike } from '../tests/support/photos';
import { invented, withTags } from '../tests/support/taggedImages';

const photograph = async (shapes: string, seed: number): Promise<Buffer> => {
  const size = { width: 4000, height: 3000 };
  const grain = await photoLike({ ...size, seed, grain: 0.6 });
  const input = await grain.greyscale().png({ compressionLevel: 0 }).toBuffer();
  const svg = `<svg width="${size.width}" height="${size.height}" viewBox="0 0 40 30">${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .composite([{ input, blend: 'soft-light' }])
    .jpeg({ quality: 95 })
    .toBuffer();
};

const scenes = {
  'sunset.jpg': ['#f6b26b', '#c2456a', '#3b2450'],
  'lake.jpg': ['#d9f0fb', '#4f9fd0', '#174a5c'],
  'hills.jpg': ['#fdf3cf', '#8fbf5a', '#24502c'],
};

const ridge = (top: number, phase: number): string =>
  Array.from({ length: 41 }, (_, step) => {
    const wave = Math.sin(step / 4 + phase) * 3 + Math.sin(step / 1.7 + phase);
    return `${step},${top + wave}`;
  }).join(' ');

const drawScene = async (
  [name, colours]: [string, string[]],
  seed: number,
): Promise<string> => {
  const [sky, far, near] = colours;
  const jpeg = await photograph(
    `<rect width="40" height="30" fill="${sky}"/>
    <circle cx="${14 + 6 * seed}" cy="8" r="3.5" fill="#fff"/>
    <polygon fill="${far}" points="0,30 ${ridge(15, seed * 2)} 40,30"/>
    <polygon fill="${near}" points="0,30 ${ridge(23, seed * 3 + 2)} 40,30"/>`,
    seed,
  );
  const tags = [
    `-GPSLatitude=${-invented.latitude}`,
    `-GPSLongitude=${invented.longitude}`,
    `-Model=${invented.make} ${invented.model}`,
    `-DateTimeOriginal=${invented.date}`,
  ];
  return onDisk(name, withTags(jpeg, ...tags));
};

export const drawScenes = (): Promise<string[]> =>
  Promise.all(Object.entries(scenes).map(drawScene));

export const drawPortrait = async (): Promise<string> => {
  const shapes = `<rect width="40" height="30" fill="#f4f6f7"/>
    <ellipse cx="15" cy="11.4" rx="6.2" ry="7" fill="#3b2a24"/>
    <ellipse cx="15" cy="31" rx="11" ry="9" fill="#2f6f8f"/>
    <rect x="13" y="17" width="4" height="7" rx="2" fill="#c98e68"/>
    <ellipse cx="15" cy="13.4" rx="5" ry="6.2" fill="#dda57c"/>
    <g fill="#3b2a24"><circle cx="13" cy="12.8" r=".5"/><circle cx="17" cy="12.8" r=".5"/></g>
    <path d="M13.4 16.2q1.6 1.2 3.2 0" fill="none" stroke="#8a4436" stroke-width=".4" stroke-linecap="round"/>`;
  return onDisk('portrait.jpg', await photograph(shapes, 3));
};
