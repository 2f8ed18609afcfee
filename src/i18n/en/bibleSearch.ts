export const bibleSearch = {
  title: 'Search',
  fieldLabel: 'Search the Bible',
  placeholder: 'Word or passage',
  changeTranslation: 'Change translation, {{abbreviation}}',
  testament: {
    label: 'Part of the Bible',
    all: 'All',
    old: 'Old Testament',
    new: 'New Testament',
  },
  results: 'Verses',
  resultCount_one: '{{count, number}} verse',
  resultCount_other: '{{count, number}} verses',
  openPassage: 'Open {{reference}}',
  refusedReference: 'Check the reference',
  recent: {
    title: 'Recent',
    clear: 'Clear',
    clearLabel: 'Clear recent searches',
    cleared: 'Recent searches cleared',
  },
  suggestionsTitle: 'Try a search',
  tips: {
    title: 'Ways to search',
    words: 'Finds verses that have every word.',
    phrase: 'Quotation marks keep words together.',
    reference: 'A reference opens the passage.',
  },
  // Keyed by the language of the translation, not of the interface.
  examples: {
    en: {
      topics: ['fasting', 'prayer', 'hunger', 'mercy', 'wilderness', 'peace'],
      words: 'humble heart',
      phrase: '“bread of life”',
      reference: 'Isaiah 58:6',
    },
    es: {
      topics: ['ayuno', 'oración', 'hambre', 'misericordia', 'desierto', 'paz'],
      words: 'humilde corazón',
      phrase: '“pan de vida”',
      reference: 'Isaiah 58:6',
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
