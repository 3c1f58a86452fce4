export const auth = {
  phone: {
    title: 'Ride together',
    intro: 'Koleya finds you trips, clubs and tracks, and keeps your service log with no signal.',
    label: 'Phone number',
    consent: 'By continuing you accept:',
  },
  call: {
    title: 'Call to sign in',
    instruction:
      'Call this number from {{phone}}. We drop the call and sign you in. No password, no SMS.',
    waiting: 'Waiting for your call · {{time}}',
    expired: "The call didn't arrive in time",
    offline: 'No connection. We keep checking.',
    call: 'Call',
    tryAgain: 'Try again',
    changeNumber: 'Change number',
  },
  regions: {
    title: 'Where do you ride?',
    hint: 'Choose one or more regions',
    selected_one: '{{count}} region chosen',
    selected_other: '{{count}} regions chosen',
  },
  name: {
    title: 'Introduce yourself',
    intro:
      'Guides and other riders see this name. They never see your phone number unless you share it.',
    label: 'Name',
    invalid: 'Enter a name of up to 60 characters.',
    submit: "Let's ride",
  },
  errors: { account_suspended: 'This account is suspended. Write to support to appeal.' },
};
