/** Gives the device a folder and a share sheet that keep what they are handed. */
export const keepExports = (device) => {
  const kept = [];
  const add = async ({ name, path }) =>
    void kept.push({ name, bytes: Buffer.from(await device.files.read(path)) });
  device.exporter = {
    gallery: null,
    chooseFolder: async () => ({ takenNames: async () => [], add }),
    share: (files) => Promise.all(files.map(add)),
  };
  return kept;
};
