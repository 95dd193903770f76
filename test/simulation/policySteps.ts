export const policySteps = {};
