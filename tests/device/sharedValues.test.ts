import { makeMutable } from 'react-native-reanimated';

test('as on a phone, a write from JavaScript’s thread cannot be read back at once', async () => {
  const shared = makeMutable(1);

  shared.set(2);
  expect(shared.get()).toBe(1);
  await Promise.resolve();
  expect(shared.get()).toBe(2);
});
