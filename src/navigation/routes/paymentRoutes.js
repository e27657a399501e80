/** Screens by route name: estimate detail, proposal, payments and fee policy. */
export const paymentRoutes = {};
