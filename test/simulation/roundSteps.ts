export const roundSteps = {};
