export const readingSteps = {};
