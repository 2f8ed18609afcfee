import {
  createArpeggioNotes,
  createChordNotes,
  createPadNotes,
} from './accompaniment';
import {parseLeadSheet, type LeadSheet, type Note} from './leadSheet';
import type {MidiPart, Score, TempoChange} from './midi';
import type {Arrangement, Backing, Instrument, Voicing} from './trackSource';

type Role = 'melody' | 'accompaniment' | 'pad';

interface Section {
  sheet: LeadSheet;
  voicing: Voicing;
}

interface InstrumentSettings {
  program: number;
  volume: number;
  /** Velocity multiplier for a melody that is transposed up an octave. */
  octaveUpFactor: number;
}

/** `volume` and `octaveUpFactor` equalize the loudness of the FluidR3 programs. */
const INSTRUMENTS: Record<Instrument, InstrumentSettings> = {
  piano: {program: 0, volume: 104, octaveUpFactor: 1.15},
  guitar: {program: 24, volume: 96, octaveUpFactor: 1.2},
  harp: {program: 46, volume: 98, octaveUpFactor: 1.35},
  strings: {program: 48, volume: 76, octaveUpFactor: 0.9},
  flute: {program: 73, volume: 70, octaveUpFactor: 0.87},
};

const ROLES: Record<Role, {velocity: number; pan: number}> = {
  melody: {velocity: 66, pan: 64},
  accompaniment: {velocity: 37, pan: 48},
  pad: {velocity: 31, pan: 80},
};

const PHRASE_BEATS = 12;
const RITARDANDO_FACTORS = [0.97, 0.94, 0.9, 0.86];
const REVERB_TAIL_BEATS = 1;
const BACKING_BEATS_PER_MINUTE = 50;

/** Returns a velocity multiplier: an arch over the section, and a smaller one per phrase. */
function getDynamicFactor(beat: number, beatCount: number): number {
  const sectionArch = Math.sin((Math.PI * beat) / beatCount);
  const phraseArch = Math.abs(Math.sin((Math.PI * beat) / PHRASE_BEATS));
  return 0.9 + 0.12 * sectionArch + 0.05 * phraseArch;
}

function createLayers({sheet, voicing}: Section): [Role, Instrument, Note[]][] {
  const melodyNotes = sheet.notes.map(note => ({
    ...note,
    pitch: note.pitch + (voicing.isOctaveUp ? 12 : 0),
  }));
  const voicedSheet = {...sheet, notes: melodyNotes};
  const createAccompanimentNotes =
    voicing.pattern === 'arpeggio' ? createArpeggioNotes : createChordNotes;
  return [
    ['melody', voicing.melody, melodyNotes],
    [
      'accompaniment',
      voicing.accompaniment,
      createAccompanimentNotes(voicedSheet),
    ],
    ['pad', 'strings', voicing.hasPad ? createPadNotes(voicedSheet) : []],
  ];
}

/** Concatenates `sections`, with a ritardando over the last beats of each. */
function createScore(sections: Section[], beatsPerMinute: number): Score {
  const parts = new Map<string, MidiPart>();
  const tempoChanges: TempoChange[] = [];
  let offsetBeats = 0;

  for (const section of sections) {
    const {beatCount} = section.sheet;
    for (const [role, instrument, notes] of createLayers(section)) {
      const {velocity, pan} = ROLES[role];
      const {program, volume, octaveUpFactor} = INSTRUMENTS[instrument];
      const isOctaveUp = role === 'melody' && section.voicing.isOctaveUp;
      const baseVelocity = isOctaveUp ? velocity * octaveUpFactor : velocity;
      const key = `${role}:${instrument}`;
      const part = parts.get(key) ?? {program, volume, pan, notes: []};
      parts.set(key, part);
      for (const note of notes) {
        part.notes.push({
          ...note,
          startBeat: offsetBeats + note.startBeat,
          velocity: baseVelocity * getDynamicFactor(note.startBeat, beatCount),
        });
      }
    }

    tempoChanges.push({startBeat: offsetBeats, beatsPerMinute});
    offsetBeats += beatCount;
    for (const [index, factor] of RITARDANDO_FACTORS.entries()) {
      tempoChanges.push({
        startBeat: offsetBeats - RITARDANDO_FACTORS.length + index,
        beatsPerMinute: beatsPerMinute * factor,
      });
    }
  }
  return {
    parts: [...parts.values()],
    tempoChanges,
    beatCount: offsetBeats + REVERB_TAIL_BEATS,
  };
}

/** Returns the introduction, each verse and the ending as one score. */
export function arrangeHymn(arrangement: Arrangement): Score {
  const {beatsPerBar, verses} = arrangement;
  const createSection = (text: string, voicing: Voicing): Section => ({
    sheet: parseLeadSheet(text, beatsPerBar),
    voicing,
  });
  const [firstVerse] = verses;
  const lastVerse = verses.at(-1) ?? firstVerse;
  return createScore(
    [
      createSection(arrangement.introduction, {
        ...firstVerse,
        melody: firstVerse.accompaniment,
      }),
      ...verses.map(voicing => createSection(arrangement.melody, voicing)),
      createSection(arrangement.ending, {...lastVerse, pattern: 'chords'}),
    ],
    arrangement.beatsPerMinute,
  );
}

/** Returns `backing.progression` looped for at least `durationSec`. */
export function arrangeBacking(backing: Backing, durationSec: number): Score {
  const sheet = parseLeadSheet(backing.progression, 4);
  const loopSec = (sheet.beatCount * 60) / BACKING_BEATS_PER_MINUTE;
  const sections = Array.from(
    {length: Math.ceil(durationSec / loopSec)},
    (_, index): Section => ({
      sheet,
      voicing: {
        melody: backing.instrument,
        accompaniment: backing.instrument,
        pattern: index % 2 === 0 ? 'chords' : 'arpeggio',
        hasPad: true,
      },
    }),
  );
  return createScore(sections, BACKING_BEATS_PER_MINUTE);
}
