// Does the job in a JSON file through the browser build's screens; see docs/development/driving.md.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { openApp } from '../tests/e2e/browser';
import { doJob } from '../tests/e2e/doJob';

// Chromium's fake camera takes only upright 4:2:0 JPEG with even sides.
const asCameraFeed = async (file: string): Promise<Buffer> => {
  const { width, height } = (await sharp(file).metadata()).autoOrient;
  return sharp(file, { autoOrient: true })
    .resize(width & ~1, height & ~1, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .jpeg({ quality: 95 })
    .toBuffer();
};

const drive = async (jobFile: string | undefined): Promise<void> => {
  if (!jobFile) throw new Error('Usage: npm run -s drive -- job.json');
  const job = JSON.parse(readFileSync(jobFile, 'utf8'));
  const camera =
    job.action === 'scan' ? await asCameraFeed(job.files[0]) : undefined;
  const { app, close } = await openApp({ camera });
  const report = await doJob(app, job).finally(close);
  console.log(JSON.stringify(report, null, 2));
};

drive(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
