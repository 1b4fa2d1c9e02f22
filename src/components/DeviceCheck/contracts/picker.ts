import { sniffFormat } from '@/engine/metadata';
import { contract } from './contract';
import { ensure, ensureEqual } from './ensure';

export const pickerContract = contract('Picker', [
  {
    title: 'Picked photos arrive whole',
    instruction: 'Pick two photos.',
    async run({ picker, files, at }) {
      const picked = await picker.pick(2);
      try {
        ensureEqual(picked.length, 2);
        for (const file of picked) {
          await file.keepAt(at('kept/photo'));
          const bytes = await files.read(at('kept/photo'));
          ensureEqual(bytes.length, file.bytes);
          ensure(sniffFormat(bytes), `${file.name} is of an unknown type.`);
        }
      } finally {
        await Promise.all(picked.map((file) => file.discard()));
      }
    },
  },
  {
    title: 'A dismissed picker gives nothing, now or later',
    instruction: 'Close the picker without picking.',
    async run({ picker }) {
      ensureEqual(await picker.pick(2), []);
      ensureEqual(await picker.recover(), []);
    },
  },
]);
