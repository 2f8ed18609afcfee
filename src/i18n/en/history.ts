export const history = {
  title: 'History',
  views: {label: 'History views', fasts: 'Fasts', growth: 'Growth'},
  choosePlan: 'Choose a plan',
  empty: {
    title: 'No fasts yet',
    message:
      'Each fast will be kept here, with what you read, prayed and felt along the way.',
    addPast: 'I’ve fasted before',
  },
  units: {
    count: '{{count, number}}',
    minutes: '{{count}}\u00a0min',
    hours: '{{count, number}}\u00a0h',
    days: '{{count}}\u00a0d',
  },
  totals: {
    completed: 'completed',
    hours: 'fasting hours',
    longest: 'longest fast',
  },
  breakdown: {
    title: 'Hours by kind of fast',
    nonFood: 'Not from food',
    item: '{{label}} {{hours}}',
  },
  calendar: {fasted: 'fasted', planned: 'fast planned'},
  listTitle: 'Your fasts',
  daysDone: '{{daysDone}} of {{total}} days',
  checkInCount_one: '{{count}} check-in',
  checkInCount_other: '{{count}} check-ins',
  phases: {
    scheduled: 'Scheduled',
    active: 'In progress',
    paused: 'Paused',
    completed: 'Completed',
    ended_early: 'Ended early',
  },
  endAnswers: {
    completed: 'You called it complete',
    ended_early: 'You chose to stop',
  },
  mood: {
    title: 'Mood in this fast',
    source: 'Daily averages of {{count}} check-ins.',
    range:
      'Your mood was lowest on day {{lowestDay}} ({{lowestMood}} of 5) and highest on day {{highestDay}} ({{highestMood}} of 5).',
    constant: 'Your mood stayed at {{mood}} of 5.',
    point: 'Day {{day}}: {{mood}} of 5.',
  },
  story: {
    days: 'days done',
    daysValue: '{{daysDone}} of {{total}}',
    fasting: 'fasting',
    checkIns_one: 'check-in',
    checkIns_other: 'check-ins',
    plannedEnd: 'Planned end',
    eatingWindow: 'Eating window',
    nonFood: 'Fasting from',
    pauses_one: 'Pause day',
    pauses_other: 'Pause days',
    intention: 'Your intention',
    timeline: 'Day by day',
    dayTitle: 'Day {{day}} · {{title}}',
    read: 'Read',
    highlighted: 'Highlighted',
    emptyOpen:
      'Your check-ins, readings, journal entries and highlights will gather here as you fast.',
    emptyEnded:
      'There are no check-ins, readings, journal entries or highlights from these days.',
    answered: 'Prayers since answered',
  },
  bounds: {
    start: 'Start',
    end: 'End',
    openHint: 'From this start, the plan runs until {{time}}.',
    endedHint:
      'From this start, the plan runs until {{time}}. An earlier end is saved as ended early, and a later one as that time.',
    viewOther: 'View that fast',
  },
  correct: {
    title: 'Correct times',
    hasEnded: 'I’ve already ended it',
    hasEndedHint: 'Choose when you stopped.',
    done: 'Times corrected',
  },
  add: {
    title: 'Add a past fast',
    subtitle: 'One you kept without the timer',
    plan: 'Closest plan',
    planSummary: 'Closest plan: {{type}}, {{dayCount}} days',
    refused: 'Not added yet. Check the start and end above.',
    submit: 'Add to History',
    done: 'Fast added',
    view: 'View',
  },
  delete: {
    action: 'Delete fast',
    title: 'Delete this fast?',
    message:
      'Its intention, check-ins and reflection go with it. Your journal entries stay.',
    done: 'Fast deleted',
  },
} as const;
