export const starters = {};
