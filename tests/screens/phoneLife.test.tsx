import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import sharp from 'sharp';
import { jobManager } from '@/atoms/jobs';
import * as totals from '@/components/Results/Totals';
import { cacheFiles, leaveFree } from '../phone/disk';
import { pauseJobAfter } from '../phone/pauseJob';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture } from '../phone/pictures';
import { renderApp } from '../phone/renderApp';
import { privateTags } from '../support/exiftool';
import { lookDifference, photoJpeg } from '../support/photos';
import { invented, withTags } from '../support/taggedImages';
import { extractZip } from '../support/zipReaders';
import {
  choose,
  goHome,
  leavesNothingBehind,
  photos,
  pick,
  press,
  pressAndroidBack,
  processJob,
  saveToFolder,
  saveToGallery,
  sees,
  setUp,
} from './person';

const compress = async (count: number) => {
  renderApp();
  await setUp(await photos(count));
  await processJob();
};

const sharedNames = () =>
  phone.shared.map((sheet) => sheet.map(({ name }) => name));

// While it waits, it holds its decoded pictures.
const dropSelection = () => act(() => jobManager.clear());

afterEach(leavesNothingBehind);

test("an iPhone's HEIC becomes a JPEG of 100 KB with nothing private in it", async () => {
  const input = await photoJpeg({ width: 1024, height: 768 });
  const heic = execFileSync('convert', ['jpeg:-', 'heic:-'], { input });
  const bytes = Buffer.from(withTags(heic, `-EXIF:Make=${invented.make}`));
  renderApp();
  await setUp([{ name: 'IMG_0042.HEIC', bytes }], 'Target size', '100 KB');
  await processJob();

  await sees('Converted from HEIC');
  const [saved] = await saveToGallery();
  expect(saved.name).toBe('IMG_0042_small.jpg');
  expect((await sharp(saved.bytes).metadata()).format).toBe('jpeg');
  expect(saved.bytes.length).toBeLessThanOrEqual(100_000);
  expect(saved.bytes.length).toBeGreaterThanOrEqual(92_160);
  expect(await lookDifference(saved.bytes, input)).toBeLessThan(5);
  expect(privateTags([saved.bytes])).toEqual([[]]);
});

test('a denied gallery falls back to Share, and a screen reader hears why', async () => {
  Object.assign(phone, { allowsGallery: false, androidApi: 29 });
  await compress(1);
  await press('Save to gallery');

  const why = 'The gallery did not take 1 file, so Share opened instead.';
  await sees(why);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(why);
  expect(sharedNames()).toEqual([['photo 1_small.jpg']]);
  expect(phone.gallery).toEqual([]);
});

test('a padded result leads with the folder, says why, and can still go to the gallery', async () => {
  const bytes = await flatPicture(400, 460).jpeg().toBuffer();
  renderApp();
  await setUp([{ name: 'me.jpg', bytes }], /^Form photo/);
  await processJob();

  await sees(/^Upload from a folder/);
  const [inFolder] = await saveToFolder();
  expect(inFolder.bytes.length).toBeGreaterThanOrEqual(20_000);
  expect(await saveToGallery()).toEqual([inFolder]);
});

test('several photos share one sheet, and clearing the history deletes every copy', async () => {
  await compress(2);
  await press('Share');
  await waitFor(() =>
    expect(sharedNames()).toEqual([['photo 1_small.jpg', 'photo 2_small.jpg']]),
  );
  expect(await saveToGallery()).toEqual(phone.shared[0]);

  await goHome();
  await press('App settings');
  await press('Clear job history');
  await press('Clear');
  await sees('Job history cleared.');
  expect(cacheFiles()).toEqual([]);
});

test('Share as ZIP hands over one archive of the results', async () => {
  await compress(2);
  await press('Share as ZIP');
  await waitFor(() => expect(phone.shared).toHaveLength(1));

  const zip = path.join(phone.folder, 'shared.zip');
  writeFileSync(zip, phone.shared[0][0].bytes);
  expect([...extractZip(zip).keys()]).toEqual([
    'photo 1_small.jpg',
    'photo 2_small.jpg',
  ]);
});

test('a folder that holds the name keeps its file, and gets ours beside it', async () => {
  writeFileSync(path.join(phone.folder, 'photo 1_small.jpg'), 'theirs');
  await compress(1);

  const [theirs, ours] = await saveToFolder();
  expect(String(theirs.bytes)).toBe('theirs');
  expect(ours.name).toBe('photo 1_small_2.jpg');
  expect((await sharp(ours.bytes).metadata()).width).toBe(320);
});

test('low storage blocks a job, says how much it needs, and loses nothing', async () => {
  renderApp();
  await setUp(await photos(2));
  leaveFree(2000);
  await press('Process');

  await sees(
    /Not enough storage: this job needs [\d.]+ KB free, and there is 2(\.0)? KB\./,
  );
  phone.capacity = Infinity;
  await processJob();
  expect(await saveToGallery()).toHaveLength(2);
});

test('the screen stays awake until a job ends', async () => {
  renderApp();
  await setUp(await photos(2), 'Quality');
  const resume = pauseJobAfter(1);
  await press('Process');
  await sees('1/2');
  expect(phone.keptAwake.size).toBe(1);

  resume();
  await screen.findByTestId('totals');
  await waitFor(() => expect(phone.keptAwake.size).toBe(0));
});

test('a screen that crashes offers a way Home, where its job still opens', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation();
  const broken = jest.spyOn(totals, 'Totals').mockImplementation(() => {
    throw new Error('A test broke this');
  });
  renderApp();
  await setUp(await photos(1));
  await press('Process');
  await sees('Something went wrong');

  await press('Back to Home');
  await sees('Recent jobs');
  broken.mockRestore();
  complaints.mockRestore();
  await press(/1 JPEG/);
  expect(await saveToGallery()).toHaveLength(1);
});

if (isAndroid) {
  test('a pick that ended while the app was closed can be resumed', async () => {
    phone.pendingPick = await photos(2);
    renderApp();

    await sees('You have 2 photos selected.');
    await press('Resume');
    await press('Continue');
    await processJob();
    expect(await saveToGallery()).toHaveLength(2);
  });

  test('an open sheet takes the back button, and gives it back', async () => {
    renderApp();
    await pick(await photos(1));
    await press(/^Action: /);
    await sees('Choose an action');

    await pressAndroidBack();
    expect(screen).toHavePathname('/selection');
    await choose('PDF');
    await pressAndroidBack();
    expect(screen).toHavePathname('/');
    await dropSelection();
  });
} else {
  test('limited photo access offers "Manage access"', async () => {
    phone.photoAccess = 'limited';
    renderApp();
    await pick(await photos(1));

    await press('Manage access');
    expect(phone.prompts).toEqual(['manageAccess']);
    await dropSelection();
  });
}
