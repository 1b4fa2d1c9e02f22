/** Every file that these records name, but for those that they call gone. */
export const namedFiles = (...records) => {
  const kept = JSON.stringify(records, (_, value) =>
    value?.gone ? { ...value, uri: null } : value,
  );
  return [...kept.matchAll(/"(jobs\/[^"]+)"/g)].map(([, name]) => name).sort();
};
