import { act, fireEvent, screen } from 'expo-router/testing-library';
import { jobManager } from '@/atoms/jobs';
import { device } from '@/device';
import { phone } from '../phone/phone';
import { renderApp } from '../phone/renderApp';
import { privateTags, readTags } from '../support/exiftool';
import { assertFormFile } from '../support/formFiles';
import { transparentPng } from '../support/photos';
import { taggedImage } from '../support/taggedImages';
import {
  choose,
  closeSheet,
  goHome,
  inSheet,
  photos,
  pick,
  press,
  processJob,
  saveToGallery,
  sees,
  setUp,
} from './person';

const tagged = async () => [
  { name: 'me.jpg', bytes: await taggedImage('jpeg') },
];

const switchNamed = (name: string) => ({ name: new RegExp(`^${name}`) });

const toggle = async (name: string) => {
  const control = await screen.findByRole('switch', switchNamed(name));
  await act(async () => fireEvent.press(control));
};

const toggleDefaultPrivacy = async () => {
  await goHome();
  await press('App settings');
  await toggle('Privacy mode by default');
  await goHome();
};

const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const savedFile = async () => {
  await processJob();
  return Buffer.from((await saveToGallery()).at(-1).bytes);
};

beforeEach(async () => {
  renderApp();
  await screen.findByRole('button', { name: 'Compress' });
});

afterEach(() => jest.restoreAllMocks());

test('a privacy default that is turned on reaches a selection that was waiting', async () => {
  await toggleDefaultPrivacy();
  await setUp(await tagged(), '50 KB');
  await screen.findByRole('button', { name: 'Privacy: Off' });
  await toggleDefaultPrivacy();
  await press('Resume');
  await press('Continue');
  expect(screen.getByRole('radio', { name: '50 KB' })).toBeChecked();
  expect(privateTags([await savedFile()])).toEqual([[]]);
});

test('Last used does not bring back privacy off', async () => {
  await setUp(await tagged());
  await inSheet('Privacy: On', () => toggle('Privacy mode'));
  expect(privateTags([await savedFile()])[0]).toContain('GPS:GPSLatitude');
  await goHome();
  await setUp(await tagged());
  await choose(/^Last used/);
  expect(privateTags([await savedFile()])).toEqual([[]]);
});

test('Clean keeps the date alone when asked, and offers neither it nor exact pixels for a PDF', async () => {
  await pick(await tagged(), 'Clean Metadata');
  await press('Continue');
  await toggle('Keep the date taken');
  await choose('PDF');
  expect(screen.queryByRole('switch', switchNamed('Keep'))).toBeNull();
  await choose('Separate files');
  const [tags] = readTags([await savedFile()]);
  expect(Object.keys(tags)).toContain('ExifIFD:DateTimeOriginal');
  expect(Object.keys(tags).join()).not.toMatch(/GPS|Make/);
  expect(tags['ExifIFD:OffsetTimeOriginal']).toBe('+00:00');
});

test('a form photo meets its rule', async () => {
  await setUp(await photos(1));
  await choose(/^Form photo, 20 to 50 KB · 200 × 230 px · JPEG$/);
  await assertFormFile(await savedFile(), {
    width: 200,
    height: 230,
    minKB: 20,
    targetKB: 50,
  });
});

test('a preset is saved, renamed, deleted and brought back', async () => {
  await setUp(await photos(1), '50 KB');
  await press('More presets');
  await press('Save as preset');
  await type('Preset name', 'email');
  await press('Save preset');
  await sees('Another preset has this name.');
  await type('Preset name', 'Forum');
  await press('Save preset');
  await press('Rename Forum');
  await type('Preset name', 'Club');
  await press('Save preset');
  await press('Delete Club');
  expect(screen.queryByRole('radio', { name: /^Club/ })).toBeNull();
  await press('Undo');
  await closeSheet();
  await choose('100 KB');
  await press('More presets');
  await screen.findByRole('button', { name: 'Delete Club' });
  const listed = screen.getAllByRole('radio', { name: 'Club, 50 KB' }).at(-1);
  await act(async () => fireEvent.press(listed));
  expect(screen.getByLabelText('At most')).toHaveDisplayValue('50');
});

test('WebP is neither offered nor restored where it cannot be written', async () => {
  await setUp(await photos(1), 'WebP');
  await inSheet('More presets', async () => {
    await press('Save as preset');
    await type('Preset name', 'Web');
    await press('Save preset');
  });
  screen.unmount();
  jest.replaceProperty(device.codec, 'encodesWebp', false);
  renderApp();
  await press('Resume');
  await press('Continue');
  await inSheet('Format and paper: Auto', async () => {
    await screen.findByRole('radio', { name: 'JPEG' });
    expect(screen.queryByRole('radio', { name: /WebP/ })).toBeNull();
  });
  await choose(/^Web, /);
  expect(readTags([await savedFile()])[0]['File:FileType']).toBe('JPEG');
});

test('a change in the same instant as Process is in the job', async () => {
  await setUp(await photos(1, { width: 640, height: 480 }));
  const limit = screen.getByLabelText('At most');
  const process = screen.getByRole('button', { name: 'Process' });
  await act(async () => {
    fireEvent.changeText(limit, '12');
    fireEvent.press(process);
  });
  await screen.findByTestId('totals');
  const [{ bytes }] = await saveToGallery();
  expect(bytes.length).toBeLessThanOrEqual(12_000);
});

test('the unit beside a limit switches, and the number stays', async () => {
  await setUp(await photos(2));
  await choose(/^Email, 18 MB in all/);
  expect(screen.getByLabelText('Total at most')).toHaveDisplayValue('18');
  await type('Total at most', '2');
  expect(screen.getByRole('radio', { name: '2 MB' })).toBeChecked();
  await type('Total at most', '1000');
  await press('MB, switch to KB');
  expect(screen.getByRole('radio', { name: '1 MB' })).toBeChecked();
});

test('Process leads to a wrong number in one picture’s sheet', async () => {
  await setUp(await photos(2), 'Only this photo', 'Exact W×H', 'All photos');
  await press('Process');
  await sees('Enter a number from 1 to 8,000 px.');
  expect(screen.getByRole('radio', { name: 'Only this photo' })).toBeChecked();
  await type('Width (px)', '50 x 40');
  await closeSheet();
  await processJob();
  const saved = await saveToGallery();
  const widths = readTags(saved.map(({ bytes }) => Buffer.from(bytes))).map(
    (tags) => tags['File:ImageWidth'],
  );
  expect(widths).toEqual([50, 320]);
});

test('Free up space offers to keep the date', async () => {
  await setUp(await tagged());
  await choose('Free up space, Quality 80 · Longest side 2560 px');
  await press('Keep the date');
  const [tags] = readTags([await savedFile()]);
  expect(Object.keys(tags)).toContain('ExifIFD:DateTimeOriginal');
  expect(Object.keys(tags).join()).not.toMatch(/GPS|Make/);
});

test('Use again puts a job’s settings on new photos, once its own are gone', async () => {
  await setUp(await photos(1));
  await choose(/^Visa square/);
  await savedFile();
  await act(() => jobManager.freeCopies());
  await press('Use again');
  await screen.findByRole('button', { name: /^New photos/ });
  expect(screen.queryByText('The same pictures')).toBeNull();
  phone.picks.push(await photos(1));
  await press(/^New photos/);
  await press('Continue');
  const rule = { width: 600, height: 600, minKB: 54, targetKB: 240 };
  await assertFormFile(await savedFile(), rule);
});

test('a batch names the transparent picture that JPEG would put on white', async () => {
  const logo = { name: 'logo.png', bytes: await transparentPng() };
  await setUp([...(await photos(1)), logo], 'JPEG');
  expect(await sees(/logo\.png will get a white background/)).toBeOnTheScreen();
});

test('passing a picture with its own settings leaves the controls on the whole job', async () => {
  const reach = (name) => screen.getByRole('radio', { name });
  await setUp(await photos(2), 'Only this photo', '50 KB', 'All photos');
  await press('Next picture');
  await press('Previous picture');
  expect(reach('Only this photo')).toBeChecked();
  await press('Next picture');
  expect(reach('All photos')).toBeChecked();
});
