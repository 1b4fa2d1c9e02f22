import type { Files, FileWriter } from './ports';

interface Steps<T> {
  write(writer: FileWriter): Promise<T>;
  check(path: string): Promise<void>;
}

/** The file gets its name only once it is whole and checked, or leaves no trace. */
export const writeChecked = async <T>(
  files: Files,
  destination: string,
  { write, check }: Steps<T>,
): Promise<T> => {
  const draft = `${destination}.part`;
  try {
    const writer = await files.openWriter(draft);
    const result = await write(writer).finally(() => writer.close());
    await check(draft);
    await files.move(draft, destination);
    return result;
  } catch (error) {
    await files.remove(draft);
    throw error;
  }
};
