import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { defaultPrefs } from '@/engine/model/prefs';
import { builtInPresets } from '@/engine/model/presets';
import { settingsFor } from '@/engine/model/settingsForm';
import { corpusFolder } from '../support/corpus';
import { privateTags } from '../support/exiftool';
import { runOn } from '../support/jobs';

const sources = [...corpusFolder('photos'), ...corpusFolder('forms')].map(
  (file) => [path.basename(file), readFileSync(file)],
);
const fieldsOf = (id) =>
  builtInPresets.find((preset) => preset.id === id).fields;
const ownRule = {
  ...fieldsOf('formPhoto'),
  width: '354',
  height: '472',
  minKB: '40',
  targetKB: '120',
};

test.each([
  ['formPhoto', fieldsOf('formPhoto'), [200, 230], [20, 50]],
  ['signature', fieldsOf('signature'), [140, 60], [10, 20]],
  ['visaSquare', fieldsOf('visaSquare'), [600, 600], [54, 240]],
  ['passportPrint', fieldsOf('passportPrint'), [413, 531], [0, Infinity]],
  ['354×472', ownRule, [354, 472], [40, 120]],
])(
  '%s gives what a portal accepts from every photo and form',
  async (id, changedFields, [width, height], [least, most]) => {
    const draft = { action: 'compress', items: [], changedFields };
    const { saved } = await runOn(sources, settingsFor(draft, defaultPrefs));
    expect(saved).toHaveLength(sources.length);
    expect(privateTags(saved).flat()).toEqual([]);
    for (const input of saved) {
      expect(await sharp(input).metadata()).toMatchObject({
        format: 'jpeg',
        width,
        height,
        ...(id === 'passportPrint' && { density: 300 }),
      });
      expect(input.length).toBeGreaterThanOrEqual(least * 1024);
      expect(input.length).toBeLessThanOrEqual(most * 1000);
      const libjpeg = spawnSync('djpeg', ['-outfile', '/dev/null'], { input });
      expect([libjpeg.status, String(libjpeg.stderr)]).toEqual([0, '']);
    }
  },
);
