export const CRISIS_ROUTES = [];
