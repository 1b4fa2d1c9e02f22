import { expect, test, vi } from 'vitest';
import { openJobManager } from '../../support/jobs';
import { photoJpeg } from '../../support/photos';
import { testDevice } from '../../support/testDevice';

test.each([0, 2])(
  'a restart after %i of 5 were read says how many to pick again, until they are',
  async (read) => {
    const device = testDevice();
    const bytes = await photoJpeg({ width: 64, height: 48 });
    const pick = (count) =>
      Array.from({ length: count }, () => device.picked('a.jpg', bytes));
    const stuck = pick(5 - read).map((file) => ({
      ...file,
      read: () => new Promise(() => {}),
    }));
    const { draft } = await openJobManager(device);
    await draft.open('compress');
    void draft.add([...pick(read), ...stuck]);
    await vi.waitFor(() => expect(draft.current.items).toHaveLength(read));
    await draft.keepFields({});

    const { draft: resumed } = await openJobManager(device);
    expect(resumed.current).toMatchObject({ arriving: 0, unread: 5 - read });
    await resumed.add(pick(5 - read));
    const { current } = (await openJobManager(device)).draft;
    expect([current.items.length, current.unread]).toEqual([5, 0]);
  },
);
