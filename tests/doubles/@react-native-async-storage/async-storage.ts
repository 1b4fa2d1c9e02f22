import { freeBytes } from '../../phone/disk';
import { isAndroid, phone } from '../../phone/phone';

const onAndroid = { row: 2_000_000, total: 6_000_000 };

const bytesWith = (key: string, value: string) =>
  Buffer.byteLength([...new Map(phone.store).set(key, value)].join());

const AsyncStorage = {
  async getItem(key: string) {
    const value = phone.store.get(key) ?? null;
    if (isAndroid && Buffer.byteLength(value ?? '') > onAndroid.row) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },
  async setItem(key: string, value: string) {
    const overQuota = isAndroid && bytesWith(key, value) > onAndroid.total;
    if (overQuota || freeBytes() === 0) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    phone.store.set(key, value);
  },
  async removeItem(key: string) {
    phone.store.delete(key);
  },
  getAllKeys: async () => [...phone.store.keys()],
};

export default AsyncStorage;
