export const readingRoutes = [];
