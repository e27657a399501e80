/** Screens by route name: the estimate editor and the price list. */
export const editorRoutes = {};
