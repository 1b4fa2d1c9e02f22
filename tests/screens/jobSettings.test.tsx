import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { device } from '@/device';
import { renderApp } from '../phone/renderApp';
import { privateTags, readTags } from '../support/exiftool';
import { assertFormFile } from '../support/formFiles';
import { taggedImage } from '../support/taggedImages';
import {
  choose,
  goHome,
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
  await sees(/^Off: location/);
  await toggleDefaultPrivacy();
  await press('Resume');
  await press('Continue');
  expect(screen.getByRole('radio', { name: '50 KB' })).toBeChecked();
  expect(privateTags([await savedFile()])).toEqual([[]]);
});

test('Last used does not bring back privacy off', async () => {
  await setUp(await tagged());
  await toggle('Privacy mode');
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
  expect(Object.keys(tags).join()).not.toMatch(/GPS|Make|Offset/);
});

test('a form photo is framed and meets its rule', async () => {
  await setUp(await photos(1));
  await choose(/^Form photo, 200×230 · 20–50 KB/);
  await press(/^Edit photo 1.jpg, 200 × 230/);
  await press('Done');
  await assertFormFile(await savedFile(), {
    width: 200,
    height: 230,
    minKB: 20,
    targetKB: 50,
  });
});

test('a preset is saved, renamed, deleted and brought back', async () => {
  await setUp(await photos(1), '50 KB');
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
  await choose('100 KB');
  await choose('Club, 50 KB');
  expect(screen.getByLabelText('Each photo at most (KB)')).toHaveDisplayValue(
    '50',
  );
});

test('WebP is neither offered nor restored where it cannot be written', async () => {
  await setUp(await photos(1), 'WebP');
  await press('Save as preset');
  await type('Preset name', 'Web');
  await press('Save preset');
  await act(async () => router.back());
  jest.replaceProperty(device.codec, 'encodesWebp', false);
  await press('Continue');
  expect(screen.queryByRole('radio', { name: /WebP/ })).toBeNull();
  await choose(/^Web, /);
  expect(readTags([await savedFile()])[0]['File:FileType']).toBe('JPEG');
});
