// In a file of its own, so that adding a route does not make Fast Refresh run the entry point again.
export const routeContext = require.context("../../app", true, /\.tsx$/);
