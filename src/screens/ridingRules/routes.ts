export const ridingRulesScreens = {};
