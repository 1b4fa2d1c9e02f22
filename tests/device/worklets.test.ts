import { strayWorkletCalls } from '../phone/worklets';

test('a worklet that calls a plain function is noticed', () => {
  const plain = () => 1;
  const sound = () => {
    'worklet';
    return 2;
  };
  const worklet = () => {
    'worklet';
    return plain() + sound();
  };

  expect(worklet()).toBe(3);
  expect(strayWorkletCalls()).toEqual([expect.stringMatching(/^plain in /)]);
});
