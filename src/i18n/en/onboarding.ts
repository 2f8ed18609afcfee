export const onboarding = {
  next: 'Next',
  skip: 'Skip',
  pagePosition: 'Page {{page}} of {{pageCount}}',
  ringDay: 'Day 3',
  ringTotal: 'of 7',
  fast: {
    title: 'Fast with Scripture',
    message:
      'Choose a plan of 3 to 40 days. Each day brings a reading, a short devotional and a prayer.',
  },
  pray: {
    title: 'Make room to pray',
    message:
      'The whole Bible works offline, and your journal stays on this phone.',
  },
  together: {
    title: 'Never fast alone',
    message:
      'Pray for people fasting around the world, or fast together with your church.',
  },
  reminders: {
    title: 'A gentle reminder',
    message:
      'Know when a fast begins and ends, and when to check in. Reminders never show what you write.',
    allow: 'Turn on reminders',
    decline: 'Not now',
  },
  welcome: {
    title: 'Welcome to Horeb',
    message:
      'You need an account only for the community and church groups. You can sign in at any time.',
    guest: 'Continue as guest',
    signIn: 'Sign in',
  },
} as const;
