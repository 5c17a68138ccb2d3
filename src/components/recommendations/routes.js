/** Stack screens as `{name, component, options}`. */
export const recommendationRoutes = [];
