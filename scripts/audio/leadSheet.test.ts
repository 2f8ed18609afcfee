import {parseLeadSheet} from './leadSheet';

describe('parseLeadSheet', () => {
  it('returns the MIDI pitch, start and duration of each note', () => {
    expect(parseLeadSheet('[C] C4:1.5 F#4:.5 r Bb3', 4).notes).toEqual([
      {pitch: 60, startBeat: 0, durationBeats: 1.5},
      {pitch: 66, startBeat: 1.5, durationBeats: 0.5},
      {pitch: 58, startBeat: 3, durationBeats: 1},
    ]);
  });

  it('extends a tied note across the bar line', () => {
    expect(parseLeadSheet('[C] G4:3 | [G] ~:2 r', 3).notes).toEqual([
      {pitch: 67, startBeat: 0, durationBeats: 5},
    ]);
  });

  it('returns the pitch classes and bass of a slash chord', () => {
    expect(parseLeadSheet('[Fm7/Ab] r:3', 3).chordSpans).toMatchObject([
      {pitchClasses: [5, 8, 0, 3], bassPitchClass: 8},
    ]);
  });

  it.each([
    ['[C] C4:2', 'must have 3 beats, received 2'],
    ['C4:3', 'must start with a chord'],
    ['[Cfoo] C4:3', 'Invalid chord token "[Cfoo]"'],
    ['[C] H4:3', 'Invalid note token "H4:3"'],
    ['[C] ~:3', 'must follow a note'],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(() => parseLeadSheet(text, 3)).toThrow(expectedMessage);
  });
});
