export const bibleSearch = {} as const;
