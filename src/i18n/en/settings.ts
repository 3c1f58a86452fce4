export const settings = {
  regions: 'My regions',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Everything saved on this device will be removed from it.',
  },
};
