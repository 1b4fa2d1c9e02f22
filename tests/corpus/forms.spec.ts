import { run } from '../e2e/files';
import { expect, test } from '../e2e/fixtures';
import { corpusFolder } from '../support/corpus';
import { assertFormFile } from '../support/formFiles';
import { assertSoundPdf, pdfPageSizes, pdfTags } from '../support/pdfReaders';

const files = ['forms', 'photos'].flatMap(corpusFolder);

const rules = {
  formPhoto: { width: 200, height: 230, minKB: 20, targetKB: 50 },
  signature: { width: 140, height: 60, minKB: 10, targetKB: 20 },
  visaSquare: { width: 600, height: 600, minKB: 54, targetKB: 240 },
  passportPrint: { width: 413, height: 531, dpi: 300 },
};

const assertAllMeet = async ({ saved, items }, rule) => {
  expect(saved).toHaveLength(files.length);
  for (const [index, file] of saved.entries()) {
    await test.step(items[index].source, () => assertFormFile(file, rule));
  }
};

for (const [preset, rule] of Object.entries(rules)) {
  test(`${preset} meets its rule on every form picture and photo`, async ({
    app,
  }) => {
    await assertAllMeet(
      await run(app, 'compress', files, {}, { preset }),
      rule,
    );
  });
}

test('so does a typed rule', async ({ app }) => {
  const rule = { width: 354, height: 472, minKB: 40, targetKB: 120 };
  await assertAllMeet(
    await run(app, 'compress', files, { ...rule, format: 'jpeg' }),
    rule,
  );
});

test('documentPdf puts its pages on A4, within 300 KB in all', async ({
  app,
}) => {
  const pages = corpusFolder('documents')
    .filter((file) => file.endsWith('.jpg'))
    .slice(0, 3);
  const { saved, outputs } = await run(
    app,
    'pdf',
    pages,
    {},
    { preset: 'documentPdf' },
  );
  assertSoundPdf(outputs[0]);
  expect(saved[0].length).toBeLessThanOrEqual(300_000);
  expect(pdfTags(outputs[0])).toEqual([]);
  const longSides = pdfPageSizes(outputs[0]).map(({ width, height }) =>
    Math.round(Math.max(width, height)),
  );
  expect(longSides).toEqual([842, 842, 842]);
});

test('email brings the photos under 18 MB together', async ({ app }) => {
  const photos = corpusFolder('photos');
  const { saved } = await run(app, 'compress', photos, {}, { preset: 'email' });
  expect(saved).toHaveLength(photos.length);
  expect(Buffer.concat(saved).length).toBeGreaterThan(16_000_000);
  expect(Buffer.concat(saved).length).toBeLessThanOrEqual(18_000_000);
});
