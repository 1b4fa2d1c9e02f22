import { Failure } from '@/engine/failure';
import type { Exporter, NamedFile, ShareOutcome } from '@/engine/ports';
import { fileAt } from './web/opfs';

const linkLifetimeMs = 60_000;
// Chromium drops downloads past ten a second.
const downloadGapMs = 120;

// An iPad calls itself a Mac.
const isIos =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (navigator.userAgent.includes('Macintosh') && navigator.maxTouchPoints > 1);

const typedFile = async ({ path, name, mime }: NamedFile): Promise<File> =>
  new File([await fileAt(path)], name, { type: mime });

const linkTo = async (file: NamedFile): Promise<string> => {
  const href = URL.createObjectURL(await typedFile(file));
  setTimeout(() => URL.revokeObjectURL(href), linkLifetimeMs);
  return href;
};

const download = async (file: NamedFile): Promise<void> => {
  const link = { href: await linkTo(file), download: file.name };
  Object.assign(document.createElement('a'), link).click();
  await new Promise((resolve) => setTimeout(resolve, downloadGapMs));
};

const share = async (named: NamedFile[]): Promise<ShareOutcome> => {
  const files = await Promise.all(named.map(typedFile));
  try {
    await navigator.share({ files });
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'dismissed';
    }
    if (isIos && files.length > 1) {
      throw new Failure(
        'unsupported',
        'The share sheet did not open, so nothing was saved. Try again, or use Share as ZIP.',
      );
    }
    // Many browsers have no sheet. Chrome's takes no ZIP, and at most 10 files or 50 MiB.
    for (const file of named) await download(file);
    return 'downloaded';
  }
};

// WebKit opens a window only within the tap, so its address follows.
const open = async (file: NamedFile): Promise<void> => {
  const viewer = window.open();
  if (!viewer) return download(file);
  try {
    viewer.location.href = await linkTo(file);
  } catch (error) {
    viewer.close();
    throw error;
  }
};

export const exporter: Exporter = {
  gallery: null,
  savesOneAtMost: isIos,
  // The browser itself renames a download that would replace a file.
  chooseFolder: async () => ({ takenNames: async () => [], add: download }),
  share,
  open,
};
