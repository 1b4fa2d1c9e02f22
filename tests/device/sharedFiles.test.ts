import { getResolvedSharedPayloadsAsync } from 'expo-sharing';
import { redirectSystemPath } from '@/app/+native-intent';
import { files } from '@/device/files';
import { picker } from '@/device/picker';
import { cacheFiles } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { shareIntoApp, shareLink } from '../phone/shareIntoApp';

const photo = (name) => ({ name, bytes: Buffer.from(`bytes of ${name}`) });
const takeNames = async () =>
  (await picker.takeShared()).map(({ name }) => name);

test('without a share there is nothing to take', async () => {
  expect(await picker.takeShared()).toEqual([]);
});

if (isAndroid) {
  test('copies that a crash left are swept at the next start', async () => {
    shareIntoApp([photo('a.jpg')]);
    await picker.takeShared();
    shareIntoApp([photo('b.jpg')]);
    await getResolvedSharedPayloadsAsync();
    expect(cacheFiles()).toHaveLength(2);

    await files.sweepTemporaries();
    expect(cacheFiles()).toEqual([]);
  });

  test('a share keeps its order, names and bytes, and is given once', async () => {
    const shared = [photo('b [1] 100%#.jpg'), photo('é.png')];
    shareIntoApp(shared);
    const [taken, again] = await Promise.all([
      picker.takeShared(),
      picker.takeShared(),
    ]);
    await taken[0].keepAt('sources/1');
    await taken[1].discard();

    expect(again).toEqual([]);
    expect(taken.map(({ name }) => name)).toEqual(
      shared.map(({ name }) => name),
    );
    expect(Buffer.from(await files.read('sources/1'))).toEqual(shared[0].bytes);
    expect(cacheFiles()).toEqual(['Stored/sources/1']);
  });

  test('a file that the sender withholds says so, and spares the rest', async () => {
    shareIntoApp([{ name: 'cloud.jpg', bytes: null }, photo('a.jpg')]);
    const [withheld, whole] = await picker.takeShared();

    await expect(withheld.read()).rejects.toThrow('Share it again');
    expect(whole.bytes).toBe(photo('a.jpg').bytes.length);
  });

  test('a share that comes while another is being copied is not lost', async () => {
    shareIntoApp([photo('first.jpg')]);
    const first = takeNames();
    while (cacheFiles().length === 0) await null;
    shareIntoApp([photo('second.jpg')]);

    expect(await first).toEqual(['first.jpg']);
    expect(await takeNames()).toEqual(['second.jpg']);
  });

  test('a shared link is dropped without being fetched', async () => {
    shareIntoApp('https://example.invalid/cat.jpg');
    expect(await picker.takeShared()).toEqual([]);
    expect(phone).toMatchObject({ fetched: [], incoming: null });
  });

  test('a share starts the app at Home, and moves no open screen', () => {
    const job = 'imagecompressor://job/1';
    expect(redirectSystemPath({ path: shareLink, initial: true })).toBe('/');
    expect(redirectSystemPath({ path: shareLink, initial: false })).toBeNull();
    expect(redirectSystemPath({ path: job, initial: false })).toBe(job);
  });
}
