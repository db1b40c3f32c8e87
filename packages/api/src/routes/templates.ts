export const templateRoutes = {};
