export type ColorScheme = 'light' | 'dark';
export type Tone = 'primary' | 'amber' | 'emerald' | 'rose' | 'sky';

/** The header is dark in both schemes, so what sits on it does not vary. */
const HEADER_COLORS = {
  onHeader: '#ffffff',
  onHeaderSecondary: '#e0e7ff',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  headerTrack: 'rgba(10, 13, 26, 0.4)',
  headerButton: '#ffffff',
  onHeaderButton: '#312e81',
  ringProgress: '#fbbf24',
};

const LIGHT_COLORS = {
  ...HEADER_COLORS,
  background: '#f8f9fc',
  surface: '#ffffff',
  sheet: '#f8f9fc',
  border: '#e2e8f0',
  switchTrack: '#808ea3',
  switchThumb: '#ffffff',
  scrim: 'rgba(10, 13, 26, 0.55)',
  text: '#0f172a',
  textSecondary: '#475569',
  textTertiary: '#64748b',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryTint: '#eef2ff',
  amber: '#b45309',
  amberTint: '#fef3c7',
  emerald: '#047857',
  emeraldTint: '#d1fae5',
  rose: '#be123c',
  roseTint: '#ffe4e6',
  sky: '#0369a1',
  skyTint: '#e0f2fe',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  headerGradient: readonly [string, string, string];
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    headerGradient: ['#1e1b4b', '#3730a3', '#6d28d9'],
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...HEADER_COLORS,
      background: '#0a0d1a',
      surface: '#1a1d2e',
      sheet: '#121525',
      border: '#2a3047',
      switchTrack: '#64748b',
      switchThumb: '#ffffff',
      scrim: 'rgba(0, 0, 0, 0.65)',
      text: '#f8fafc',
      textSecondary: '#cbd5e1',
      textTertiary: '#94a3b8',
      primary: '#a5b4fc',
      onPrimary: '#1e1b4b',
      primaryTint: '#262a52',
      amber: '#fbbf24',
      amberTint: '#3a2c14',
      emerald: '#34d399',
      emeraldTint: '#10342d',
      rose: '#fda4af',
      roseTint: '#3d1a29',
      sky: '#7dd3fc',
      skyTint: '#12304a',
    },
    headerGradient: ['#0f0a1e', '#1e1b4b', '#4c1d95'],
  },
};

/** Gradients for plan covers and artwork. White text is readable on each, in both schemes. */
export const COVER_GRADIENTS: Record<Tone, readonly [string, string]> = {
  primary: ['#4338ca', '#1e1b4b'],
  amber: ['#b45309', '#78350f'],
  emerald: ['#047857', '#064e3b'],
  rose: ['#be123c', '#701a75'],
  sky: ['#0369a1', '#1e3a8a'],
};
