/** The route files. Only Metro implements `require.context`, so tests pass their own listing. */
export const routeContext = require.context('./app');
