import { device } from '@/device';
import { contracts, runCheck } from '@/components/DeviceCheck/contracts';
import { cacheFiles, folderFiles } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture } from '../phone/pictures';

const checks = contracts.flatMap((contract) => contract.checks);
const checkCalled = (title) => checks.find((check) => check.title === title);

const picksTwo = async () => {
  const bytes = await flatPicture(30, 20).jpeg().toBuffer();
  phone.picks.push(['a.jpg', 'b.jpg'].map((name) => ({ name, bytes })));
};

/** What the person does for a check, and what they should then see. */
const person = {
  'Picked photos arrive whole': { does: picksTwo },
  'Your own photos to 100 KB': { does: picksTwo },
  'Work goes on while another app is in front': {
    does: () => void setTimeout(() => (phone.inBackground = isAndroid), 20),
  },
  'The gallery takes a picture': { sees: () => phone.gallery, count: 1 },
  'A folder takes a picture under its name': { sees: folderFiles, count: 1 },
  'One file is shared': { sees: () => phone.shared[0], count: 1 },
  'Several files are shared': { sees: () => phone.shared[0], count: 2 },
  'A PDF opens': {
    sees: () => (isAndroid ? phone.opened : phone.shared[0]),
    count: 1,
  },
};

describe.each(contracts)('$port', (contract) => {
  const here = contract.checks.filter(
    (check) => check.appliesTo?.(device) ?? true,
  );
  if (here.length === 0) return;

  test.each(here)('$title', async (check) => {
    const { does, sees, count } = person[check.title] ?? {};
    await does?.();

    expect(await runCheck(device, check)).toEqual({
      status: 'passed',
      figures: expect.any(Array),
    });
    expect(phone.store.size).toBe(0);

    expect(sees?.().length).toBe(count);
    expect(phone.unreleased.size + phone.openHandles.size).toBe(0);
    const leftBehind = cacheFiles().filter((at) => !at.startsWith('Outbox/'));
    expect(leftBehind).toEqual([]);
  });
});

test('a broken device fails its check with the reason, and is cleaned up', async () => {
  const codec = {
    ...device.codec,
    orient: (raster) => device.codec.orient(raster, 1),
  };
  const check = checkCalled('Stored pixels are turned upright, losing no row');

  expect(await runCheck({ ...device, codec }, check)).toEqual({
    status: 'failed',
    reason: 'Expected "green red yellow blue", got "red green blue yellow".',
  });
  expect(cacheFiles()).toEqual([]);
  expect(phone.unreleased.size).toBe(0);
});

test("the encoder's habits are told as they are", async () => {
  const check = checkCalled('JPEG is baseline at every quality');
  const { figures } = await runCheck(device, check);

  // The mean of the standard's luminance table, which is libjpeg's at 50.
  expect(figures[2]).toBe(
    isAndroid
      ? 'Quality 50: mean luma step 57.6, subsampled colour, optimised Huffman tables'
      : 'Quality 50: mean luma step 25.3, subsampled colour, standard Huffman tables',
  );
});
