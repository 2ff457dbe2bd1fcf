export const generators = {};
