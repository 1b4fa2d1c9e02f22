import path from 'node:path';
import { lens, resetLens } from 'expo-camera';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { pauseJobAfter } from '../phone/pauseJob';
import { phone } from '../phone/phone';
import { flatPicture } from '../phone/pictures';
import { renderApp } from '../phone/renderApp';
import { privateTags, readTags } from '../support/exiftool';
import { assertSoundPdf, pdfPageSizes, renderPdf } from '../support/pdfReaders';
import {
  colourAt,
  lookDifference,
  photoJpeg,
  photoLike,
  transparentPng,
} from '../support/photos';
import { taggedImage } from '../support/taggedImages';
import { extractZip } from '../support/zipReaders';
import {
  choose,
  goHome,
  leavesNothingBehind,
  photos,
  pick,
  press,
  processJob,
  saveToFolder,
  saveToGallery,
  sees,
  setUp,
} from './person';

const saveBundle = async () => {
  const saved = await saveToFolder('Save');
  expect(saved).toHaveLength(1);
  return path.join(phone.folder, saved[0].name);
};

const scan = async (...pages: string[]) => {
  await press('Scan');
  for (const marks of pages) {
    const desk = `<svg width="600" height="800"><rect width="600" height="800" fill="#432"/>
      <rect x="120" y="80" width="360" height="560" fill="#eee"/>${marks}</svg>`;
    lens.scene = await sharp(Buffer.from(desk)).jpeg().toBuffer();
    await press('Capture');
    await press('Keep');
  }
  await press(`Done (${pages.length})`);
  await screen.findByRole('button', { name: 'Continue', disabled: false });
};

const readText = async () => {
  await press(/^Action: /);
  await choose('OCR');
  await press('Continue');
};

beforeEach(() => {
  resetLens();
  renderApp();
});

afterEach(leavesNothingBehind);

test('1: three JPEGs at quality 60 come out smaller with no network, and Save works', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
  const files = await photos(3);
  await setUp(files, 'Quality');
  fireEvent(screen.getByLabelText('Quality'), 'valueChange', 60);
  phone.encodes.length = 0;
  await processJob();

  const saved = await saveToGallery();
  expect(phone.encodes.map(({ quality }) => quality)).toEqual([60, 60, 60]);
  expect(saved).toHaveLength(3);
  for (const [at, { name, bytes }] of saved.entries()) {
    expect(name).toBe(`photo ${at + 1}_small.jpg`);
    expect(bytes.length).toBeLessThan(files[at].bytes.length);
    expect(await lookDifference(bytes, files[at].bytes)).toBeLessThan(3);
  }
  expect(fetch).not.toHaveBeenCalled();
});

test('2: a 3.2 MB photo lands between 90 and 100 KB', async () => {
  const bytes = await photoJpeg({ width: 3000, height: 2250, quality: 96 });
  expect(bytes.length).toBeGreaterThan(3_000_000);
  await setUp([{ name: 'big.jpg', bytes }], 'Target size', '100 KB');
  await processJob();

  await sees('Target met');
  const [saved] = await saveToGallery();
  expect(saved.bytes.length).toBeLessThanOrEqual(100_000);
  expect(saved.bytes.length).toBeGreaterThanOrEqual(92_160);
  expect(await lookDifference(saved.bytes, bytes)).toBeLessThan(3);
});

test('3: a tiny 4000 px file says how near it came to 10 KB, and Auto meets it', async () => {
  const picture = await photoLike({ width: 200, height: 100, grain: 0 });
  const bytes = await picture
    .resize(4000)
    .toColourspace('b-w')
    .jpeg({ quality: 4 })
    .toBuffer();
  await setUp([{ name: 'tiny.jpg', bytes }], 'Target size', 'None');
  fireEvent.changeText(screen.getByLabelText('At most'), '10');
  await processJob();

  const [missed] = await saveToGallery();
  const smallest = Math.round(missed.bytes.length / 1000);
  await sees(`Couldn't reach 10 KB; smallest is ${smallest} KB`);

  await press(/^Shrink below/);
  await sees('Target met');
  const [, met] = await saveToGallery();
  expect(met.bytes.length).toBeLessThanOrEqual(10_000);
});

test('4: Clean only leaves no place, camera or date, and the photo stays upright', async () => {
  const bytes = Buffer.from(await taggedImage('jpeg', { orientation: 6 }));
  expect(readTags([bytes])[0]).toHaveProperty('GPS:GPSLatitude');
  await pick([{ name: 'home.jpg', bytes }], 'Clean Metadata');
  await sees('Location');
  await press('Continue');
  await processJob();

  await sees('Metadata removed');
  const [saved] = await saveToGallery();
  expect(privateTags([saved.bytes])).toEqual([[]]);
  expect(await lookDifference(saved.bytes, bytes)).toBeLessThan(3);
});

test('5: a denied camera is explained, with a way to the settings', async () => {
  lens.allowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Scan');

  await sees(/Scanning needs the camera/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('6: three scans with the third moved first make an A4 PDF in that order', async () => {
  await scan(
    ...['#c00', '#0c0', '#00c'].map(
      (fill) => `<circle cx="300" cy="360" r="50" fill="${fill}"/>`,
    ),
  );
  for (const place of [2, 1]) {
    const tile = screen.getByRole('button', {
      name: new RegExp(`^Edit ${place + 1}:`),
    });
    fireEvent(tile, 'accessibilityAction', {
      nativeEvent: { actionName: 'earlier' },
    });
  }
  await press('Continue');
  await choose('A4');
  await processJob();

  const pdf = await saveBundle();
  assertSoundPdf(pdf);
  const a4 = { width: expect.closeTo(595, 0), height: expect.closeTo(842, 0) };
  expect(pdfPageSizes(pdf)).toEqual([a4, a4, a4]);
  const strongest = (await renderPdf(pdf))
    .map((page) => page.colourAt(297, 421))
    .map((colour) => 'rgb'[colour.indexOf(Math.max(...colour))]);
  expect(strongest).toEqual(['b', 'r', 'g']);
});

test('7: the text of a scan appears, and Copy all puts it on the clipboard', async () => {
  await scan(
    '<text x="150" y="200" font-family="sans-serif" font-size="36">Rent is due</text>',
  );
  await readText();

  await screen.findByTestId('text');
  await press('Copy all');
  expect(phone.clipboard).toBe('Rent is due');
});

test('8: a blank photo has no text', async () => {
  const bytes = await flatPicture(400, 300).jpeg().toBuffer();
  await pick([{ name: 'wall.jpg', bytes }]);
  await readText();

  expect(await sees('No text found')).toBeOnTheScreen();
});

test('9: ten photos of one name make one ZIP of ten files', async () => {
  const files = await photos(10);
  await setUp(
    files.map(({ bytes }) => ({ name: 'IMG.jpg', bytes })),
    'ZIP',
  );
  await processJob();

  const zip = await saveBundle();
  expect(zip).toMatch(/\.zip$/);
  const entries = extractZip(zip);
  expect(entries.size).toBe(10);
  for (const [at, { bytes }] of files.entries()) {
    const entry = entries.get(`IMG_small${at ? `_${at + 1}` : ''}.jpg`);
    expect(await lookDifference(entry, bytes)).toBeLessThan(3);
  }
});

test('10: transparency stays in WebP, and turns white in JPEG with a warning', async () => {
  const logo = [{ name: 'logo.png', bytes: await transparentPng() }];
  await setUp(logo, 'WebP');
  await processJob();
  const [webp] = await saveToFolder();
  expect((await sharp(webp.bytes).metadata()).format).toBe('webp');
  expect((await colourAt(webp.bytes, 2, 2))[3]).toBe(0);

  await goHome();
  await setUp(logo, 'JPEG');
  await sees('Its transparency becomes white.');
  await processJob();
  const [jpeg] = await saveToGallery();
  expect(jpeg.name).toBe('logo_small.jpg');
  expect(await colourAt(jpeg.bytes, 2, 2)).toEqual([255, 255, 255, 255]);
});

test('11: a job of 30 cancelled at 10 lists its 10, and is kept awake only until then', async () => {
  await setUp(await photos(30, { width: 96, height: 64 }), 'Quality');
  expect(phone.keptAwake.size).toBe(0);
  const resume = pauseJobAfter(10);
  await press('Process');
  await sees('10/30');
  expect(phone.keptAwake.size).toBe(1);

  await press('Cancel');
  await sees('Cancelled. 10 of 30 finished.');
  await waitFor(() => expect(phone.keptAwake.size).toBe(0));
  resume();

  await sees('photo 1_small.jpg');
  expect(await saveToGallery()).toHaveLength(10);
  await goHome();
  await sees('Cancelled');
});

test('12: a fresh install shows the empty state', async () => {
  await sees('No jobs yet — pick photos to start');
  expect(screen.queryByTestId('job')).toBeNull();
});
