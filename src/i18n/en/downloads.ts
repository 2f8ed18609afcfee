export const downloads = {
  megabytes: '{{size}}\u00a0MB',
  progress: '{{receivedSize}} of {{totalSize}}',
  progressLabel: 'Downloading {{title}}',
  downloadWithSize: 'Download ({{size}})',
  cancelDownload: 'Cancel download',
  action: {
    download: 'Download {{title}}',
    cancel: 'Cancel downloading {{title}}',
    retry: 'Try downloading {{title}} again',
    remove: 'Remove {{title}}',
  },
  failure: {
    network: 'The download failed. Check your connection, then try again.',
    stalled:
      'The download stopped making progress. Try again on a stronger connection.',
    corrupt: 'The file arrived damaged, so it was not saved. Please try again.',
    diskFull:
      'There is not enough space on this phone. Free some space, then try again.',
  },
  removal: {
    title: 'Remove {{title}}?',
    message: 'This frees {{size}}. You can download it again at any time.',
    confirm: 'Remove',
    failed: 'That download could not be removed. Please try again.',
  },
  status: {
    bundled: 'Built in',
    downloading: 'Downloading…',
    installed: 'On this phone · {{size}}',
    notInstalled: 'Not downloaded · {{size}}',
  },
  picker: {
    title: 'Translation',
    subtitle: 'Your highlights and bookmarks show in every translation.',
    manage: 'Manage downloads',
  },
  notInstalled: {
    translation: 'Download this translation to read offline',
    topics: 'Download it to see the topics that cite a verse, even offline.',
    useBundled: 'Use the {{title}}',
  },
  unsupported: {
    title: 'Update Horeb to open this',
    message: 'This download was made for a different version of the app.',
  },
  passage: {
    omitted: 'This verse is not in the {{abbreviation}}.',
    loadFailed: 'The passage could not be loaded.',
    citation: '{{reference}} · {{abbreviation}}',
  },
  screen: {
    title: 'Downloads',
    eyebrow: 'Read and listen offline',
    translations: 'Translations',
    study: 'Study',
    audio: 'Prayers and music',
    audioHint: 'Tracks that you download appear here.',
    openWorship: 'Browse Worship',
    usage: 'Downloads use {{size}} on this phone.',
    offline:
      'You are offline. Everything on this phone still works, and new downloads need a connection.',
  },
} as const;
