/** As Promise.all, but a failure waits for the rest, so that nothing works on after the clean-up. */
export const allEnded = async <Work extends readonly unknown[] | []>(
  work: Work,
): Promise<{ -readonly [Part in keyof Work]: Awaited<Work[Part]> }> => {
  await Promise.allSettled(work);
  return Promise.all(work);
};
