export function createFakeBackupExclusion() {
  let isDatabaseExcluded = false;
  return {
    async excludeDatabase() {
      isDatabaseExcluded = true;
    },

    getIsDatabaseExcluded: () => isDatabaseExcluded,
  };
}
