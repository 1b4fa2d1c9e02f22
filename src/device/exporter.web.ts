import type { Folder, NamedFile, Exporter } from '@/engine/ports';
import { fileAt } from './web/opfs';

const linkLifetimeMs = 60_000;
// Chromium drops downloads past ten a second.
const downloadGapMs = 120;

const typedFile = async ({ path, name, mime }: NamedFile): Promise<File> =>
  new File([await fileAt(path)], name, { type: mime });

const follow = (file: File, how: Partial<HTMLAnchorElement>): void => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), how, { href }).click();
  setTimeout(() => URL.revokeObjectURL(href), linkLifetimeMs);
};

// The browser itself renames a download that would replace a file.
const downloads: Folder = {
  takenNames: () => Promise.resolve([]),
  async add(file) {
    follow(await typedFile(file), { download: file.name });
    await new Promise((resolve) => setTimeout(resolve, downloadGapMs));
  },
};

export const exporter: Exporter = {
  gallery: null,

  chooseFolder: () => Promise.resolve(downloads),

  async share(named) {
    const files = await Promise.all(named.map(typedFile));
    try {
      await navigator.share({ files });
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return;
      // Many browsers have no share sheet, or refuse to put a ZIP on it.
      for (const file of named) await downloads.add(file);
    }
  },

  async open(file) {
    follow(await typedFile(file), { target: '_blank' });
  },
};
