import { assert, constantFrom, property } from 'fast-check';
import { expect, test } from 'vitest';
import {
  asOwnFields,
  ownSettingsAsFields,
  ownSettingsFor,
  withOwnChange,
} from '@/engine/model/ownFields';
import { defaultPrefs as prefs } from '@/engine/model/prefs';
import { builtInPresets, picturePresets } from '@/engine/model/presets';
import { ownSettingsSchema } from '@/engine/model/settings';
import {
  changedFieldsOf,
  fieldsFor,
  settingsFor,
} from '@/engine/model/settingsForm';

const draftOf = (changedFields, own = {}, action = 'compress') => ({
  action,
  items: [],
  changedFields,
  ownFields: { a: own },
});

const madeWith = (draft, id = 'a') => ({
  ...settingsFor(draft, prefs),
  ...ownSettingsFor(draft, prefs, id),
});

const typedAlone = (job, change) =>
  withOwnChange(draftOf(job), prefs, 'a', change);

const email = builtInPresets.find(({ id }) => id === 'email').fields;

test('a preset for one picture gives what it gives a whole job, whatever the job has, and again after Use again', () => {
  assert(
    property(
      constantFrom(...builtInPresets),
      constantFrom(...picturePresets(prefs)),
      (job, { fields }) => {
        const own = asOwnFields(fieldsFor(draftOf(fields), prefs));
        const draft = draftOf(job.fields, own);
        const wanted = ownSettingsSchema.parse(madeWith(draftOf(fields)));
        expect(madeWith(draft)).toMatchObject(wanted);
        expect(madeWith(draft, 'b')).toEqual(settingsFor(draft, prefs));

        const again = draftOf(
          changedFieldsOf(settingsFor(draft, prefs)),
          ownSettingsAsFields(ownSettingsFor(draft, prefs, 'a')),
        );
        expect(madeWith(again)).toEqual(madeWith(draft));
      },
    ),
  );
});

test('a limit of its own outlives the job’s mode, and other choices still reach it', () => {
  const own = typedAlone({}, { targetKB: '50' });
  expect(
    madeWith(draftOf({ mode: 'quality', format: 'webp' }, own)),
  ).toMatchObject({ targetKB: 50, resize: 'auto', format: 'webp' });
});

test('only a limit of its own takes a picture out of a limit on the whole', () => {
  const ownOf = (change) =>
    ownSettingsFor(draftOf(email, typedAlone(email, change)), prefs, 'a');
  expect(ownOf({ paper: 'white' })).toEqual({ paper: 'white' });
  expect(ownOf({ targetKB: '50' })).toMatchObject({
    targetKB: 50,
    targetScope: 'each',
  });
  expect(ownOf({ mode: 'quality' })).toMatchObject({
    targetKB: null,
    targetScope: 'each',
    resize: 'none',
  });
});

test('Clean takes nothing that a picture was given under Compress', () => {
  const draft = draftOf({}, typedAlone({}, { targetKB: '50' }), 'clean');
  expect(ownSettingsFor(draft, prefs, 'a')).toEqual({});
});
