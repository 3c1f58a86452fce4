export const friendsScreens = {};
