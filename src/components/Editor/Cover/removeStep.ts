import type { Step } from '../../Scanner/steps';

export const removeStep = (take: () => void): Step => ({
  name: 'remove',
  label: 'Remove box',
  keys: ['Delete', 'Backspace'],
  take,
});
