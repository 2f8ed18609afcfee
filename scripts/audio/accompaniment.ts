import {
  getOverlappingNotes,
  type ChordSpan,
  type LeadSheet,
  type Note,
} from './leadSheet';

const LOWEST_BASS_PITCH = 40; // E2
const LOWEST_INNER_PITCH = 50; // D3; closer intervals below it are indistinct.
const HIGHEST_INNER_PITCH = 67; // G4
const INNER_VOICE_COUNT = 3;
const ARPEGGIO_STEP_BEATS = 0.5;
/** Indexes into the voicing for successive arpeggio steps; 0 is the bass. */
const ARPEGGIO_INDEXES = [0, 1, 2, 3, 2, 1, 2, 1];
const CHORD_ROLL_BEATS = 0.04;

/** Returns ascending pitches: the bass, then chord tones below `melodyNotes`. */
function voiceChord(span: ChordSpan, melodyNotes: Note[]): number[] {
  const bassPitch =
    LOWEST_BASS_PITCH + ((span.bassPitchClass + 48 - LOWEST_BASS_PITCH) % 12);
  const melodyPitches = getOverlappingNotes(melodyNotes, span).map(
    note => note.pitch,
  );
  const highestPitch = Math.min(
    HIGHEST_INNER_PITCH,
    ...melodyPitches.map(pitch => pitch - 2),
  );
  const lowestPitch = Math.max(LOWEST_INNER_PITCH, bassPitch + 3);

  const innerPitches: number[] = [];
  for (let pitch = highestPitch; pitch >= lowestPitch; pitch--) {
    const isChordTone = span.pitchClasses.includes(pitch % 12);
    const formsSemitone = innerPitches.includes(pitch + 1);
    if (isChordTone && !formsSemitone) innerPitches.unshift(pitch);
  }
  return [bassPitch, ...innerPitches.slice(-INNER_VOICE_COUNT)];
}

/** Returns one chord per span, rolled upward and sustained to the span's end. */
export function createChordNotes(sheet: LeadSheet): Note[] {
  return sheet.chordSpans.flatMap(span =>
    voiceChord(span, sheet.notes).map((pitch, index) => ({
      pitch,
      startBeat: span.startBeat + index * CHORD_ROLL_BEATS,
      durationBeats: span.durationBeats - index * CHORD_ROLL_BEATS,
    })),
  );
}

/** Returns broken chords; a note sustains until its pitch repeats or the span ends. */
export function createArpeggioNotes(sheet: LeadSheet): Note[] {
  return sheet.chordSpans.flatMap(span => {
    const voicing = voiceChord(span, sheet.notes);
    const stepCount = span.durationBeats / ARPEGGIO_STEP_BEATS;
    // A voicing with fewer than 4 pitches leaves rests at the missing indexes.
    const pitches = ARPEGGIO_INDEXES.slice(0, stepCount).map(
      index => voicing[index],
    );
    return pitches.flatMap((pitch, step) => {
      if (pitch === undefined) return [];
      const repeatStep = pitches.indexOf(pitch, step + 1);
      const endStep = repeatStep === -1 ? stepCount : repeatStep;
      return {
        pitch,
        startBeat: span.startBeat + step * ARPEGGIO_STEP_BEATS,
        durationBeats: (endStep - step) * ARPEGGIO_STEP_BEATS,
      };
    });
  });
}

/** Returns sustained chords in which tones common to adjacent spans are tied. */
export function createPadNotes(sheet: LeadSheet): Note[] {
  const notes: Note[] = [];
  for (const span of sheet.chordSpans) {
    const {startBeat, durationBeats} = span;
    for (const pitch of voiceChord(span, sheet.notes)) {
      const commonTone = notes.find(
        note =>
          note.pitch === pitch &&
          note.startBeat + note.durationBeats === startBeat,
      );
      if (commonTone) commonTone.durationBeats += durationBeats;
      else notes.push({pitch, startBeat, durationBeats});
    }
  }
  return notes;
}
