export const ridingRules = {};
