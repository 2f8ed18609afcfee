import {createArpeggioNotes, createChordNotes} from './accompaniment';
import {arrangeHymn} from './arrange';
import {getOverlappingNotes, parseLeadSheet} from './leadSheet';
import {HYMNS} from './sources/hymns';
import {isRecording} from './trackSource';

const arrangements = HYMNS.flatMap(({id, audio}) =>
  isRecording(audio) ? [] : {id, arrangement: audio},
);

describe.each(arrangements)('the arrangement of $id', ({arrangement}) => {
  const {introduction, melody, ending, beatsPerBar} = arrangement;
  const sheet = parseLeadSheet(
    [introduction, melody, ending].join('|'),
    beatsPerBar,
  );

  it('has a chord tone in the melody on every chord change and strong beat', () => {
    const strongBeatInterval = beatsPerBar === 4 ? 2 : beatsPerBar;
    const dissonantSpans = sheet.chordSpans.filter(span =>
      getOverlappingNotes(sheet.notes, span).some(
        note =>
          (note.startBeat <= span.startBeat ||
            note.startBeat % strongBeatInterval === 0) &&
          !span.pitchClasses.includes(note.pitch % 12),
      ),
    );

    expect(dissonantSpans).toEqual([]);
  });

  it('keeps the accompaniment below the melody', () => {
    const notes = [...createChordNotes(sheet), ...createArpeggioNotes(sheet)];
    const crossedSpans = sheet.chordSpans.filter(span => {
      const getPitches = spanNotes =>
        getOverlappingNotes(spanNotes, span).map(note => note.pitch);
      return (
        Math.max(...getPitches(notes)) >= Math.min(...getPitches(sheet.notes))
      );
    });

    expect(crossedSpans).toEqual([]);
  });

  it('ends every part of the last chord on the same beat', () => {
    const {parts} = arrangeHymn(arrangement);
    const notes = parts.flatMap(part => part.notes);
    const lastBeat = Math.max(...notes.map(note => note.startBeat));
    const endBeats = notes
      .map(note => (note.startBeat + note.durationBeats).toFixed(3))
      .filter(endBeat => Number(endBeat) > lastBeat);

    expect(new Set(endBeats).size).toBe(1);
  });
});
