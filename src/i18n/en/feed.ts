export const feed = {
  title: 'Community',
  header: {
    eyebrow: 'Around the world',
    offline: 'When you were last online',
    offlineWithoutCount: 'Offline',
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
    preview: 'Others see: {{displayName}}\u00a0· {{details}}',
    previewTitle: 'What other members see',
    shareTitle: 'Share this fast?',
    shareConfirm: 'Share in the feed',
    editTitle: 'Your message',
    addMessage: 'Add a message',
    offSubtitle: 'Let others pray for you',
    removed: 'This fast is no longer shared',
    prayCount_one: '{{count, number}} person is praying for you',
    prayCount_other: '{{count, number}} people are praying for you',
    status: {
      posted: {
        title: 'You’re in the feed',
        subtitle: 'When someone prays for you, you’ll see it here.',
      },
      sending: {
        title: 'Your post is on its way',
        subtitle: 'It appears as soon as Horeb can be reached.',
      },
      scheduled: {
        title: 'Not in the feed yet',
        subtitle: 'Your post appears when you open Horeb after the start.',
      },
      paused: {
        title: 'Resting from the feed',
        subtitle: 'Your post returns when you open Horeb after the pause.',
      },
      absent: {
        title: 'Not in the feed right now',
        subtitle: 'Horeb tries again at your next check-in.',
      },
    },
    hidden: {
      title: 'Your post is hidden',
      message:
        'It is out of the feed until it has been reviewed. Your fast goes on as before.',
      action: 'Read the guidelines',
    },
  },
  list: {
    newPosts_one: '{{count, number}} new post',
    newPosts_other: '{{count, number}} new posts',
    loadMore: 'Show earlier posts',
    loadMoreFailed: 'Earlier posts could not be loaded.',
    end: 'That’s everyone for now.',
    savedTitle: 'Offline',
    saved:
      'This copy is from {{time}}. Prayers and reports are sent when you reconnect.',
    emptyTitle: 'It’s quiet right now',
    emptyMessage:
      'When someone shares a fast, it appears here so that you can pray for them.',
    emptyAction: 'Browse fasting plans',
    offlineTitle: 'You’re offline',
    offlineMessage:
      'The feed appears when you reconnect. Your fast and journal work without it.',
  },
  post: {
    own: 'You',
    pray: 'Pray',
    prayFor: 'Pray for {{displayName}}',
    prayed: 'Prayed',
    prayedFor: 'Prayed for {{displayName}}',
    prayCount: '{{prayCount, number}} praying',
    prayCountForYou: '{{prayCount, number}} praying for you',
    menu: 'Options for {{displayName}}’s post',
  },
  block: {
    label: 'Block this person',
    description: 'You won’t see their posts. They are not told.',
    done: '{{displayName}} is blocked',
  },
  report: {
    label: 'Report this post',
    description: 'Ask for it to be reviewed.',
    title: 'What is wrong with this post?',
    subtitle: '{{displayName}} won’t know who reported it.',
    reasons: {
      inappropriate: 'Offensive or inappropriate',
      harassment: 'Harassment or hate',
      unsafe: 'Unsafe fasting or self-harm',
      spam: 'Spam or advertising',
      other: 'Something else',
    },
    submit: 'Send report',
    done: 'Thank you. You won’t see this post again.',
  },
  refused: {
    pray: 'We couldn’t tell them that you prayed. {{cause}}',
    report: 'Your report could not be sent. {{cause}}',
  },
  presence: {
    refused: 'Your fast could not be shared. {{cause}}',
    messageRejected:
      'Your post is in the feed without its message, which had a link or a word that is not allowed.',
  },
} as const;
