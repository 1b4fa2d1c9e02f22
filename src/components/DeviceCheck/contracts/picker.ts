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
          const bytes = await file.read();
          ensureEqual(bytes.length, file.bytes);
          ensure(sniffFormat(bytes), `${file.name} is of an unknown type.`);
          if (!file.keepAt) continue;
          await file.keepAt(at('kept/photo'));
          ensureEqual(await files.size(at('kept/photo')), file.bytes);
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
