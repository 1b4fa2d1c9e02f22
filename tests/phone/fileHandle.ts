import * as fs from 'node:fs';
import { writeToDisk } from './disk';
import { isAndroid, phone } from './phone';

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
    if (bytes.constructor.name !== 'Uint8Array') {
      throw new Error(`Cannot convert ${bytes.constructor.name} to bytes`);
    }
    writeToDisk(this.descriptor, bytes);
  }

  close() {
    fs.closeSync(this.descriptor);
    phone.openHandles.delete(this);
  }
}
