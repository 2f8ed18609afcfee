export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  tile: 14,
  field: 16,
  button: 18,
  card: 22,
  sheet: 28,
  pill: 999,
} as const;

export const SCREEN_PADDING = SPACING.xl;
const MAX_CONTENT_WIDTH = 720;
export const MIN_TOUCH_TARGET = 48;
export const MOTION_DURATION_MS = 250;

/** Centers a column of content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
