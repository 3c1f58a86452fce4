export const garageScreens = {};

export const garageTabs = {};
