export const SLEEP_ROUTES = [];
