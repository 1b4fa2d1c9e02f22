const essentials: Record<string, () => unknown> = {
  'drawing in the background': () => new OffscreenCanvas(1, 1).getContext('2d'),
  'file storage for apps': async () =>
    (await navigator.storage.getDirectory()) instanceof FileSystemHandle &&
    'move' in FileSystemFileHandle.prototype,
  'locks between tabs': () => 'locks' in navigator,
  WebAssembly: () => 'WebAssembly' in globalThis,
};

const isPresent = (probe: () => unknown): Promise<unknown> =>
  Promise.resolve()
    .then(probe)
    .catch(() => false);

/** Said at the start, rather than as a failure of every photo. */
export const assertBrowserIsFit = async (): Promise<void> => {
  const lacking = [];
  for (const [name, probe] of Object.entries(essentials)) {
    if (!(await isPresent(probe))) lacking.push(name);
  }
  if (lacking.length === 0) return;
  throw new Error(
    `This browser lacks ${lacking.join(' and ')}. Update it, leave private browsing, or use a recent Chrome, Edge, Firefox or Safari.`,
  );
};
