export async function registerContentRoutes() {}
