import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { privateTags } from './exiftool';

/** Judges a file as a portal with this rule would, and by two strict readers. */
export const assertFormFile = async (
  file: Buffer,
  { width, height, minKB = 0, targetKB = Infinity, dpi = undefined },
) => {
  const seen = await sharp(file).metadata();
  assert.deepEqual(
    [seen.format, seen.width, seen.height],
    ['jpeg', width, height],
  );
  if (dpi) assert.equal(seen.density, dpi);
  assert.ok(
    file.length >= minKB * 1024 && file.length <= targetKB * 1000,
    `${file.length} bytes is outside ${minKB} to ${targetKB} KB`,
  );
  for (const [reader, ...args] of [
    ['djpeg', '-strict', '-outfile', '/dev/null'],
    ['convert', '-regard-warnings', '-', 'null:'],
  ]) {
    const { status, stderr } = spawnSync(reader, args, { input: file });
    assert.deepEqual([reader, status, String(stderr)], [reader, 0, '']);
  }
  assert.deepEqual(privateTags([file]), [[]]);
};
