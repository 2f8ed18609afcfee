export const bibleSearch = {
  title: 'Search',
  fieldLabel: 'Search the Bible',
  placeholder: 'Word, phrase or passage',
  changeTranslation: 'Change translation, {{abbreviation}}',
  testament: {
    label: 'Part of the Bible',
    all: 'All',
    old: 'Old Testament',
    new: 'New Testament',
  },
  resultCount_one: '{{count, number}} verse',
  resultCount_other: '{{count, number}} verses',
  openPassage: 'Go to passage',
  suggestions: {
    title: 'Try a search',
    words: ['fasting', 'prayer', 'hunger', 'mercy', 'wilderness', 'peace'],
  },
  tips: {
    title: 'Ways to search',
    words: {
      example: 'humble heart',
      description: 'Finds verses that have every word.',
    },
    phrase: {
      example: '“bread of life”',
      description: 'Quotation marks keep words together.',
    },
    reference: {
      example: 'Isaiah 58:6',
      description: 'A reference opens the passage.',
    },
  },
  noResults: {
    title: 'No verses found',
    message: 'Check the spelling, use fewer words, or try another translation.',
    searchAll: 'Search the whole Bible',
  },
  referenceError: {
    notReference: 'Type a book and a chapter, such as John 3 or Daniel 10:2–3.',
    multiplePassages: 'Type one passage at a time, from one book.',
    chapterMissing: 'Add a chapter, such as {{example}}.',
    chapterOutOfRange_one: '{{book}} has {{count}} chapter.',
    chapterOutOfRange_other: '{{book}} has {{count}} chapters.',
    verseOutOfRange: '{{chapter}} has {{verseCount}} verses.',
  },
} as const;
