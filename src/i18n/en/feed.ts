export const feed = {
  title: 'Community',
  header: {
    eyebrow: 'Around the world',
    offline: 'When you were last online',
    guestEyebrow: 'Fast with others',
    count: '{{fastingCount, number}}',
    fastingNow: 'fasting now',
    feed: 'Feed',
    groups: 'Groups',
  },
  sharing: {
    title: 'Share in the feed',
    subtitle: 'Name, country, plan and day',
    enablesAccount: 'This also turns on “Share my fasts” in your account.',
    messageLabel: 'Message for the feed (optional)',
    messagePlaceholder: 'Ask others to pray with you',
    messageBlocked:
      'Please reword this. Messages can’t include links or offensive words.',
    previewTitle: 'What other members see',
  },
  presence: {
    refused: 'Your fast could not be shared. {{cause}}',
    messageRejected:
      'Your post is in the feed without its message, which had a link or a word that is not allowed.',
  },
} as const;
