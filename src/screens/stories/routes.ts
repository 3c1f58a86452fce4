export const storiesScreens = {};

export const storiesTabs = {};
