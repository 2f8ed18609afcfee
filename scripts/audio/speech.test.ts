import {splitSentences} from './speech';

describe('splitSentences', () => {
  it('applies pauseSec only after the last sentence of a paragraph', () => {
    expect(splitSentences([{text: 'Be still. Listen.', pauseSec: 9}])).toEqual([
      {text: 'Be still.', pauseSec: 1},
      {text: 'Listen.', pauseSec: 9},
    ]);
  });

  it('converts typographic punctuation to ASCII', () => {
    expect(splitSentences([{text: 'Say “I’m here.”'}])).toMatchObject([
      {text: "Say I'm here."},
    ]);
  });
});
