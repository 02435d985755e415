export const TOOLS_ROUTES = [];
