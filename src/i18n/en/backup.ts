export const backup = {
  eyebrow: 'Only on this phone',
  title: 'Your data',
  stats: {
    value: '{{count, number}}',
    unknown: '–',
    fasts_one: 'fast',
    fasts_other: 'fasts',
    journalEntries_one: 'entry',
    journalEntries_other: 'entries',
    chapterReads_one: 'chapter',
    chapterReads_other: 'chapters',
  },
  lastExport: {
    never: 'You haven’t exported yet',
    full: 'Last export: {{date}}',
    partial: 'Last export: {{date}}, without private text',
  },
  export: {
    heading: 'Keep a backup',
    intro:
      'Your fasts, journal and reading aren’t in your account or your phone’s own backup. Export them now and then, and before you change phones.',
    title: 'Export my data',
    question: 'Include your journal and other private text?',
    full: 'Include everything',
    fullHint:
      'Anyone who opens the file can read it, so keep it somewhere private.',
    partial: 'Leave private text out',
    partialHint:
      'No journal, drafts, intentions, reflections, check-in or bookmark notes, or what you gave up in place of food.',
    onlyBackup:
      'This file is your only backup. What you leave out can’t be restored if you lose this phone.',
    account: 'It also holds your email and profile.',
    submit: 'Export',
    locked: 'Your journal is locked. Unlock it to include your private text.',
    failed:
      'The file could not be made. Check that your phone has free space, then try again.',
  },
  import: {
    heading: 'Restore from a file',
    intro: 'You’ll see what it holds before anything changes.',
    pick: 'Choose a file',
    previewTitle: 'What this file holds',
    fullFile: 'Exported {{date}}',
    partialFile: 'Exported {{date}}, without private text',
    noRecords: 'No fasts, entries or reading.',
    changeCount: '{{count, number}} to import',
    noChanges: 'Nothing to import',
    usePreferences: 'Use its settings too',
    usePreferencesHint:
      'Reminders, theme, translation and where you were reading',
    openFast:
      'A fast in this file hasn’t ended. It stays out of the feed and your groups until you choose to share it.',
    mergeRule:
      'Nothing on this phone is deleted. Where both have the same record, the newer one is kept.',
    nothingNew: 'There is nothing in this file to add to this phone.',
    submit: 'Import',
    dismiss: 'Done',
    done_one: 'Imported {{count, number}} record',
    done_other: 'Imported {{count, number}} records',
    preferencesDone: 'Your settings are restored',
    failed:
      'The import didn’t finish, and nothing has changed. Check that your phone has free space, then try again.',
  },
  skipped: {
    title: 'What will be left out',
    fast: '{{plan}}, {{date}}',
    overlap: 'Overlaps another fast',
    secondOpenFast: 'Hasn’t ended, and you already have a fast open',
    moreFasts_one: '{{count, number}} more fast is left out.',
    moreFasts_other: '{{count, number}} more fasts are left out.',
    checkIns_one: '{{count, number}} check-in is left out too.',
    checkIns_other: '{{count, number}} check-ins are left out too.',
    advice:
      'Journal entries are still imported. To keep the file’s fast instead, first correct or delete the other one in History.',
  },
  problems: {
    title: 'Nothing was imported',
    tooLarge: 'This file is over {{limit}} MB, the most that Horeb can import.',
    unreadable:
      'This file could not be opened. Save it to your phone, then choose it again.',
    empty: 'This file is empty. If it is in cloud storage, download it first.',
    foreign:
      'This is not a Horeb export. Look for a file whose name starts with “horeb” and ends in “.json”. If you saved it from an editor, save it as UTF-8.',
    damaged:
      'This export is incomplete or damaged. Try another copy, or export again.',
    encoding:
      'This export was saved again in another text encoding, which garbles some letters. Use the original, or save it as UTF-8.',
    newerVersion:
      'This export is from a newer version of Horeb. Update the app, then try again.',
    invalidRecord:
      '{{record}} {{number, number}} in this export is not valid. Try another copy, or export again.',
    timestampUnit:
      '{{record}} {{number, number}} in this export has its “{{field}}” time in seconds or another unit, not in milliseconds, so its date would be wrong. Use the original file, or export again.',
    invalidField:
      '{{record}} {{number, number}} in this export has a missing or invalid “{{field}}”. Try another copy, or export again.',
  },
  wipe: {
    title: 'Erase data on this phone',
    erased: 'What is erased',
    erasedHint:
      'Your fasts, check-ins, journal, reading history, highlights, bookmarks, settings and downloads. Reminders stop. The journal lock stays as it is.',
    kept: 'What stays',
    keptHint:
      'Your account and your groups. A fast you are sharing leaves the feed and your group.',
    exportFirst: 'Export first',
    submit: 'Erase everything',
    confirmTitle: 'Erase everything?',
    confirmMessage:
      'This can’t be undone. Only a file that you exported can bring it back.',
    confirm: 'Erase for good',
    cancel: 'Keep my data',
    locked: 'Your journal is locked. Unlock it to erase your data.',
    failed:
      'Your data could not be erased, and nothing has changed. Please try again.',
    wiped: 'Your data is erased from this phone',
    downloadsRemain:
      'Your data is erased, but some downloads remain. You can remove them in Downloads.',
  },
  counts: {
    fasts_one: '{{count, number}} fast',
    fasts_other: '{{count, number}} fasts',
    checkIns_one: '{{count, number}} check-in',
    checkIns_other: '{{count, number}} check-ins',
    journalEntries_one: '{{count, number}} journal entry',
    journalEntries_other: '{{count, number}} journal entries',
    journalDrafts_one: '{{count, number}} draft',
    journalDrafts_other: '{{count, number}} drafts',
    chapterReads_one: '{{count, number}} chapter read',
    chapterReads_other: '{{count, number}} chapters read',
    highlights_one: '{{count, number}} highlight',
    highlights_other: '{{count, number}} highlights',
    bookmarks_one: '{{count, number}} bookmark',
    bookmarks_other: '{{count, number}} bookmarks',
    readingPlanProgress_one: '{{count, number}} reading plan',
    readingPlanProgress_other: '{{count, number}} reading plans',
    articleReads_one: '{{count, number}} article read',
    articleReads_other: '{{count, number}} articles read',
  },
  records: {
    fasts: 'Fast',
    checkIns: 'Check-in',
    journalEntries: 'Journal entry',
    journalDrafts: 'Draft',
    chapterReads: 'Chapter reading',
    highlights: 'Highlight',
    bookmarks: 'Bookmark',
    readingPlanProgress: 'Reading plan',
    articleReads: 'Article',
  },
} as const;
