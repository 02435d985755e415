export const tokenStore = {};
