export function createFakeBackupExclusion() {
  return {};
}
