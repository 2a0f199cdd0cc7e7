import type {cashBox as english} from '../en/cashBox';

export const cashBox: typeof english = {};
