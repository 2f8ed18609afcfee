export const growth = {
  empty: {
    title: 'Growth takes time',
    message:
      'As you fast, read and journal, your days will gather here. It is all worked out on this phone.',
  },
  year: {
    range: '{{first}} – {{last}}',
    previous: 'Earlier 12 months',
    next: 'Later 12 months',
  },
  heatmap: {
    title: 'Your year',
    filterLabel: 'Days to show',
    filters: {
      all: 'All',
      fasting: 'Fasting',
      reading: 'Reading',
      journaling: 'Journal',
    },
    sentences: {
      all_zero: 'These months have no fasting, reading or journaling days.',
      all_one: 'You fasted, read or journaled on {{count}} day.',
      all_other: 'You fasted, read or journaled on {{count}} days.',
      fasting_zero: 'These months have no fasting days.',
      fasting_one: 'You fasted on {{count}} day.',
      fasting_other: 'You fasted on {{count}} days.',
      reading_zero: 'These months have no reading days.',
      reading_one: 'You read the Bible on {{count}} day.',
      reading_other: 'You read the Bible on {{count}} days.',
      journaling_zero: 'These months have no journaling days.',
      journaling_one: 'You wrote in your journal on {{count}} day.',
      journaling_other: 'You wrote in your journal on {{count}} days.',
    },
    month_one: '{{month}}: {{count}} day',
    month_other: '{{month}}: {{count}} days',
    legend_one: '{{count}} practice',
    legend_other: '{{count}} practices',
  },
  months: {
    bar: '{{month}}: {{value}}.',
    fasting: {
      title: 'Fasting days',
      sentence:
        'You fasted on {{total, number}} days across {{monthCount}} months.',
    },
    reading: {
      title: 'Chapters read',
      sentence:
        'You read {{total, number}} chapters across {{monthCount}} months.',
    },
    journaling: {
      title: 'Journal entries',
      sentence:
        'You wrote {{total, number}} entries across {{monthCount}} months.',
    },
  },
  overview: {
    title: 'Since you began',
    more: 'More appears here as you read the Bible, mark a prayer answered, and check in during three or more fasts.',
  },
  bible: {
    title: 'Through the Bible',
    chapters:
      'You have read {{readCount, number}} of the Bible’s {{chapterCount, number}} chapters.',
    percent: 'That is {{percent}}%.',
    books_one: 'You have finished {{count}} book.',
    books_other: 'You have finished {{count}} books.',
    old: 'Old Testament',
    new: 'New Testament',
    fraction: '{{readCount}} of {{chapterCount}}',
  },
  mood: {
    title: 'Typical mood by day of a fast',
    source: 'Averages from your last {{count}} fasts with check-ins.',
  },
  prayers: {
    title: 'Answered prayers',
    sentence_one: 'You have marked {{count}} prayer as answered.',
    sentence_other:
      'You have marked {{count, number}} prayers as answered. This is the latest.',
  },
} as const;
