export const cashBox = {};
