import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { files } from '@/device/files';
import { exporter } from '@/device/exporter';
import { cacheFiles, folderFiles, leaveFree } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';

const bytes = Buffer.from('the stored bytes');
const named = (name, mime = 'image/jpeg') => ({ path: 'out', name, mime });
const seen = (name) => ({ name, bytes });

beforeEach(() => files.write('out', bytes));

test.each([
  'a [1] | b.jpg',
  '#1 100% %20.jpg',
  "it's (here)! ~*+&=,;@^{}.jpg",
  'Übung صورة 写真 📷.jpg',
])('%s leaves by every way under its own name', async (name) => {
  const folder = await exporter.chooseFolder();
  await folder.add(named(name));
  await exporter.gallery.requestAccess();
  await exporter.gallery.add(named(name));
  expect(cacheFiles()).toEqual(['Stored/out']);
  await exporter.share([named(name)]);
  await exporter.share([named(name), named('b.jpg')]);

  expect(folderFiles()).toEqual([seen(name)]);
  expect(await folder.takenNames()).toEqual([name]);
  expect(phone.gallery).toEqual([seen(name)]);
  expect(phone.shared).toEqual([[seen(name)], [seen(name), seen('b.jpg')]]);
});

test('a purged file is reported as missing', async () => {
  await files.remove('out');
  await expect(exporter.share([named('a.jpg')])).rejects.toMatchObject({
    code: 'missing',
  });
});

describe('the gallery', () => {
  test('asks only where it must, and only to add', async () => {
    phone.allowsGallery = false;
    expect(await exporter.gallery.requestAccess()).toBe(isAndroid);
    phone.androidApi = 29;
    expect(await exporter.gallery.requestAccess()).toBe(false);
    expect(phone.prompts).toHaveLength(isAndroid ? 1 : 2);
  });

  test('leaves no copy of a file that it refuses', async () => {
    await exporter.gallery.requestAccess();
    await expect(exporter.gallery.add(named('a.zip'))).rejects.toThrow(
      'refused',
    );
    expect(cacheFiles()).toEqual(['Stored/out']);
  });
});

describe('a folder', () => {
  test('is null when the chooser is dismissed', async () => {
    phone.choosesFolder = false;
    expect(await exporter.chooseFolder()).toBeNull();
  });

  test.each(['externalstorage', 'downloads'])(
    'of the provider %s lists its files and never replaces one',
    async (provider) => {
      phone.folderProvider = provider;
      writeFileSync(path.join(phone.folder, 'a.jpg'), 'theirs');
      const folder = await exporter.chooseFolder();

      expect(await folder.takenNames()).toEqual(['a.jpg']);
      await expect(folder.add(named('a.jpg'))).rejects.toThrow('exists');
      expect(String(folderFiles()[0].bytes)).toBe('theirs');
    },
  );

  test.each(['externalstorage', 'downloads'])(
    'of the provider %s keeps no part of a file when the disk fills',
    async (provider) => {
      phone.folderProvider = provider;
      writeFileSync(path.join(phone.folder, 'theirs.jpg'), 'theirs');
      const folder = await exporter.chooseFolder();
      await folder.takenNames();
      await folder.add(named('a.jpg'));

      leaveFree(bytes.length + 5);
      await expect(folder.add(named('b.jpg'))).rejects.toMatchObject({
        code: 'diskFull',
      });
      await expect(folder.add(named('theirs.jpg'))).rejects.toThrow();

      expect(folderFiles()).toEqual([
        seen('a.jpg'),
        { name: 'theirs.jpg', bytes: Buffer.from('theirs') },
      ]);
    },
  );

  test('on a full disk says so', async () => {
    const folder = await exporter.chooseFolder();
    leaveFree(5);
    await expect(folder.add(named('a.jpg'))).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(cacheFiles()).toEqual(['Stored/out']);
  });
});

test('a second tap on Share while the sheet is open is no error', async () => {
  let close;
  phone.sheetCloses = new Promise((resolve) => (close = resolve));
  const first = exporter.share([named('a.jpg')]);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const second = exporter.share([named('a.jpg')]);
  if (isAndroid) await second;
  close();

  await expect(Promise.all([first, second])).resolves.toHaveLength(2);
});

test('a PDF goes to a viewer, or else to the share sheet', async () => {
  const pdf = named('Scan [1].pdf', 'application/pdf');
  await exporter.open(pdf);
  expect(isAndroid ? phone.opened : phone.shared.pop()).toEqual([
    seen(pdf.name),
  ]);

  phone.hasPdfViewer = false;
  await exporter.open(pdf);
  expect(phone.shared).toEqual([[seen(pdf.name)]]);
});
