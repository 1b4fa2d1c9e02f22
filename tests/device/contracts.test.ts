import { device } from '@/device';
import { contracts, runCheck } from '@/components/DeviceCheck/contracts';
import { cacheFiles, folderFiles } from '../phone/disk';
import { isAndroid, phone } from '../phone/phone';
import { flatPicture } from '../phone/pictures';

const checks = contracts.flatMap((contract) => contract.checks);
const checkCalled = (title) => checks.find((check) => check.title === title);

/** What the person does for a check, and what they should then see. */
const person = {
  'Picked photos arrive whole': {
    async does() {
      const bytes = await flatPicture(30, 20).jpeg().toBuffer();
      phone.picks.push(['a.jpg', 'b.jpg'].map((name) => ({ name, bytes })));
    },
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
  test.each(contract.checks)('$title', async (check) => {
    const { does, sees, count } = person[check.title] ?? {};
    await does?.();

    expect(await runCheck(device, check)).toEqual({ status: 'passed' });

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
