export const placesScreens = {};
