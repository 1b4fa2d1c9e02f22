import { assert, constantFrom, oneof, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  avoidTakenNames,
  defaultNamePattern,
  nameOutputs,
  patternProblem,
  safeFileName,
} from '@/engine/names';
import { awkwardName, awkwardSources } from './awkwardNames';

const outputsOf = (names, pattern = '{name}', extension = 'jpg') =>
  nameOutputs(
    names.map((name) => ({ name, extension })),
    { pattern, privacy: 'off' },
  );
const namesOf = (...args) => outputsOf(...args).map(({ name }) => name);

const expectSafe = (name) => {
  expect(name).not.toMatch(/[<>:"/\\|?*[\]\p{Cc}\u202a-\u202e\u2066-\u2069]/u);
  expect(name).not.toMatch(/^[\s.]|[\s.]$|\.\./);
  expect(name.split('.')[0].trim()).not.toMatch(
    /^(con|prn|aux|nul|com[\d²]|lpt[\d²])$/i,
  );
  expect(name.isWellFormed()).toBe(true);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
};

const expectDistinct = (names) => {
  const folds = [
    (name) => name.normalize('NFC').toLowerCase(),
    (name) => name.normalize('NFD').toUpperCase(),
    (name) => name.replaceAll('\u200d', ''),
  ];
  for (const fold of folds)
    expect(new Set(names.map(fold)).size).toBe(names.length);
};

describe('output names', () => {
  it('take the pattern, then the extension of the real format', () => {
    const sources = ['a.PNG', 'b.jpg.jpeg', 'c.HEIC', 'plan 1.2', null, '.jpg'];
    expect(namesOf(sources, defaultNamePattern, 'webp')).toEqual([
      'a_small.webp',
      'b_small.webp',
      'c_small.webp',
      'plan 1.2_small.webp',
      'photo_small.webp',
      'photo_small_2.webp',
    ]);
    expect(namesOf(['a', 'b'], '{n}-{name}.png')).toEqual([
      '1-a.jpg',
      '2-b.jpg',
    ]);
    expect(namesOf(['a'], ' . ')).toEqual(['a.jpg']);
  });

  it("treat a source's name as text", () => {
    expect(namesOf(['{n}', '$& $1', '{name}'], '{name} {n}')).toEqual([
      '{n} 1.jpg',
      '$& $1 2.jpg',
      '{name} 3.jpg',
    ]);
  });

  it('number duplicates without taking a name that another has by right', () => {
    expect(outputsOf(['a', 'a', 'a_2', 'a'])).toEqual([
      { name: 'a.jpg', renamed: false },
      { name: 'a_3.jpg', renamed: true },
      { name: 'a_2.jpg', renamed: false },
      { name: 'a_4.jpg', renamed: true },
    ]);
  });

  it.each([
    ['IMG.jpg', 'img.JPG'],
    ['café', 'cafe\u0301'],
    ['straße', 'STRASSE'],
    ['a.png', 'a.jpg'],
    ['a:b', 'a?b'],
    [`${'x'.repeat(300)}1`, `${'x'.repeat(300)}2`],
  ])('tell %s from %s', (...pair) => {
    expect(namesOf(pair)[1]).toMatch(/_2\.jpg$/);
  });

  it.each([
    ['../../etc/passwd', '_._etc_passwd.jpg'],
    ['C:\\me\\a.jpg', 'C__me_a.jpg'],
    ['a\u202egpj.exe', 'agpj.exe.jpg'],
    ['two\r\nlines\0', 'two lines.jpg'],
    [' .hidden. ', 'hidden.jpg'],
    ['CON', '_CON.jpg'],
    ['aux.jpg', '_aux.jpg'],
    ['nul .old', '_nul .old.jpg'],
    ['contract', 'contract.jpg'],
    ['scan [1]', 'scan (1).jpg'],
    ['Ærø, 写真 & می‌خواهم 👨‍👩‍👧 100% #1', 'Ærø, 写真 & می‌خواهم 👨‍👩‍👧 100% #1.jpg'],
  ])('make %j safe', (source, expected) => {
    expect(namesOf([source])).toEqual([expected]);
  });

  it.each(['x', 'é', '語', '👍🏽', '🇫🇷', '👨‍👩‍👧', 'कि'])(
    'cut a long run of %s between characters',
    (character) => {
      const fitting = Math.floor(251 / Buffer.byteLength(character));
      expect(namesOf([character.repeat(300)])).toEqual([
        `${character.repeat(fitting)}.jpg`,
      ]);
    },
  );

  it('are safe, distinct and the same each time, for any sources', () => {
    const patterns = oneof(
      constantFrom('{name}', defaultNamePattern, '{n}', '{name}{n}'),
      awkwardName,
    );
    assert(
      property(
        awkwardSources,
        patterns,
        constantFrom('full', 'keepDate', 'off'),
        (sources, pattern, privacy) => {
          const outputs = nameOutputs(sources, { pattern, privacy });
          const names = outputs.map(({ name }) => name);
          expect(names.map((name) => name.split('.').at(-1))).toEqual(
            sources.map(({ extension }) => extension),
          );
          names.forEach(expectSafe);
          expectDistinct(names);
          expect(nameOutputs(sources, { pattern, privacy })).toEqual(outputs);
        },
      ),
      { numRuns: 400 },
    );
  });
});

describe("an archive's name", () => {
  it.each([
    ['Holiday', 'Holiday.zip'],
    ['Holiday.ZIP ', 'Holiday.zip'],
    ['v1.2', 'v1.2.zip'],
    ['tax 2024/25', 'tax 2024_25.zip'],
    ['prn', '_prn.zip'],
    ['.zip', null],
    [' . ', null],
    ['', null],
  ])('typed as %j is %s', (typed, expected) => {
    expect(safeFileName(typed, 'zip')).toBe(expected);
  });

  it('is safe, and stays as it is when typed again', () =>
    assert(
      property(awkwardName, (typed) => {
        const name = safeFileName(typed, 'zip') ?? 'old.zip';
        expectSafe(name);
        expect(safeFileName(name, 'zip')).toBe(name);
      }),
      { numRuns: 2000 },
    ));
});

describe('saving into a folder', () => {
  it('steps round the files that are there', () => {
    expect(
      avoidTakenNames(['a.jpg', 'a_3.jpg', 'b.zip'], ['A.JPG', 'a_2.jpg', 'b']),
    ).toEqual(['a_4.jpg', 'a_3.jpg', 'b.zip']);
  });

  it('never reuses a name, however often the same files are saved', () =>
    assert(
      property(awkwardSources, (sources) => {
        const names = namesOf(sources.map(({ name }) => name));
        const folder = [];
        for (let save = 0; save < 3; save++)
          folder.push(...avoidTakenNames(names, folder));
        expect(folder.slice(0, names.length)).toEqual(names);
        folder.forEach(expectSafe);
        expectDistinct(folder);
      }),
    ));
});

describe('a pattern', () => {
  it.each([defaultNamePattern, 'scan {n}', 'holiday'])('%s is good', (good) => {
    expect(patternProblem(good)).toBeNull();
  });

  it.each([
    [' . ', 'Enter a pattern'],
    ['small/{name}', 'cannot contain “/”'],
    ['{date}_{name}', 'Use {name}'],
    ['{name', 'Use {name}'],
    ['x'.repeat(101), 'at most 100'],
  ])('%j is explained', (pattern, sentence) => {
    expect(patternProblem(pattern)).toContain(sentence);
  });
});
