export const COMPANION_ROUTES = [];
