export const partSteps = {};
