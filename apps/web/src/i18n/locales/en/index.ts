export { account } from './account';
export { common } from './common';
export { legal } from './legal';
export { roadEvents } from './road-events';
