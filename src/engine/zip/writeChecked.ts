import type { Files, FileWriter } from '../ports';

interface Steps {
  write(writer: FileWriter): Promise<void>;
  check(path: string): Promise<void>;
}

/** The file gets its name only once it is whole and checked, or leaves no trace. */
export const writeChecked = async (
  files: Files,
  destination: string,
  { write, check }: Steps,
): Promise<void> => {
  const draft = `${destination}.part`;
  try {
    const writer = await files.openWriter(draft);
    try {
      await write(writer);
    } finally {
      await writer.close();
    }
    await check(draft);
    await files.move(draft, destination);
  } catch (error) {
    await files.remove(draft);
    throw error;
  }
};
