import { launchOptions } from './browser';
import { photosOnDisk, run } from './files';
import { expect, test } from './fixtures';

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--js-flags=--expose-gc'],
  },
});

const collectDuringStorageCalls = () => {
  const calls = [
    [FileSystemFileHandle, 'createSyncAccessHandle', 'getFile', 'move'],
    [
      FileSystemDirectoryHandle,
      'getFileHandle',
      'getDirectoryHandle',
      'removeEntry',
      'keys',
    ],
  ];
  for (const [{ prototype }, ...names] of calls) {
    for (const name of names) {
      const call = prototype[name];
      prototype[name] = function (...args) {
        void gc({ type: 'major', execution: 'async' });
        return call.apply(this, args);
      };
    }
  }
};

test('a job ends although garbage is collected during every storage call', async ({
  app,
  page,
}) => {
  await expect
    .poll(() => page.workers().some((worker) => /writer/.test(worker.url())))
    .toBe(true);
  for (const thread of [page, ...page.workers()]) {
    await thread.evaluate(collectDuringStorageCalls);
  }
  const { items } = await run(app, 'compress', await photosOnDisk(4), {
    targetKB: 20,
    output: 'zip',
  });
  expect(items.map(({ targetMet }) => targetMet)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
