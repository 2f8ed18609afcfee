export const notifications = {
  start: {
    title: 'Your fast has begun',
    body: 'Day {{day}} began at {{time}}. Today’s reading is {{reading}}.',
  },
  checkIn: {
    title: 'Day {{day}} of {{total}}: how are you?',
    body: 'It’s time for your {{time}} check-in. Today’s reading is {{reading}}.',
  },
  windowOpen: {
    title: 'Your eating window opens at {{time}}',
    body: 'Day {{day}}. Eat with thanks. Today’s reading is {{reading}}.',
  },
  windowClose: {
    title: 'Your eating window closes at {{time}}',
    body: 'Day {{day}}. Today’s reading is {{reading}}.',
  },
  completion: {
    title: 'Your fast is complete',
    body: 'Day {{day}} ended at {{time}}. Take a moment to give thanks.',
  },
  reading: {
    title: 'A moment in Scripture',
    body: 'It’s your {{time}} reading time. Pick up where you left off.',
  },
  refill: {
    title: 'Keep your reminders coming',
    body: 'Open Horeb and it will set up the next ones.',
  },
  banner: {
    title: 'Notifications are off',
    message: 'Your timer still runs, but Horeb can’t send you reminders.',
    openSettings: 'Open settings',
    turnOn: 'Turn on notifications',
  },
  scheduleFailed:
    'Your reminders could not be set. Horeb will try again next time you open it.',
} as const;
