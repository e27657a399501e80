/** Screens by route name: new estimate, capture and generation. */
export const captureRoutes = {};
