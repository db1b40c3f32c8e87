export const companyRoutes = {};
