export const calculationRoutes = {};
