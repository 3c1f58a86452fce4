export const friends = {
  title: 'Friends',
  tabs: { found: 'Found', following: 'Following', followers: 'Followers' },
  invite: {
    action: 'Share an invite link',
    short: 'Invite friends',
    message: '{{name}} invites you to Koleya: off-road trips, clubs and tracks.',
  },
  phone: { label: 'Find by phone number', submit: 'Find' },
  contacts: {
    action: 'Find in contacts',
    consentTitle: 'Check your contacts?',
    consentMessage:
      "We send the phone numbers from your contacts to our server to see who is on Koleya. Names stay on this device. We don't store the numbers or write to anyone.",
    denied: "Koleya can't see your contacts. Enter a friend's number above instead.",
  },
  empty: {
    phone: {
      title: 'Nobody with this number',
      message: "Your friend isn't on Koleya yet, or chose not to be found by phone.",
    },
    contacts: {
      title: 'No riders in your contacts',
      message: 'Be the first: send a link to the people you ride with.',
    },
    following: {
      title: "You don't follow anyone yet",
      message: 'Follow friends and guides to see their stories and new trips first.',
    },
    followers: {
      title: 'No followers yet',
      message: 'Your invite link opens your profile, where friends can follow you.',
    },
  },
};
