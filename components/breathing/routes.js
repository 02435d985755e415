export const BREATHING_ROUTES = [];
