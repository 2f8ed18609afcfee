export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  tryAgain: 'Try again',
  loading: 'Loading',
  clearSearch: 'Clear search',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  notificationChannelName: 'Reminders',
  goHome: 'Go to Home',
  tabs: {
    home: 'Home',
    plans: 'Plans',
    bible: 'Bible',
    journal: 'Journal',
    community: 'Community',
  },
  field: {
    counter: '{{length, number}}/{{maxLength, number}}',
    tooLong_one:
      'That is {{count, number}} character over the limit of {{maxLength, number}}.',
    tooLong_other:
      'That is {{count, number}} characters over the limit of {{maxLength, number}}.',
    dateLabel: '{{label}} date',
    timeLabel: '{{label}} time',
  },
  discard: {
    title: 'Discard what you wrote?',
    message: 'It has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep writing',
  },
  saveFailed:
    'That could not be saved. Check that your phone has free space, then try again.',
  loadFailed: {
    title: 'This could not be loaded',
    message: 'Nothing has been lost. Please try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your fasts and journal are safe on this phone.',
  },
  storageFailed: {
    title: 'Horeb could not open your data',
    message:
      'Nothing has been deleted. Check that your phone has free space, then try again. Keep the app installed: removing it removes your data.',
    newerVersionMessage:
      'Your data was saved by a newer version of Horeb. Update the app to open it. Nothing has been deleted.',
  },
  notFound: {
    header: 'Not found',
    title: 'There is nothing here',
    message: 'The link may be out of date, or what it pointed to was deleted.',
  },
} as const;
