import type { discover as en } from '../en/discover';

export const discover: typeof en = {};
