import type {Note} from './leadSheet';

export interface MidiNote extends Note {
  velocity: number;
}

export interface MidiPart {
  /** Zero-based General MIDI program number. */
  program: number;
  /** Controller values from 0 to 127. */
  volume: number;
  pan: number;
  notes: MidiNote[];
}

export interface TempoChange {
  startBeat: number;
  beatsPerMinute: number;
}

export interface Score {
  parts: MidiPart[];
  tempoChanges: TempoChange[];
  beatCount: number;
}

interface MidiEvent {
  beat: number;
  bytes: number[];
}

const TICKS_PER_BEAT = 480;
const PERCUSSION_CHANNEL = 9;
const REVERB_SEND = 90;

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const VOLUME_CONTROLLER = 7;
const PAN_CONTROLLER = 10;
const REVERB_CONTROLLER = 91;
const SET_TEMPO = [0xff, 0x51, 3];
const END_OF_TRACK = [0xff, 0x2f, 0];

function encodeInteger(value: number, byteCount: number): number[] {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeUIntBE(value, 0, byteCount);
  return [...buffer];
}

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) {
    bytes.unshift((rest & 0x7f) | 0x80);
  }
  return bytes;
}

function encodeChunk(type: string, bytes: number[]): number[] {
  return [...Buffer.from(type), ...encodeInteger(bytes.length, 4), ...bytes];
}

function createPartEvents(part: MidiPart, partIndex: number): MidiEvent[] {
  const channel = partIndex < PERCUSSION_CHANNEL ? partIndex : partIndex + 1;
  const setupEvents = [
    [PROGRAM_CHANGE | channel, part.program],
    [CONTROL_CHANGE | channel, VOLUME_CONTROLLER, part.volume],
    [CONTROL_CHANGE | channel, PAN_CONTROLLER, part.pan],
    [CONTROL_CHANGE | channel, REVERB_CONTROLLER, REVERB_SEND],
  ].map(bytes => ({beat: 0, bytes}));
  const noteOffEvents = part.notes.map(note => ({
    beat: note.startBeat + note.durationBeats,
    bytes: [NOTE_OFF | channel, note.pitch, 0],
  }));
  const noteOnEvents = part.notes.map(note => ({
    beat: note.startBeat,
    bytes: [NOTE_ON | channel, note.pitch, Math.round(note.velocity)],
  }));
  // On an equal tick, note-off must precede note-on or it mutes a repeated pitch.
  return [...setupEvents, ...noteOffEvents, ...noteOnEvents];
}

/** Encodes `score` as a format 0 Standard MIDI File, one channel per part. */
export function encodeMidi(score: Score): Buffer {
  const tempoEvents = score.tempoChanges.map(change => ({
    beat: change.startBeat,
    bytes: [
      ...SET_TEMPO,
      ...encodeInteger(Math.round(60_000_000 / change.beatsPerMinute), 3),
    ],
  }));
  const events = [
    ...tempoEvents,
    ...score.parts.flatMap(createPartEvents),
    {beat: score.beatCount, bytes: END_OF_TRACK},
  ]
    .map(({beat, bytes}) => ({tick: Math.round(beat * TICKS_PER_BEAT), bytes}))
    .sort((first, second) => first.tick - second.tick);

  const trackBytes = events.flatMap(({tick, bytes}, index) => [
    ...encodeVariableLength(tick - (events[index - 1]?.tick ?? 0)),
    ...bytes,
  ]);
  const [format, trackCount] = [0, 1];
  const headerBytes = [format, trackCount, TICKS_PER_BEAT].flatMap(value =>
    encodeInteger(value, 2),
  );
  return Buffer.from([
    ...encodeChunk('MThd', headerBytes),
    ...encodeChunk('MTrk', trackBytes),
  ]);
}
