export const chatsScreens = {};
