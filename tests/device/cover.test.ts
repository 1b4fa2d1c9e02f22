import * as fc from 'fast-check';
import { device } from '@/device';
import { phone } from '../phone/phone';
import { coverCase, leaksOf } from '../support/coverCases';

const cases = fc
  .sample(coverCase, 8)
  .map((drawn, at) => ({ ...drawn, orientation: at + 1 }));

test.each(cases)(
  'sources in orientation $orientation that differ only under the boxes give the same files',
  async (drawn) => {
    expect(await leaksOf(device, drawn)).toEqual([]);
    expect(phone.unreleased.size).toBe(0);
  },
);
