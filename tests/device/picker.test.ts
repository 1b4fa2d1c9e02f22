import { existsSync } from 'node:fs';
import path from 'node:path';
import { files } from '@/device/files';
import { picker } from '@/device/picker';
import { cacheFiles, leaveFree } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';

const photo = (name) => ({ name, bytes: Buffer.from(`bytes of ${name}`) });
const onAndroid = isAndroid ? test : () => {};

test("a pick keeps its order, names and bytes, and leaves no picker's copy", async () => {
  phone.picks.push([photo('b.jpg'), photo('a.png')]);
  const [kept, dropped] = await picker.pick(500);
  await kept.keepAt('sources/1');
  await dropped.discard();
  await kept.discard();

  expect([kept.name, dropped.name]).toEqual(['b.jpg', 'a.png']);
  expect(Buffer.from(await files.read('sources/1'))).toEqual(
    photo('b.jpg').bytes,
  );
  expect(cacheFiles()).toEqual(['Stored/sources/1']);
  expect(phone.prompts).toEqual([]);
});

test('a pick onto a full disk says so', async () => {
  phone.picks.push([photo('a.jpg')]);
  leaveFree(0);
  await expect(picker.pick(5)).rejects.toMatchObject({ code: 'diskFull' });
});

test('only iOS can have limited access', async () => {
  expect(await picker.accessIsLimited()).toBe(false);
  phone.photoAccess = 'limited';
  expect(await picker.accessIsLimited()).toBe(!isAndroid);
  await picker.manageAccess();
  expect(phone.prompts).toEqual(['manageAccess']);
});

onAndroid('a pick that outlived the app is recovered once', async () => {
  phone.pendingPick = [photo('a.jpg')];
  const [recovered] = await picker.recover();
  await recovered.keepAt('sources/1');
  await files.sweepTemporaries();

  expect(await files.size('sources/1')).toBe(recovered.bytes);
  expect(await picker.recover()).toEqual([]);
});

onAndroid("the user's own file is never moved or deleted", async () => {
  phone.picks.push([photo('untyped')]);
  const [picked] = await picker.pick(5);
  await picked.keepAt('sources/1');
  await picked.discard();

  expect(await files.size('sources/1')).toBe(picked.bytes);
  expect(existsSync(path.join(phone.root, 'untyped'))).toBe(true);
});
