export const tracksScreens = {};
