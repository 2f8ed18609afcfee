export const learn = {
  title: 'Learn',
  eyebrow: 'A short guide to fasting',
  sections: {
    basics: 'The basics',
    health: 'Your health',
    practice: 'In practice',
  },
  progress: '{{readCount}} of {{articleCount}} read',
  readingTime: '{{minutes}} min read',
  read: 'Read',
  markRead: 'Mark as read',
  markUnread: 'Mark as unread',
  next: 'Read next',
  allArticles: 'All articles',
} as const;
