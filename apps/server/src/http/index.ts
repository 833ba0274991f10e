export { ProblemError } from './problems';
export type { Caller, Router } from './router';
