/** The same storage, seen by an app that dies at its nth write, leaving that one torn. */
export const dyingAt = (device, nth: number) => {
  let writes = 0;
  const pending = [];
  let die;
  const died = new Promise((resolve) => (die = resolve));
  const mortal =
    (write, torn = async (..._args) => {}) =>
    (...args) => {
      if (++writes < nth) {
        pending.push(write(...args));
        return pending.at(-1);
      }
      if (writes === nth) die(Promise.allSettled([...pending, torn(...args)]));
      return new Promise(() => {});
    };
  const { files, store } = device;
  const write = mortal(files.write, (path, bytes) =>
    files.write(path, bytes.subarray(0, 100)),
  );
  const dying = {
    ...device,
    store: {
      ...store,
      setItem: mortal(store.setItem),
      removeItem: mortal(store.removeItem),
    },
    files: {
      ...files,
      write,
      move: mortal(files.move),
      remove: mortal(files.remove),
      async openWriter(path) {
        const writer = await mortal(files.openWriter)(path);
        return { ...writer, write: mortal(writer.write, writer.close) };
      },
    },
  };
  return { dying, died: died.then(() => true) };
};
