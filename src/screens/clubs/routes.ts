export const clubsScreens = {};

export const clubsTabs = {};
