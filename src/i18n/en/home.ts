export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  settings: 'Settings',
  shortcuts: {worship: 'Worship', learn: 'Learn', history: 'History'},
} as const;
