import {getDayOfYear, type LocalDate} from '@/lib/dates/localDate';

/** OSIS references of single verses about stillness and waiting. */
const QUIET_VERSES = [
  'Ps.46.10',
  'Matt.11.28',
  'Ps.62.5',
  'Ps.130.5',
  'Lam.3.26',
  'Ps.27.14',
  'Ps.143.8',
  'Ps.73.26',
  'Ps.19.14',
  'Ps.16.11',
  'Ps.145.18',
] as const;

export function getQuietVerse(date: LocalDate): string {
  return (
    QUIET_VERSES[getDayOfYear(date) % QUIET_VERSES.length] ?? QUIET_VERSES[0]
  );
}
