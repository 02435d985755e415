export const PET_ROUTES = [];
