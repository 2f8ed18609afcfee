export const fasting = {
  moods: {
    1: 'Struggling',
    2: 'Weary',
    3: 'Steady',
    4: 'Hopeful',
    5: 'Joyful',
  },
  types: {
    water: 'Water',
    daniel: 'Daniel',
    partial: 'Partial',
    esther: 'Esther',
  },
  levels: {
    beginner: 'Beginner',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
  },
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  day: 'Day {{day}}',
  dayOfTotal: 'Day {{day}} of {{total}}',
  refusals: {
    notFound: 'This fast is no longer here.',
    alreadyOpen: 'You already have a fast. End it before you start another.',
    overlap: 'These dates overlap another fast.',
    startTooLate: 'Choose a start within the next 30 days.',
    startTooEarly:
      'A fast that began then would already be over. You can add it in History.',
    outsideSeason: 'Choose a start between Ash Wednesday and Holy Saturday.',
    endBeforeStart: 'The end must come after the start.',
    endInFuture: 'The end can’t be in the future.',
    notStarted: 'This fast hasn’t started yet.',
    alreadyStarted: 'This fast has already started.',
    pauseUnavailable: 'This fast can’t be paused right now.',
  },
} as const;
