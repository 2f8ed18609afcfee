export type Instrument = 'piano' | 'harp' | 'guitar' | 'flute' | 'strings';

/** The instrumentation of one section of a score. */
export interface Voicing {
  melody: Instrument;
  accompaniment: 'piano' | 'harp' | 'guitar';
  pattern: 'chords' | 'arpeggio';
  /** Transposes the melody up by 12 semitones. */
  isOctaveUp?: boolean;
  /** Adds sustained strings below the melody. */
  hasPad?: boolean;
}

/** `introduction`, `melody` and `ending` use the notation of `parseLeadSheet`. */
export interface Arrangement {
  tuneCredit: string;
  beatsPerBar: number;
  beatsPerMinute: number;
  introduction: string;
  melody: string;
  ending: string;
  verses: [Voicing, ...Voicing[]];
}

export interface Recording {
  /** Name of a file in sources/recordings/, in any format that ffmpeg decodes. */
  fileName: string;
  credit: string;
}

interface BaseSource {
  id: string;
  title: string;
  /** OSIS reference of the passage shown with the track. */
  reference: string;
}

export interface HymnSource extends BaseSource {
  kind: 'music';
  /** The author and year of the hymn's words. */
  author: string;
  year: number;
  meditation: string;
  audio: Arrangement | Recording;
}

export interface PrayerParagraph {
  text: string;
  /** Overrides the default silence after the paragraph. */
  pauseSec?: number;
}

/** The music below a synthesized voice; `progression` is a 4/4 lead sheet that loops. */
export interface Backing {
  progression: string;
  instrument: Voicing['accompaniment'];
}

export interface PrayerSource extends BaseSource {
  kind: 'prayer';
  paragraphs: PrayerParagraph[];
  audio: Backing | Recording;
}

export type TrackSource = HymnSource | PrayerSource;

export function isRecording(audio: TrackSource['audio']): audio is Recording {
  return 'fileName' in audio;
}
