import { contract } from './contract';
import { ensure, ensureEqual } from './ensure';

export const storeContract = contract('Store', [
  {
    title: 'Text in any script is kept, listed and removed',
    async run({ store, newId }) {
      const key = `deviceCheck:${newId()}`;
      const value = '{"name":"Übung 写真 📷"}';
      await store.setItem(key, value);
      try {
        ensureEqual(await store.getItem(key), value);
        ensure((await store.getAllKeys()).includes(key), 'It is not listed.');
      } finally {
        await store.removeItem(key);
      }
      ensureEqual(await store.getItem(key), null);
    },
  },
]);
