/** The same change for each of these items. */
export const revisionOf = (change, itemIds: string[]) => ({
  problem: 'overTarget',
  remedy: 'shrink',
  changes: Object.fromEntries(itemIds.map((id) => [id, change])),
});

/** Gives the record once the retry has ended. */
export const retried = async ({ jobManager, id }, revision?) => {
  await jobManager.retry(id, revision);
  await jobManager.settled();
  return jobManager.recordOf(id);
};
