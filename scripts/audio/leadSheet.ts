export interface Note {
  /** MIDI note number; C4 is 60. */
  pitch: number;
  startBeat: number;
  durationBeats: number;
}

export interface Chord {
  symbol: string;
  pitchClasses: number[];
  bassPitchClass: number;
}

/** The extent of a chord within one bar. */
export interface ChordSpan extends Chord {
  startBeat: number;
  durationBeats: number;
}

export interface LeadSheet {
  notes: Note[];
  chordSpans: ChordSpan[];
  beatCount: number;
}

const CHORD_INTERVALS: Record<string, number[]> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  '7': [0, 4, 7, 10],
  m7: [0, 3, 7, 10],
  maj7: [0, 4, 7, 11],
  add9: [0, 2, 4, 7],
  sus4: [0, 5, 7],
};
const CHORD_PATTERN = /^\[([A-G][#b]?)([a-z0-9]*)(?:\/([A-G][#b]?))?\]$/;
const NOTE_PATTERN = /^(?:([A-G][#b]?)(\d)|r|(~))(?::(\d*\.?\d+))?$/;

function getSemitoneOffset(noteName: string): number {
  const naturalOffset = 'C.D.EF.G.A.B'.indexOf(noteName.charAt(0));
  if (noteName.endsWith('#')) return naturalOffset + 1;
  return noteName.endsWith('b') ? naturalOffset - 1 : naturalOffset;
}

function parseChord(token: string): Chord {
  const [, root, quality = '', bass] = CHORD_PATTERN.exec(token) ?? [];
  const intervals = CHORD_INTERVALS[quality];
  if (!root || !intervals) throw new Error(`Invalid chord token "${token}"`);
  return {
    symbol: token,
    pitchClasses: intervals.map(
      interval => (getSemitoneOffset(root) + interval + 12) % 12,
    ),
    bassPitchClass: (getSemitoneOffset(bass ?? root) + 12) % 12,
  };
}

/**
 * Parses bars separated by `|`. A token is a chord (`[Eb]`, `[Cm7]`, `[Bb/D]`),
 * a note (`G4`), a rest (`r`) or a tie that extends the previous note (`~`).
 * The last three take a duration in beats (`G4:1.5`), which defaults to 1.
 * Every bar starts with a chord.
 */
export function parseLeadSheet(text: string, beatsPerBar: number): LeadSheet {
  const notes: Note[] = [];
  const chordSpans: ChordSpan[] = [];
  let currentBeat = 0;

  for (const bar of text.split('|').map(barText => barText.trim())) {
    const barStartBeat = currentBeat;
    let chordSpan: ChordSpan | undefined;

    for (const token of bar.split(/\s+/)) {
      if (token.startsWith('[')) {
        const chord = parseChord(token);
        chordSpan = {...chord, startBeat: currentBeat, durationBeats: 0};
        chordSpans.push(chordSpan);
        continue;
      }
      const match = NOTE_PATTERN.exec(token);
      if (!match) throw new Error(`Invalid note token "${token}"`);
      if (!chordSpan) throw new Error(`Bar "${bar}" must start with a chord`);

      const [, noteName, octave, tie, duration = '1'] = match;
      const durationBeats = Number(duration);
      if (noteName) {
        const pitch = getSemitoneOffset(noteName) + 12 * (Number(octave) + 1);
        notes.push({pitch, startBeat: currentBeat, durationBeats});
      } else if (tie) {
        const tiedNote = notes.at(-1);
        if (!tiedNote) throw new Error(`Tie in "${bar}" must follow a note`);
        tiedNote.durationBeats += durationBeats;
      }
      chordSpan.durationBeats += durationBeats;
      currentBeat += durationBeats;
    }

    const barBeatCount = currentBeat - barStartBeat;
    if (barBeatCount !== beatsPerBar) {
      throw new Error(
        `Bar "${bar}" must have ${beatsPerBar} beats, received ${barBeatCount}`,
      );
    }
  }
  return {notes, chordSpans, beatCount: currentBeat};
}

/** Returns the notes that sound during any part of `span`. */
export function getOverlappingNotes(notes: Note[], span: ChordSpan): Note[] {
  return notes.filter(
    note =>
      note.startBeat < span.startBeat + span.durationBeats &&
      note.startBeat + note.durationBeats > span.startBeat,
  );
}
