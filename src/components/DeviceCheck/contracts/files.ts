import { Buffer } from 'buffer';
import { contract } from './contract';
import { ensure, ensureBytes, ensureEqual, ensureFailure } from './ensure';

const text = (words: string): Uint8Array => Buffer.from(words);

export const filesContract = contract('Files', [
  {
    title: 'Writing makes folders and replaces a longer file',
    async run({ files, at }) {
      await files.write(at('a/b/c'), text('the first, longer text'));
      await files.write(at('a/b/c'), text('second'));
      ensureBytes(await files.read(at('a/b/c')), text('second'));
      ensureEqual(await files.size(at('a/b/c')), 6);
    },
  },
  {
    title: 'An empty file is not a missing one',
    async run({ files, at }) {
      await files.write(at('empty'), new Uint8Array());
      ensureEqual(await files.size(at('empty')), 0);
      ensureEqual((await files.read(at('empty'))).length, 0);
    },
  },
  {
    title: 'A range gives its bytes, or what is left of them',
    async run({ files, at }) {
      await files.write(at('digits'), text('0123456789'));
      const read = (start: number, length: number) =>
        files.read(at('digits'), { start, length });
      ensureBytes(await read(2, 3), text('234'));
      ensureBytes(await read(8, 100), text('89'));
      ensureBytes(await read(20, 4), text(''));
    },
  },
  {
    title: 'A writer joins slices of a large array',
    async run({ files, at }) {
      const whole = Buffer.alloc(5_000_000, 'seven b');
      const writer = await files.openWriter(at('large'));
      await writer.write(whole.subarray(3, 10));
      await writer.write(whole.subarray(10));
      await writer.close();
      ensureBytes(await files.read(at('large')), whole.subarray(3));
    },
  },
  {
    title: 'Moving makes folders and replaces a file',
    async run({ files, at }) {
      for (const words of ['old', 'new']) {
        await files.write(at('draft'), text(words));
        await files.move(at('draft'), at('done/final'));
        ensureBytes(await files.read(at('done/final')), text(words));
        ensureEqual(await files.size(at('draft')), null);
      }
    },
  },
  {
    title: 'Folders are listed, and removed with all in them',
    async run({ files, at }) {
      await files.write(at('box/one.jpg'), text('1'));
      await files.write(at('box/inner/two'), text('2'));
      ensureEqual((await files.list(at('box'))).sort(), ['inner', 'one.jpg']);
      await files.remove(at('box/one.jpg'));
      ensureEqual(await files.list(at('box')), ['inner']);
      await files.remove(at('box'));
      ensureEqual(await files.size(at('box/inner/two')), null);
    },
  },
  {
    title: 'A missing file is reported as missing',
    async run({ files, at }) {
      const gone = at('never/was');
      await ensureFailure(files.read(gone), 'missing');
      await ensureFailure(files.read(gone, { start: 0, length: 1 }), 'missing');
      await ensureFailure(files.move(gone, at('other')), 'missing');
      await ensureFailure(files.link(gone), 'missing');
      await files.remove(gone);
      ensureEqual(await files.list(gone), []);
    },
  },
  {
    title: 'A file has an address, and the storage has room',
    async run({ files, at }) {
      await files.write(at('shown'), text('picture'));
      const link = await files.link(at('shown'));
      link.release();
      ensure(/^(file|blob):/.test(link.uri), `The address is ${link.uri}.`);
      ensure((await files.freeBytes()) > 0, 'No free space is reported.');
    },
  },
]);
