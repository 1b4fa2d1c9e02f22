/** Every file that these records name. */
export const namedFiles = (...records) =>
  [...JSON.stringify(records).matchAll(/"(jobs\/[^"]+)"/g)]
    .map(([, name]) => name)
    .sort();
