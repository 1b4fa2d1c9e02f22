import { device } from '@/device';
import { orderedImages } from '@/engine/model/lookups';
import { defaultPrefs } from '@/engine/model/prefs';
import { builtInPresets } from '@/engine/model/presets';
import { settingsFor } from '@/engine/model/settingsForm';
import { phone } from '../phone/phone';
import { openJobManager } from '../support/jobs';
import { eachKindOfPicture } from '../support/previewKinds';

const { namePattern } = defaultPrefs;

const picked = ([name, bytes]) => ({
  name,
  bytes: bytes.length,
  read: async () => new Uint8Array(bytes),
  async discard() {},
});

const bytesOf = (files) =>
  Promise.all(
    files.map(async ({ uri }) => Buffer.from(await device.files.read(uri))),
  );

test.each(builtInPresets)(
  '$name saves each kind of picture as it was previewed',
  async ({ fields: changedFields }) => {
    const jobManager = await openJobManager(device);
    await jobManager.draft.open('compress');
    await jobManager.draft.add(
      Object.entries(await eachKindOfPicture()).map(picked),
    );
    const draft = jobManager.draft.current;
    const settings = settingsFor({ ...draft, changedFields }, defaultPrefs);
    const previews = [];
    for (const item of draft.items) {
      const recipe = jobManager.recipesFor(draft, settings, namePattern)(item);
      previews.push(await jobManager.previews.make(recipe));
    }
    const previewed = await bytesOf(previews);

    const id = await jobManager.process(settings, namePattern);
    await jobManager.settled();
    const saved = await bytesOf(orderedImages(jobManager.recordOf(id)));
    expect(saved.map((bytes, at) => bytes.equals(previewed[at]))).toEqual(
      Array(draft.items.length).fill(true),
    );
    expect(phone.unreleased.size).toBe(0);
  },
);
