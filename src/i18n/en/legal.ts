export const legal = {
  terms: {
    title: 'Terms of use',
    sections: [
      {
        title: 'What Koleya is',
        text: 'Koleya is a free place for off-road riders to find each other. Trips, clubs and listings belong to the people who publish them. Koleya does not run trips, take payments or inspect goods. You must be 18 or older to use it.',
      },
      {
        title: 'Your safety',
        text: 'Off-road riding can injure or kill. Judge for yourself whether a trip, a track or a forecast suits you and your vehicle. Service intervals are a starting point; the owner’s manual comes first.',
      },
      {
        title: 'What is not allowed',
        text: 'Do not post anything illegal, abusive, hateful, sexual or misleading, spam, or other people’s personal data. Any content that exploits or endangers children is removed and reported to the authorities.',
      },
      {
        title: 'Moderation',
        text: 'You can report any content and block any rider. Moderators review reports, remove content that breaks these terms and suspend its authors.',
      },
      {
        title: 'Your content',
        text: 'What you post stays yours. You allow Koleya to store it and show it to the riders it is meant for.',
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      {
        title: 'What we store',
        text: 'Your phone number, name, regions and signed-in devices, and what you create: trips, messages, photos, tracks, listings, reviews and your garage. We remove location and camera data from photos, and timestamps from tracks.',
      },
      {
        title: 'Who sees it',
        text: 'Other riders see your name, photo and what you publish. Your phone number and emergency contact are shown only to your guides, only if you switch that on, and only until the trip is completed.',
      },
      {
        title: 'Contacts',
        text: 'If you agree, we compare the phone numbers in your contacts with our riders and discard them at once. You can switch off being found by phone in Settings.',
      },
      {
        title: 'Other companies',
        text: 'There are no ads and no trackers. Google receives map requests when a map is on screen, and Yandex receives a point’s coordinates when you tap Route.',
      },
      {
        title: 'Your choices',
        text: 'You can export your data or delete your account in Settings. Deletion erases your content and photos; reviews, completed trips and approved tracks stay without your name.',
      },
    ],
  },
};
