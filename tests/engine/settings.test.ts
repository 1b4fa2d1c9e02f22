import { assert, constantFrom, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { defaultPrefs, loadPrefs } from '@/engine/model/prefs';
import {
  builtInPresets,
  presetNameProblem,
  presetsFor,
  withPreset,
} from '@/engine/model/presets';
import { readFields } from '@/engine/model/readFields';
import { chosenSettingsSchema, exactSize } from '@/engine/model/settings';
import {
  changedFieldsOf,
  fieldsFor,
  prefsAfter,
  settingsFor,
  withChange,
  withOutput,
} from '@/engine/model/settingsForm';
import { testDevice } from '../support/testDevice';

const privacyOff = { ...defaultPrefs, defaultStrip: false };

const draftOf = (changedFields = {}, action = 'compress') => ({
  action,
  items: [],
  changedFields,
});

const settingsOf = (fields, action?, prefs = defaultPrefs) =>
  settingsFor(draftOf(fields, action), prefs);

const problemsOf = (fields) =>
  Object.fromEntries(
    readFields(fieldsFor(draftOf(fields), defaultPrefs)).problems,
  );

/** What the draft holds after these changes, made one by one. */
const after = (changes, prefs = defaultPrefs) =>
  changes.reduce(
    (changed, change) => withChange(draftOf(changed), prefs, change),
    {},
  );

const preset = (id) => builtInPresets.find((one) => one.id === id).fields;

describe('defaults', () => {
  test('a first run aims at a target, on Auto, with privacy on', () => {
    expect(settingsOf({})).toMatchObject({
      mode: 'target',
      targetKB: 200,
      format: 'auto',
      resize: 'auto',
      lockRatio: false,
      privacy: 'full',
    });
  });

  test('only what the user changed overrides a default that changes later', () => {
    const changed = after(
      [{ targetKB: '50' }, { privacy: 'full' }, { privacy: 'off' }],
      privacyOff,
    );
    expect(settingsOf(changed)).toMatchObject({
      targetKB: 50,
      privacy: 'full',
    });
  });

  test('a choice stays when the default passes through it', () => {
    const chosen = after([{ privacy: 'full' }], privacyOff);
    const later = withChange(draftOf(chosen), defaultPrefs, { quality: 50 });
    expect(settingsOf(later, 'compress', privacyOff).privacy).toBe('full');
  });

  test('a chosen Resize outlives a change of mode, and Auto needs a target', () => {
    const modes = [{ mode: 'quality' }, { mode: 'target' }];
    expect(settingsOf(after([{ resize: 'none' }, ...modes])).resize).toBe(
      'none',
    );
    expect(settingsOf({ resize: 'auto', mode: 'quality' }).resize).toBe('none');
  });

  test('Clean takes nothing from choices made for Compress', () => {
    const fields = { ...preset('signature'), privacy: 'off' };
    expect(settingsOf(fields, 'clean', privacyOff)).toMatchObject({
      targetKB: null,
      minKB: null,
      format: 'keep',
      resize: 'none',
      paper: 'original',
      subject: 'any',
      privacy: 'full',
    });
  });

  test('a PDF keeps neither the date nor exact pixels', () => {
    const fields = { output: 'pdf', privacy: 'keepDate', keepPixels: true };
    expect(settingsOf(fields, 'clean')).toMatchObject({
      privacy: 'full',
      keepPixels: false,
    });
  });

  test('damaged or invalid stored values fall back alone', () => {
    const fields = {
      targetKB: 'lots',
      format: 'gif',
      resize: 'exact',
      width: '0',
      paper: 'bw',
      quality: null,
    };
    expect(settingsOf(fields)).toEqual({ ...settingsOf({}), paper: 'bw' });
  });
});

describe('limits', () => {
  test('each scope keeps its own numbers', () => {
    const whole = [
      { targetKB: '80', minKB: '20' },
      { output: 'zip', targetScope: 'whole' },
    ];
    expect(settingsOf(after(whole))).toMatchObject({
      targetKB: 18_000,
      minKB: null,
    });
    const back = [...whole, { wholeKB: '900' }, { targetScope: 'each' }];
    expect(settingsOf(after(back))).toMatchObject({ targetKB: 80, minKB: 20 });
  });

  test("a PDF's limit is on the whole, on Auto, and by default grows with its pages", () => {
    const draft = { ...draftOf({ mode: 'target' }, 'pdf'), items: Array(12) };
    expect(settingsFor(draft, defaultPrefs)).toMatchObject({
      targetScope: 'whole',
      resize: 'auto',
      targetKB: 5000,
    });
  });

  test('a limit typed before choosing PDF becomes the PDF’s', () => {
    const typed = { targetKB: '1 MB', minKB: '100' };
    const fields = { ...typed, ...withOutput(draftOf(typed), 'pdf') };
    expect(settingsOf(fields)).toMatchObject({
      targetScope: 'whole',
      targetKB: 1000,
      minKB: 100,
    });
    const zipped = { ...fields, output: 'zip', targetScope: 'whole' };
    expect(settingsOf(zipped).targetKB).toBe(18_000);
  });

  test('a minimum is refused exactly when no file could meet both', () => {
    expect(problemsOf({ targetKB: '50', minKB: '49' })).toEqual({
      minKB: 'Choose 48 KB or less, or raise the limit.',
    });
    assert(
      property(
        integer({ min: 10, max: 10_000 }),
        integer({ min: 96, max: 101 }),
        (most, percent) => {
          const least = Math.round((most * percent) / 100);
          const problems = problemsOf({
            targetKB: `${most}`,
            minKB: `${least}`,
          });
          expect('minKB' in problems).toBe(least * 1024 > most * 1000);
        },
      ),
    );
  });

  test('a hidden field blocks nothing', () => {
    expect(
      problemsOf({ mode: 'quality', targetKB: 'x', minKB: 'x', dpi: 'x' }),
    ).toEqual({});
  });
});

describe('exact size', () => {
  const inMm = { resize: 'exact', unit: 'mm', width: '50,8', height: '3.5 cm' };

  test('millimetres take decimals, at 300 dpi unless told', () => {
    expect(exactSize(settingsOf(inMm))).toEqual({ width: 600, height: 413 });
    expect(problemsOf({ ...inMm, dpi: '' })).toHaveProperty('dpi');
    expect(problemsOf({ ...inMm, width: '700' })).toEqual({
      width: 'That is over 8000 px at 300 dpi.',
    });
  });
});

describe('presets', () => {
  test.each([
    [
      'formPhoto',
      [200, 230],
      { minKB: 20, targetKB: 50, fit: 'crop', subject: 'portrait' },
    ],
    [
      'signature',
      [140, 60],
      { minKB: 10, targetKB: 20, fit: 'pad', paper: 'white' },
    ],
    ['visaSquare', [600, 600], { minKB: 54, targetKB: 240 }],
    ['passportPrint', [413, 531], { dpi: 300, targetKB: null }],
  ])('%s gives a JPEG of %j', (id, [width, height], rest) => {
    const settings = settingsOf(preset(id));
    expect(exactSize(settings)).toEqual({ width, height });
    expect(settings).toMatchObject({
      format: 'jpeg',
      lockRatio: false,
      ...rest,
    });
  });

  test('documentPdf and email limit the whole, and alone suit Images to PDF', () => {
    const offered = presetsFor('pdf', defaultPrefs);
    const whole = { targetScope: 'whole', resize: 'auto' };
    expect(offered.map(({ fields }) => settingsOf(fields))).toMatchObject([
      { ...whole, output: 'files', targetKB: 18_000 },
      {
        ...whole,
        output: 'pdf',
        pageSize: 'a4',
        paper: 'white',
        targetKB: 300,
      },
    ]);
  });

  const tapped = (fields, before) =>
    settingsOf(withPreset(draftOf(before), fields));
  const savedAs = (fields) => changedFieldsOf(settingsOf(fields));

  test('one leaves nothing about the pictures behind for the next', () => {
    expect(tapped(preset('email'), preset('signature'))).toEqual(
      settingsOf(preset('email')),
    );
  });

  test.each([
    ...['email', 'storage', 'formPhoto'].map((id) => [id, preset(id)]),
    ['an own preset', savedAs({ targetKB: '80' })],
  ])('%s leaves a ZIP and a kept date alone', (_, fields) => {
    const chosen = { output: 'zip', privacy: 'keepDate' };
    expect(tapped(fields, chosen)).toMatchObject(chosen);
  });

  test('a PDF stays, with its page', () => {
    const pdf = { output: 'pdf', pageSize: 'letter', perPage: 2 };
    expect(tapped(preset('email'), pdf)).toMatchObject(pdf);
    expect(tapped(preset('passportPrint'), pdf)).toMatchObject(pdf);
    expect(tapped(preset('formPhoto'), pdf)).toMatchObject(pdf);
  });

  test('privacy that was turned off stays off, unless the preset was saved with it on', () => {
    const off = { privacy: 'off' };
    expect(tapped(preset('email'), off).privacy).toBe('off');
    expect(tapped(savedAs({}), off).privacy).toBe('full');
    expect(tapped(savedAs(off), {}).privacy).toBe('full');
  });

  test('only A4 and Letter hold several pictures a page', () => {
    const pdf = { output: 'pdf', perPage: 4 };
    expect(settingsOf(pdf).perPage).toBe(4);
    expect(settingsOf({ ...pdf, pageSize: 'fit' }).perPage).toBe(1);
  });

  test.each([
    [{ targetKB: '20' }, 200],
    [{ targetKB: '300', minKB: '50' }, 200],
    [{ targetKB: '150', paper: 'white' }, 200],
    [{ targetKB: '150', output: 'pdf', targetScope: 'each' }, 200],
    [{ targetKB: '100' }, 100],
    [{ targetKB: '1,5 MB' }, 1500],
  ])('after a job at %j, the next starts at %i KB', (fields, next) => {
    const left = prefsAfter(defaultPrefs, 'compress', settingsOf(fields));
    const prefs = { ...defaultPrefs, ...left };
    expect(settingsOf({}, 'compress', prefs).targetKB).toBe(next);
  });

  test('a form’s limit that an earlier release stored is no default either', async () => {
    const { store } = testDevice();
    await store.setItem('prefs', JSON.stringify({ lastTargetKB: 20 }));
    expect((await loadPrefs(store)).lastTargetKB).toBe(200);
  });

  test('saved settings come back whole, but never with privacy off', () => {
    const choices = record({
      output: constantFrom('files', 'zip', 'pdf'),
      targetScope: constantFrom('each', 'whole'),
      privacy: constantFrom('full', 'keepDate', 'off'),
      mode: constantFrom('quality', 'target'),
      format: constantFrom('auto', 'keep', 'webp'),
      convertPng: constantFrom(null, 'jpeg'),
    });
    assert(
      property(
        constantFrom(...builtInPresets),
        choices,
        ({ fields }, chosen) => {
          const settings = chosenSettingsSchema.parse(
            settingsOf({ ...fields, ...chosen }),
          );
          const privacy =
            settings.privacy === 'off' ? 'full' : settings.privacy;
          expect(settingsOf(changedFieldsOf(settings))).toEqual({
            ...settings,
            privacy,
          });
        },
      ),
    );
  });

  test('a form’s numbers come back only through Last used', () => {
    const form = settingsOf(preset('formPhoto'));
    const prefs = {
      ...defaultPrefs,
      ...prefsAfter(defaultPrefs, 'compress', form),
    };
    expect(settingsOf({}, 'compress', prefs)).toEqual(settingsOf({}));
    const lastUsed = presetsFor('compress', prefs).at(-1);
    expect(settingsOf(lastUsed.fields, 'compress', prefs)).toEqual(form);
  });

  test('a damaged one does not cost the others', async () => {
    const { store } = testDevice();
    const good = {
      id: 'a',
      name: 'Exam',
      settings: settingsOf(preset('visaSquare')),
    };
    const presets = [{ ...good, settings: { mode: 7 } }, good, null];
    await store.setItem(
      'prefs',
      JSON.stringify({ adFree: true, presets, lastUsed: 3 }),
    );
    expect(await loadPrefs(store)).toEqual({
      ...defaultPrefs,
      adFree: true,
      presets: [good],
    });
  });

  test.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
    ['EXAM ', 'Another preset has this name.'],
    ['last used', 'Another preset has this name.'],
    ['Exam 2', null],
  ])('the name %j: %s', (name, problem) => {
    expect(presetNameProblem(name, [{ name: 'Exam' }])).toBe(problem);
  });
});
