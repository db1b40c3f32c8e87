export const customerLinkRoutes = {};
