export const garage = {};
