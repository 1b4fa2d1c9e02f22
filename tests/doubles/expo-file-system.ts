import * as fs from 'node:fs';
import path from 'node:path';
import { PathUtilities } from '../../node_modules/expo-file-system/src/pathUtilities';
import { freeBytes, uriOf, writeToDisk } from '../phone/disk';
import { asNativeBytes, FileHandle } from '../phone/fileHandle';
import { isAndroid, nativeError, phone } from '../phone/phone';
import { childUri, chosenFolderUri, resolveUri } from '../phone/uris';

export { FileMode } from '../../node_modules/expo-file-system/src/File.types';

const stat = (place: string) => fs.statSync(place, { throwIfNoEntry: false });

abstract class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
  }

  get place() {
    return resolveUri(this.uri);
  }

  get name() {
    return PathUtilities.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(uriOf(path.dirname(this.place)));
  }

  delete() {
    fs.rmSync(this.place, { recursive: true });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phone.choosesFolder) return new Directory(chosenFolderUri());
    throw nativeError(
      isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED',
      'Cancelled by the user',
    );
  }

  constructor(...parts) {
    super(...parts);
    if (!this.uri.endsWith('/')) this.uri += '/';
  }

  get exists() {
    return stat(this.place)?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create: it already exists');
    fs.mkdirSync(this.place, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.place, { withFileTypes: true }).map((entry) => {
      const uri = childUri(this.uri, entry.name);
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }

  info() {
    return { exists: true, files: fs.readdirSync(this.place) };
  }
}

export class File extends Entry {
  get exists() {
    return stat(this.place)?.isFile() ?? false;
  }

  /** Null for a missing file, whatever the typings say. */
  get size() {
    return stat(this.place)?.size ?? null;
  }

  get contentUri() {
    return isAndroid
      ? this.uri.replace('file://', 'content://app.FileSystemFileProvider')
      : undefined;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates)
      fs.mkdirSync(path.dirname(this.place), { recursive: true });
    fs.writeFileSync(this.place, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode = 'rw') {
    return new FileHandle(this.place, mode);
  }

  write(bytes: Uint8Array) {
    writeToDisk(this.place, asNativeBytes(bytes));
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.place));
  }

  async base64() {
    return fs.readFileSync(this.place, 'base64');
  }

  async copy(destination: Entry, options?) {
    const target = await this.clearedTarget(destination, options);
    writeToDisk(target, fs.readFileSync(this.place));
  }

  async move(destination: Entry, options?) {
    const target = await this.clearedTarget(destination, options);
    fs.renameSync(this.place, target);
    this.uri = uriOf(target);
  }

  private async clearedTarget(destination: Entry, { overwrite = false } = {}) {
    // Gives an unawaited copy or move time to be noticed.
    await fs.promises.access(phone.root);
    const target =
      destination instanceof Directory
        ? path.join(destination.place, path.basename(this.place))
        : destination.place;
    if (stat(target) && !overwrite) {
      throw new Error('Destination already exists');
    }
    fs.rmSync(target, { force: true });
    return target;
  }
}

export class Paths extends PathUtilities {
  static get cache() {
    return new Directory(uriOf(phone.cache));
  }

  static get availableDiskSpace() {
    return freeBytes();
  }
}
