import { array, constantFrom, oneof, option, record, string } from 'fast-check';

// Few enough pieces that names collide often.
const piece = constantFrom(
  ...['a', 'A', '_2', '_3', '_small', '7', '10', '__proto__', '-', '~', '%20'],
  ...['é', 'e\u0301', 'É', 'ß', 'SS', 'ẞ', 'σ', 'ς', 'İ', 'ı', 'K', '\u212a'],
  ...['写真', '한', '\u1112\u1161\u11ab', 'صورة', '👨‍👩‍👧', '🇫🇷', '❤️', '❤'],
  ...['.', '..', ' ', '\u00a0', '/', '\\', '../', 'C:', '<>"|?*', '[1]', '#'],
  ...['\0', '\n', '\x7f', '\u202e', '\u200d', '\ufeff', '\ud83d', '\uffff'],
  ...['CON', 'aux', 'nul.', 'COM1', 'lpt²', '.jpg', '.PNG', '.jpeg', '.zip'],
  ...['{n}', '{name}', '$&', '$1', '20240131', '2024-01-31 at 10.15.00'],
  ...['x'.repeat(250), '語'.repeat(84), '😀'.repeat(63), ' '.repeat(260)],
  '\u0301'.repeat(200),
);

export const awkwardName = oneof(
  {
    weight: 5,
    arbitrary: array(piece, { maxLength: 4 }).map((parts) => parts.join('')),
  },
  string({ unit: 'binary' }),
);

export const awkwardSources = array(
  record({
    name: option(awkwardName),
    extension: constantFrom('jpg', 'jpg', 'png', 'webp'),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);
