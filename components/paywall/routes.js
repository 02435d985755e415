export const PAYWALL_ROUTES = [];
