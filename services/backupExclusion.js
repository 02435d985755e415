export const backupExclusion = {};
