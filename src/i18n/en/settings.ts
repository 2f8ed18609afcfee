export const settings = {
  title: 'Settings',
  eyebrow: 'Make Horeb yours',
  notifications: {
    section: 'Reminders',
    isStartEnabled: {
      title: 'Start of a fast',
      hint: 'When a scheduled fast begins',
    },
    isCheckInEnabled: {title: 'Daily check-in', hint: 'Each day of a fast'},
    isEatingWindowEnabled: {
      title: 'Eating window',
      hint: 'When it opens and closes',
    },
    isCompletionEnabled: {
      title: 'End of a fast',
      hint: 'When your fast is complete',
    },
    isReadingEnabled: {
      title: 'Bible reading',
      hint: 'Every day, fasting or not',
    },
    exactAlarms: {
      title: 'On-time reminders',
      hint: 'Allow Horeb under Alarms & reminders, or they can be up to an hour late',
    },
    checkInTime: 'Check-in time',
    readingTime: 'Reading time',
  },
  appearance: {
    section: 'Reading and appearance',
    translation: 'Bible translation',
    theme: 'Theme',
    themes: {system: 'Auto', light: 'Light', dark: 'Dark'},
    themeHints: {
      system: 'Follows your phone',
      light: 'Always light',
      dark: 'Always dark',
    },
  },
  data: {
    section: 'Privacy and storage',
    backup: 'Your data',
    backupHint: 'Export, import or erase\n{{lastExport}}',
    downloads: 'Downloads',
    noDownloads: 'Nothing downloaded yet',
    usage_one: '{{count}} download uses {{size}}',
    usage_other: '{{count}} downloads use {{size}}',
  },
  about: {
    section: 'About',
    privacy: 'Privacy policy',
    guidelines: 'Community guidelines',
    credits: 'Credits',
    contact: 'Contact us',
    version: 'Horeb {{version}}',
    healthNotice:
      'No clinician has reviewed the health text in this app. It is not medical advice: talk to your doctor before you fast from food.',
  },
  // docs/privacy.md maps these statements to the code that keeps them true.
  privacy: {
    eyebrow: 'In plain words',
    summaryTitle: 'Your journal stays with you',
    summary:
      'Horeb has no ads, analytics or crash reporting, and we don’t sell your data. You need an account only for the feed and groups.',
    phone: {
      title: 'What stays on your phone',
      paragraphs: [
        'Your journal, check-ins, intentions, reflections, fasting history, reading history, recent Bible searches, highlights and bookmarks are stored on this phone. Horeb never sends them to us, and keeps them out of your phone’s own backups.',
        'They leave only when you export or share them yourself. An exported file is not encrypted. The journal lock hides your writing behind your phone’s passcode or biometrics, but adds no encryption of its own.',
      ],
    },
    guest: {
      title: 'Without an account',
      paragraphs: [
        'Horeb goes online only for Bibles, study material and audio. It asks for the latest list when you open Downloads or Worship, and fetches what you download or play. Near the end of a hymn, it also downloads the one that plays next.',
        'These requests carry no name or account, even when you are signed in. Like any website, the server sees your IP address and which file was asked for.',
      ],
    },
    account: {
      title: 'With an account',
      paragraphs: [
        'Google’s Firebase runs our accounts and server, which may be outside your country. It holds your email, a protected form of your password, your display name, your country if you give one, and your sharing choice. It also sees your IP address. You must be 16 or older.',
        'We store your groups, any note you post as a leader, the posts you pray for or report, counters that limit abuse, and whether your account is suspended. While you share a fast or link it to a group, we also store its plan, its start, pause and rest times, and the message you chose to post. Afterward we keep an ID and the posting times of your most recent ones. We use these only to run the feed and groups and keep them safe.',
      ],
    },
    others: {
      title: 'What other people see',
      paragraphs: [
        'When you share a fast, anyone signed in can see your display name, country, plan, day and message. That shows that you practice a faith, so share only if it is safe for you. The post goes when the fast ends, when you stop sharing, or a day after Horeb last went online.',
        'People in your groups see your display name. If a leader removes you, they still see that name, so that they can let you back in. If you link a fast, their phones receive its fasting times, to show which day you are on. Nobody else in the app sees your email, or who prayed for or reported a post.',
        'When a post is reported, our moderators can read a copy of it, even after it leaves the feed.',
      ],
    },
    permissions: {
      title: 'Permissions',
      paragraphs: [
        'Reminders are made on your phone and never hold your private text. Your phone checks your face, fingerprint or passcode, and tells Horeb only whether it matched. Horeb doesn’t use your location, contacts, camera or microphone.',
        'Reading aloud passes the Bible text to your phone’s own voice service.',
      ],
    },
    control: {
      title: 'Taking or deleting your data',
      paragraphs: [
        'In Settings, Your data exports what is on this phone, with your profile, or erases it. Erasing also takes your fast out of the feed and your group, once you are online.',
        'Signing out takes your fast out of the feed and your group, and clears this phone’s copy of them. If you are offline, the post goes within a day, and your group sees the fast until its planned end. Your account stays, and so do the journal and fasts on this phone.',
        'Delete account removes your sign-in, profile, posts, prayers, reports and memberships from the server. A marker with your account’s ID is kept for a day to finish the job. What is on your phone stays until you erase it.',
      ],
    },
    operator: {
      title: 'Who we are',
      paragraphs: [
        'Horeb is run by {{name}}, who is responsible for the data described here.',
        '{{address}}',
        'Write to {{email}} with any question about your data.',
      ],
    },
  },
  credits: {
    eyebrow: 'With thanks',
    scripture: {
      title: 'Scripture and study',
      items: [
        {
          name: 'World English Bible',
          credit:
            'From eBible.org. Public domain. The name is a trademark of eBible.org.',
        },
        {
          name: 'King James Version',
          credit:
            'The 1769 text, from eBible.org. Public domain outside the United Kingdom.',
        },
        {name: 'Reina-Valera 1909', credit: 'From eBible.org. Public domain.'},
        {
          name: 'Nave’s Topical Bible',
          credit:
            'By Orville J. Nave, from the CrossWire Bible Society. Public domain.',
        },
      ],
    },
    writing: {
      title: 'Writing',
      items: [
        {
          name: 'Devotionals, prayers, prompts and articles',
          credit:
            'Written for Horeb with an AI model. No clinician has reviewed the health text.',
        },
      ],
    },
    audio: {
      title: 'Audio',
      items: [
        {
          name: 'Hymn tunes',
          credit:
            'Public domain, arranged for Horeb and compared with the Open Hymnal Project’s scores. Each track names its tune.',
        },
        {
          name: 'Instrument sounds',
          credit: 'FluidR3 GM, © Frank Wen and Toby Smithe. MIT License.',
        },
        {
          name: 'Synthesized voice',
          credit:
            'CMU ARCTIC SLT with Festival and HTS, © Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology.',
        },
      ],
    },
    fonts: {
      title: 'Fonts and icons',
      items: [
        {
          name: 'Inter',
          credit: '© The Inter Project Authors. SIL Open Font License 1.1.',
        },
        {
          name: 'Lora',
          credit: '© The Lora Project Authors. SIL Open Font License 1.1.',
        },
        {
          name: 'Atkinson Hyperlegible',
          credit: '© Braille Institute of America. SIL Open Font License 1.1.',
        },
        {name: 'Ionicons', credit: '© Ionic. MIT License.'},
      ],
    },
    software: {
      title: 'Open-source software',
      items: [
        {
          name: 'MIT License',
          credit:
            'React, React Native, Expo, Reanimated, Gesture Handler, React Native Screens, React Native SVG, FlashList, Bottom Sheet, TanStack Query, Zustand, Zod, React Hook Form, i18next, date-fns, Bible Passage Reference Parser, Obscenity and others.',
        },
        {
          name: 'Apache License 2.0',
          credit: 'Firebase JavaScript SDK, © Google.',
        },
        {
          name: 'Public domain',
          credit: 'SQLite and the IANA time zone database.',
        },
      ],
    },
  },
} as const;
