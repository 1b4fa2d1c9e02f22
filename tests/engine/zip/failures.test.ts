import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { diskFull } from '@/engine/failure';
import { blockBytes } from '@/engine/zip/readSlices';
import { prepare, spoiling } from './packing';

const threeFiles = () => prepare(['a', 'b', 'c'], Array(3).fill(1_500_000));

const expectNoTrace = async ({ files, entries }) => {
  expect(await files.list('out')).toEqual([]);
  for (const { path, content } of entries)
    expect(content.equals(await files.read(path))).toBe(true);
};

describe('packing that cannot finish', () => {
  it.each([0, 0.1, 0.45, 0.7, 0.99])('stops at a cancel at %d', async (at) => {
    const job = await threeFiles();
    const cancel = new AbortController();
    if (at === 0) cancel.abort();
    const onProgress = (done) => {
      expect(cancel.signal.aborted).toBe(false);
      if (done >= at) cancel.abort();
    };
    await expect(
      job.pack({ signal: cancel.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    await expectNoTrace(job);
  });

  it('hears a cancel from a timer though storage never waits', async () => {
    const { pack } = await prepare(['a']);
    const block = new Uint8Array(blockBytes);
    const instant = {
      size: async () => 500 * block.length,
      read: async () => block,
      async openWriter() {
        setTimeout(() => cancel.abort(), 5);
        return { write, async close() {} };
      },
    };
    const write = vi.fn();
    const cancel = new AbortController();
    vi.stubGlobal('setImmediate', queueMicrotask);
    await expect(pack({ signal: cancel.signal }, instant))
      .rejects.toMatchObject({ code: 'cancelled' })
      .finally(vi.unstubAllGlobals);
    expect(write).not.toHaveBeenCalled();
  });

  it.each([1, 4, 10])(
    'cleans up when write %d finds the disk full',
    async (nth) => {
      const job = await threeFiles();
      let writes = 0;
      const close = vi.fn();
      const openWriter = async (path) => {
        const writer = await job.files.openWriter(path);
        close.mockImplementation(writer.close);
        const write = (chunk) =>
          ++writes < nth ? writer.write(chunk) : Promise.reject(diskFull());
        return { write, close };
      };
      await expect(job.pack({}, { openWriter })).rejects.toMatchObject({
        code: 'diskFull',
      });
      expect(close).toHaveBeenCalledOnce();
      await expectNoTrace(job);
    },
  );

  it('fails when a file shrinks under it', async () => {
    const job = await threeFiles();
    await expect(job.pack({}, { size: async () => 2e6 })).rejects.toThrow(
      'A file changed',
    );
    await expectNoTrace(job);
  });

  it('leaves an earlier archive of that name as it was', async () => {
    const { pack, files, zip } = await prepare(['a']);
    await pack();
    const earlier = readFileSync(zip);
    const cutShort = spoiling(files, (bytes) => bytes.subarray(0, -1));
    await expect(pack({}, cutShort)).rejects.toThrow('it has the wrong size');
    expect(readFileSync(zip)).toEqual(earlier);
  });

  it.each([
    ['overLimit', ['a', 'b'], { size: async () => 1_999_999_950 }],
    ['overLimit', [], {}, 65_535],
    ['diskFull', ['a'], { freeBytes: async () => 150 }],
    ['missing', ['a'], { size: async () => null }],
    ['empty', [], {}],
    ['badOutput', ['../a.jpg'], {}],
    ['badOutput', ['É.jpg', 'e\u0301.jpg'], {}],
  ])('is refused at once: %s', async (code, names, storage, extra = 0) => {
    const { pack, entries } = await prepare(names);
    for (let n = 0; n < extra; n++)
      entries.push({ name: `${n}`, path: 'in/0' });
    const touch = vi.fn();
    await expect(
      pack({}, { ...storage, read: touch, openWriter: touch }),
    ).rejects.toMatchObject({ code });
    expect(touch).not.toHaveBeenCalled();
  });
});

describe('the read-back', () => {
  it('notices a change to any byte of the archive', async () => {
    const job = await prepare(['é.jpg', 'b.png'], [20, 10]);
    const bytes = await job.pack();
    await job.files.remove('out/all.zip');
    for (let at = 0; at < bytes; at++) {
      const flip = spoiling(job.files, (written) => {
        written[at] ^= 1 << (at % 8);
        return written;
      });
      await expect(job.pack({}, flip), `byte ${at}`).rejects.toThrow(
        'The ZIP failed its check',
      );
    }
    await expectNoTrace(job);
  });

  it('names the entry that is damaged', async () => {
    const job = await threeFiles();
    const hole = spoiling(job.files, (bytes) => bytes.fill(0, 2.9e6, 2.91e6));
    await expect(job.pack({}, hole)).rejects.toMatchObject({
      code: 'badOutput',
      message: 'The ZIP failed its check: “b” is damaged.',
    });
  });
});
