import { strFromU8, strToU8 } from 'fflate';
import type { FileWriter } from '../ports';
import { Feed } from './feed';
import { ordinaryFile, type ZipLayout } from './layout';
import { loadJsZip } from './loadJsZip';
import { Outbox } from './outbox';
import { readSlices, type ZipWork } from './readSlices';

export const writeZip = async (
  work: ZipWork,
  layout: ZipLayout,
  writer: FileWriter,
): Promise<void> => {
  await work.yieldToUi();
  const JSZip = loadJsZip();
  await work.yieldToUi();
  const zip = new JSZip();

  // jszip knows each entry by an ASCII key until it encodes the name. Given the
  // name itself, it would add an extra field to "é.jpg" and move "7" to the front.
  const names = new Map<string, string>();
  const inputs = layout.entries.map((entry, index) => {
    const key = `entry${index}`;
    const feed = new Feed();
    const date = work.dateOf(entry);
    names.set(key, entry.name);
    // @ts-expect-error -- typed as a whole Node stream, of which it uses three methods
    zip.file(key, feed, { date, unixPermissions: ordinaryFile });
    return { ...entry, feed };
  });

  await work.yieldToUi();

  const outbox = new Outbox(writer, layout);
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'STORE',
    // Info-ZIP reads names from DOS in a DOS code page, whatever the flag says.
    platform: 'UNIX',
    encodeFileName: (key) => strFromU8(strToU8(names.get(key) ?? ''), true),
  });
  stream.on('data', (chunk) => outbox.add(chunk));
  const failure = new Promise<Error>((resolve) => stream.on('error', resolve));
  const unlessFailed = async (step: Promise<void>): Promise<void> => {
    const error = await Promise.race([failure, step]);
    if (error) throw error;
  };
  const ended = new Promise<void>((resolve) => stream.on('end', resolve));
  await work.yieldToUi();
  stream.resume();

  for (const { feed, path, bytes } of inputs) {
    await unlessFailed(feed.wanted);
    await readSlices(work, { path, start: 0, bytes }, (slice) =>
      feed.emit('data', slice),
    );
    feed.emit('end');
    await outbox.drain(work.yieldToUi);
  }
  await unlessFailed(ended);
  await outbox.drain(work.yieldToUi);
};
