export const snapshotRoutes = {};
