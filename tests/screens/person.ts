import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { cacheFiles, folderFiles } from '../phone/disk';
import { phone, type Seen } from '../phone/phone';
import { photoJpeg } from '../support/photos';

type Words = string | RegExp;

export const sees = (text: Words) => screen.findByText(text);

const button = (name: Words) => screen.getByRole('button', { name });

/** Text outside a Text, which a browser shows and a phone refuses. */
const bareText = (node): string[] => {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(bareText);
  return node?.type === 'Text' ? [] : bareText(node?.children ?? []);
};

const tapOn = async (role: string, name: Words) => {
  // A tile on Home comes before the jobs of the same name.
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  expect(bareText(screen.toJSON())).toEqual([]);
  await act(async () => fireEvent.press(control));
};

export const press = (name: Words) => tapOn('button', name);

const rowsByPill = [
  [/^Resize: /, ['None', 'Longest side', 'Exact W×H']],
  [/^(Format and p|P)aper: /, ['Keep', 'JPEG', 'WebP', 'White paper']],
  [/^Output: /, ['Separate files', 'ZIP', 'PDF', 'A4', 'Letter', '2 a page']],
];

/** Opens a row of the settings, does something in its sheet, and closes it. */
export const inSheet = async (row: Words, work: () => Promise<unknown>) => {
  await press(row);
  await screen.findByRole('button', { name: 'Close' });
  await work();
  await closeSheet();
};

/** Without a layout a sheet never slides, so this reports the end of its slide. */
export const closeSheet = async () => {
  const close = (await screen.findAllByRole('button', { name: 'Close' })).at(
    -1,
  );
  await act(async () => fireEvent.press(close));
  let sheet = close;
  while (!sheet.props.$modal) sheet = sheet.parent;
  await act(async () => sheet.props.onClose());
};

/** On the settings, through the row that holds the pill. */
export const choose = (name: Words) => {
  const [row] = rowsByPill.find(([, pills]) => pills.includes(name)) ?? [];
  const tap = () => tapOn('radio', name);
  const isBehindRow = row && screen.queryByRole('button', { name: row });
  return isBehindRow ? inSheet(row, tap) : tap();
};

export const pressAndroidBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

export const goHome = () => act(async () => router.dismissTo('/'));

export const photos = (count: number, size = { width: 320, height: 240 }) =>
  Promise.all(
    Array.from({ length: count }, async (_, at) => ({
      name: `photo ${at + 1}.jpg`,
      bytes: await photoJpeg({ ...size, seed: at + 1 }),
    })),
  );

export const pick = async (files: Seen[], tile = 'Compress') => {
  phone.picks.push(files);
  await press(tile);
  await screen.findByTestId('selection-read');
};

/** From Home to the job's settings, with these pills chosen. */
export const setUp = async (files: Seen[], ...pills: string[]) => {
  await pick(files);
  await press('Continue');
  for (const pill of pills) await choose(pill);
};

export const processJob = async () => {
  await press('Process');
  await screen.findByTestId('totals');
};

const saveInto = async (place: () => Seen[], label: string) => {
  const before = place().length;
  await press(label);
  await waitFor(() => {
    expect(place().length).toBeGreaterThan(before);
    expect(button('Share')).toBeEnabled();
  });
  return place();
};

export const saveToGallery = () =>
  saveInto(() => phone.gallery, 'Save to gallery');

export const saveToFolder = (label = 'Save to folder') =>
  saveInto(folderFiles, label);

/** A shared copy stays, as the other app reads it later. */
export const leavesNothingBehind = () =>
  waitFor(() => {
    const mayStay = phone.shared.length + phone.opened.length > 0;
    const kept = mayStay ? /^(Stored|Outbox)\// : /^Stored\//;
    expect(cacheFiles().filter((at) => !kept.test(at))).toEqual([]);
    expect(phone.unreleased.size).toBe(0);
    expect(phone.openHandles.size).toBe(0);
    expect(phone.keptAwake.size).toBe(0);
  });
