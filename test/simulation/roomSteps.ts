export const roomSteps = {};
