import * as fs from 'node:fs';
import { writeToDisk } from './disk';
import { isAndroid, phone } from './phone';

/** Expo looks a typed array's kind up by its class name; iOS crashes on another. */
export const asNativeBytes = (bytes: Uint8Array) => {
  const { name } = bytes.constructor;
  if (name === 'Uint8Array') return bytes;
  throw new Error(`Expo cannot take a ${name}: pass a plain Uint8Array.`);
};

/** expo-file-system's handle. It writes only at the end, as the app does. */
export class FileHandle {
  offset = 0;
  private readonly descriptor: number;

  constructor(place: string, mode: string) {
    if (!isAndroid) fs.accessSync(place);
    this.descriptor = fs.openSync(place, mode === 'r' ? 'r' : 'a+');
    phone.openHandles.add(this);
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const read = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += read;
    return bytes.slice(0, read);
  }

  writeBytes(bytes: Uint8Array) {
    writeToDisk(this.descriptor, asNativeBytes(bytes));
  }

  close() {
    fs.closeSync(this.descriptor);
    phone.openHandles.delete(this);
  }
}
