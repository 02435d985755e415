export const mediaCache = {};
