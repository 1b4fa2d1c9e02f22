import type { Piece } from '../bytes';
import { bigEndian, bufferOf, join } from '../bytes';
import type { Profile } from './read';

const zeros = (length: number): Uint8Array => new Uint8Array(length);

const d50 = [0xf6d6, 0x10000, 0xd32d].flatMap((value) => bigEndian(value, 4));

// Every profile must have a description and a copyright line.
const labels = (modern: boolean): [string, Uint8Array][] => {
  if (modern) {
    const label = join([
      'mluc',
      ...[0, 1, 12].map((value) => bigEndian(value, 4)),
      'enUS',
      ...[8, 28].map((value) => bigEndian(value, 4)),
      '\0n\0o\0n\0e',
    ]);
    return [
      ['desc', label],
      ['cprt', label],
    ];
  }
  return [
    ['desc', join(['desc', zeros(4), bigEndian(5, 4), 'none', zeros(80)])],
    ['cprt', join(['text', zeros(4), 'none', zeros(4)])],
  ];
};

/** A new profile with the same colours, that names no maker, device or date. */
export const writeProfile = (profile: Profile): Uint8Array => {
  const modern = profile.major >= 4;
  const tags = [...labels(modern), ...profile.tags];
  const table: Piece[] = [];
  const stored: { data: Uint8Array; at: number }[] = [];
  let size = 132 + 12 * tags.length;
  for (const [name, data] of tags) {
    const twin = stored.find((each) =>
      bufferOf(each.data).equals(bufferOf(data)),
    );
    table.push(name, bigEndian(twin?.at ?? size, 4), bigEndian(data.length, 4));
    if (twin) continue;
    stored.push({ data, at: size });
    size += data.length;
  }
  return join([
    bigEndian(size, 4),
    zeros(4),
    // The cicp tag is only read from version 4.4 on.
    modern ? [4, 0x40, 0, 0] : [2, 0x40, 0, 0],
    profile.kind,
    zeros(12),
    'acsp',
    zeros(24),
    bigEndian(profile.intent, 4),
    d50,
    zeros(48),
    bigEndian(tags.length, 4),
    ...table,
    ...stored.map(({ data }) => data),
  ]);
};
