export const GAD7_ROUTES = [];
