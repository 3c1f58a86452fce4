export const tracks = {};
