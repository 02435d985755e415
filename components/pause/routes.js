export const PAUSE_ROUTES = [];
