import type {HymnSource} from '../trackSource';

export const HYMNS: HymnSource[] = [
  {
    kind: 'music',
    id: 'be-thou-my-vision',
    title: 'Be Thou My Vision',
    author: 'Old Irish, translated by Mary Byrne and Eleanor Hull',
    year: 1912,
    reference: 'Ps.73.25-Ps.73.26',
    meditation:
      'A fast clears a little space, and many things rush in to fill it. This old Irish prayer asks for God himself. Notice what has held your attention today, and turn gently back to him.',
    audio: {
      tuneCredit: 'Slane, traditional Irish',
      beatsPerBar: 3,
      beatsPerMinute: 76,
      introduction: '[F] A4:2 C5 | [Bb] D5:2 C5 | [Csus4] G4:3',
      melody: `[F] r:3 |
        [F] F4 F4 G4:.5 F4:.5 | [Bb] D4 [F/A] C4 C4:.5 D4:.5 | [Dm] F4 F4 [C] G4 | [F] A4:3 |
        [C] G4 G4 G4 | [Gm7] G4 A4 C5 | [Bb] D5 [F/A] C5 A4 | [C] C5:3 |
        [Bb] D5 D5:.5 E5:.5 F5:.5 E5:.5 | [Dm] D5 [Am] C5 A4 | [F/A] C5 F4 [Am] E4 | [Bb] D4:2 [C] C4 |
        [F] F4 A4 C5 | [Dm7] D5:.5 C5:.5 A4 F4:.5 A4:.5 | [Gm7] G4 [Bb] F4 F4 | [F] F4:3`,
      ending: '[Dm] A4:2 F4 | [Bb] D4:2 F4 | [F] F4:3',
      verses: [
        {melody: 'harp', accompaniment: 'harp', pattern: 'chords'},
        {melody: 'flute', accompaniment: 'harp', pattern: 'arpeggio'},
        {
          melody: 'flute',
          accompaniment: 'guitar',
          pattern: 'arpeggio',
          isOctaveUp: true,
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'amazing-grace',
    title: 'Amazing Grace',
    author: 'John Newton',
    year: 1779,
    reference: 'Eph.2.8-Eph.2.9',
    meditation:
      'You are not fasting to earn anything. Grace reached you before you thought to look for it. Remember one place where God met you along the way, and thank him for it.',
    audio: {
      tuneCredit: 'New Britain, James Carrell and David Clayton, 1831',
      beatsPerBar: 3,
      beatsPerMinute: 72,
      introduction: '[G] B4:2 D5 | [Em7] B4:2 G4 | [C] G4:2 [D] A4',
      melody: `[G] r:2 D4 |
        [G] G4:2 B4:.5 G4:.5 | [G/B] B4:2 A4 | [C] G4:2 E4 | [G] D4:2 D4 |
        [Em] G4:2 B4:.5 G4:.5 | [G/B] B4:2 [Am7] A4 | [Dsus4] D5:3 | [D] ~:2 B4 |
        [G] D5:1.5 B4:.5 D5:.5 B4:.5 | [G/B] G4:2 D4 | [C] E4:1.5 G4:.5 G4:.5 E4:.5 | [G] D4:2 D4 |
        [Em] G4:2 B4:.5 G4:.5 | [G/D] B4:2 [D7] A4 | [C/G] G4:3 | [G] ~:2 r`,
      ending: '[Em] B4:2 G4 | [C] E4:2 G4 | [G] G4:3',
      verses: [
        {melody: 'piano', accompaniment: 'piano', pattern: 'chords'},
        {melody: 'strings', accompaniment: 'piano', pattern: 'arpeggio'},
        {
          melody: 'piano',
          accompaniment: 'harp',
          pattern: 'arpeggio',
          isOctaveUp: true,
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'i-need-thee-every-hour',
    title: 'I Need Thee Every Hour',
    author: 'Annie Sherwood Hawks',
    year: 1872,
    reference: 'Heb.4.15-Heb.4.16',
    meditation:
      'Hunger tells the truth: we cannot keep ourselves going. There is no shame in that. You do not have to carry the whole fast right now. Ask for help with this one hour.',
    audio: {
      tuneCredit: 'I Need Thee Every Hour, Robert Lowry, 1872',
      beatsPerBar: 3,
      beatsPerMinute: 68,
      introduction: '[G] D5:2 B4 | [C] C5:2 G4 | [Dsus4] A4:3',
      melody: `[G] r:2 G4 |
        [G] B4:1.5 A4:.5 G4:.5 F#4:.5 | [Em] G4:2 G4 | [C] G4:1.5 A4:.5 G4:.5 E4:.5 | [G/B] D4:2 D4 |
        [D] A4:1.5 B4:.5 A4:.5 D4:.5 | [Em] B4:2 G4 | [D/A] F#4:1.5 G4:.5 F#4:.5 [A7] E4:.5 | [D] D4:2 B4 |
        [G] B4:1.5 G4:.5 [C] C5:.5 B4:.5 | [G/D] B4 [D] A4:2 | [D/F#] A4:1.5 G4:.5 B4:.5 A4:.5 | [D] A4 [Em] G4 G4 |
        [C] G4:1.5 A4:.5 G4:.5 E4:.5 | [G/B] D4 G4 [Am7] A4 | [G/D] B4:1.5 G4:.5 [D7] A4 | [G] G4:2 r`,
      ending: '[G/B] D5:2 B4 | [C] G4:2 E4 | [G] G4:3',
      verses: [
        {melody: 'guitar', accompaniment: 'guitar', pattern: 'chords'},
        {melody: 'flute', accompaniment: 'guitar', pattern: 'arpeggio'},
        {
          melody: 'piano',
          accompaniment: 'guitar',
          pattern: 'arpeggio',
          isOctaveUp: true,
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'lord-who-throughout-these-forty-days',
    title: 'Lord, Who Throughout These Forty Days',
    author: 'Claudia F. Hernaman',
    year: 1873,
    reference: 'Matt.4.1-Matt.4.4',
    meditation:
      'Jesus went into the wilderness before you, and he was hungry there. He knows this road from the inside. Whether your fast is one meal or forty days, think of it as time in his company.',
    audio: {
      tuneCredit: 'St. Flavian, Day’s Psalter, 1563',
      beatsPerBar: 4,
      beatsPerMinute: 70,
      introduction:
        '[Dm] A4:2 F4:2 | [Bb] D5:2 [F/A] C5:2 | [Gm] Bb4:2 [C] G4:2',
      melody: `[F] r:3 F4 |
        [F] F4 [C] E4 [Dm] F4 A4 | [Gm] G4 [C] G4 [F] F4 F4 | [Bb] Bb4 [F/A] A4 [Dm] F4 [Gm] G4 | [A] A4:3 A4 |
        [Dm] A4 [Gm] Bb4 [F/A] C5 A4 | [Bb] F4 [C] G4 [F] A4 A4 | [Gm7] G4 F4 [Csus4] F4 [C] E4 | [F] F4:3 r`,
      ending: '[Dm] A4:2 [Bb] F4:2 | [Gm] G4:2 [Bb] F4:2 | [F] F4:4',
      verses: [
        {melody: 'harp', accompaniment: 'harp', pattern: 'chords'},
        {melody: 'strings', accompaniment: 'harp', pattern: 'arpeggio'},
        {
          melody: 'flute',
          accompaniment: 'piano',
          pattern: 'chords',
          isOctaveUp: true,
          hasPad: true,
        },
        {
          melody: 'piano',
          accompaniment: 'piano',
          pattern: 'arpeggio',
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'come-thou-fount',
    title: 'Come, Thou Fount of Every Blessing',
    author: 'Robert Robinson',
    year: 1758,
    reference: '1Sam.7.12',
    meditation:
      'Samuel set up a stone so that his people would remember being helped. Hearts wander, and remembering brings them home. What help would you mark with a stone today?',
    audio: {
      tuneCredit: 'Nettleton, 1812',
      beatsPerBar: 3,
      beatsPerMinute: 68,
      introduction: '[D] A4:2 F#4 | [G] B4:2 D5 | [Asus4] A4:3',
      melody: `[D] r:2 F#4:.5 E4:.5 |
        [D] D4 D4 F#4:.5 A4:.5 | [A] E4 E4 [D/F#] F#4:.5 A4:.5 | [G] B4 [D/A] A4 F#4:.5 [A] E4:.5 | [D] D4:2 F#4:.5 E4:.5 |
        [Bm] D4 D4 F#4:.5 A4:.5 | [A] E4 E4 [D/F#] F#4:.5 A4:.5 | [G] B4 [D/A] A4 F#4:.5 [A] E4:.5 | [D] D4:2 A4:.5 B4:.25 C#5:.25 |
        [Bm] D5 [F#m] C#5 B4:.5 A4:.5 | [G] B4:.5 A4:.5 [D] F#4 A4:.5 B4:.25 C#5:.25 | [Bm] D5 [F#m] C#5 [G] B4:.5 A4:.5 | [D] D5:2 F#4:.5 E4:.5 |
        [Bm] D4 D4 F#4:.5 A4:.5 | [A] E4 E4 [D/F#] F#4:.5 A4:.5 | [G] B4 [D/A] A4 F#4:.5 [A] E4:.5 | [D] D4:2 r`,
      ending: '[Bm] F#4:2 D4 | [G] B4:2 G4 | [D] F#4:3',
      verses: [
        {melody: 'piano', accompaniment: 'guitar', pattern: 'chords'},
        {
          melody: 'flute',
          accompaniment: 'guitar',
          pattern: 'arpeggio',
          isOctaveUp: true,
        },
        {
          melody: 'harp',
          accompaniment: 'piano',
          pattern: 'arpeggio',
          isOctaveUp: true,
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'it-is-well-with-my-soul',
    title: 'It Is Well with My Soul',
    author: 'Horatio G. Spafford',
    year: 1873,
    reference: 'John.14.27',
    meditation:
      'This hymn came out of deep grief, and it does not pretend otherwise. Sorrow and trust can live in the same heart. Tell God what is not well, and rest with him a while.',
    audio: {
      tuneCredit: 'Ville du Havre, Philip P. Bliss, 1876',
      beatsPerBar: 4,
      beatsPerMinute: 76,
      introduction: '[D] F#4:2 A4:2 | [G] B4:2 D5:2 | [Asus4] A4:2 [A] ~:2',
      melody: `[D] r:3 A4 |
        [D] A4:2 [Em7] G4 [D] F#4 | [Bm] F#4:2 [A] E4 F#4 | [Em] G4 B4 [A7] A4 G4 | [D] F#4:3 A4 |
        [Bm] D5:2 [F#m] C#5 [G] B4 | [Em] B4:2 [A/E] A4 [E7] G#4 | [A] A4:3 A4 | [D/F#] D5:2 D5 C#5 |
        [G] B4:2 B4 B4 | [E/G#] E5:2 [E7] E5 D5 | [A] C#5:2 [G/B] B4 [A/C#] A4 | [Bm] D5:2 [G] D5 D5 |
        [Asus4] D5:2 [A] C#5:1.5 D5:.5 | [D] D5:2 A4 A4 | [D] A4:4 | [A] ~:2 A4 A4 |
        [A7] A4:4 | [D] ~:2 F#4 A4 | [G] B4:2 [Em7] B4 D5 | [Asus4] D5:2 [A] C#5:1.5 D5:.5 | [D] D5:3 r`,
      ending: '[Bm] D5:2 [G] B4:2 | [Em7] G4:2 [G] B4:2 | [D] A4:4',
      verses: [
        {melody: 'piano', accompaniment: 'piano', pattern: 'arpeggio'},
        {
          melody: 'strings',
          accompaniment: 'harp',
          pattern: 'arpeggio',
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'holy-holy-holy',
    title: 'Holy, Holy, Holy',
    author: 'Reginald Heber',
    year: 1826,
    reference: 'Isa.6.1-Isa.6.3',
    meditation:
      'Worship was going on long before you woke, and you are welcome to join it. Set your requests down for a few minutes. Think only about who God is.',
    audio: {
      tuneCredit: 'Nicaea, John Bacchus Dykes, 1861',
      beatsPerBar: 4,
      beatsPerMinute: 76,
      introduction:
        '[D] D5:2 A4:2 | [G] B4:2 [D/F#] A4:2 | [Em7] G4:2 [A] E4:2',
      melody: `[D] r:4 |
        [D] D4 D4 [Bm] F#4 F#4 | [F#m] A4:2 [D/F#] A4:2 | [G] B4:2 [Em] B4 B4 | [D] A4:2 F#4:2 |
        [A/C#] A4:1.5 A4:.5 [D] A4 A4 | [Bm] D5:2 [A/C#] C#5 [F#m] A4 | [A/E] E4 A4 [E7] B4:1.5 A4:.5 | [A] A4:2 [A7] ~:2 |
        [D] D4 D4 [Bm] F#4 F#4 | [F#m] A4:2 [D/F#] A4:2 | [G] B4:1.5 B4:.5 [Em] B4 B4 | [D] A4:2 [A] A4:2 |
        [Bm] D5:2 [D/F#] A4 A4 | [G] B4:2 [D] F#4:2 | [Em] G4 E4 [A7] E4:1.5 D4:.5 | [D] D4:4`,
      ending: '[Bm] F#4:2 [D/F#] A4:2 | [G] B4:4 | [D] A4:4',
      verses: [
        {melody: 'strings', accompaniment: 'piano', pattern: 'chords'},
        {
          melody: 'flute',
          accompaniment: 'harp',
          pattern: 'arpeggio',
          isOctaveUp: true,
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'what-a-friend-we-have-in-jesus',
    title: 'What a Friend We Have in Jesus',
    author: 'Joseph M. Scriven',
    year: 1855,
    reference: 'Phil.4.6-Phil.4.7',
    meditation:
      'With a good friend you do not rehearse your words. Is there something you have thought too small, or too heavy, to pray about? Say it now, just as it is.',
    audio: {
      tuneCredit: 'Converse, Charles C. Converse, 1868',
      beatsPerBar: 4,
      beatsPerMinute: 72,
      introduction: '[G] B4:2 D5:2 | [C] E5:2 C5:2 | [Am7] C5:2 [D] A4:2',
      melody: `[G] r:4 |
        [G] D5:1.5 D5:.5 [Em7] E5:.5 D5:.5 B4:.5 G4:.5 | [C] G4:2 E4:2 | [G/B] D4:1.5 G4:.5 [Em7] B4:.5 G4:.5 D5:.5 B4:.5 | [D] A4:3 r |
        [G] D5:1.5 D5:.5 [Em7] E5:.5 D5:.5 B4:.5 G4:.5 | [C] G4:2 [Am] E4:2 | [G/D] D4:1.5 G4:.5 B4:.5 A4:.5 G4:.5 [D] F#4:.5 | [G] G4:3 r |
        [D] A4:1.5 G#4:.5 [D7/F#] A4:.5 B4:.5 C5:.5 A4:.5 | [G] B4:2 [Bm] D5:2 | [C] E5:1.5 E5:.5 [G/B] D5:.5 B4:.5 C5:.5 B4:.5 | [Dsus4] A4:2 [D] ~ r |
        [G] D5:1.5 D5:.5 [Em7] E5:.5 D5:.5 B4:.5 G4:.5 | [C] G4:2 [Am] E4:2 | [G/D] D4:1.5 G4:.5 B4:.5 A4:.5 G4:.5 [D] F#4:.5 | [G] G4:3 r`,
      ending: '[Em] B4:2 G4:2 | [C] E4:2 G4:2 | [G] G4:4',
      verses: [
        {melody: 'guitar', accompaniment: 'guitar', pattern: 'arpeggio'},
        {
          melody: 'piano',
          accompaniment: 'piano',
          pattern: 'arpeggio',
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'nearer-my-god-to-thee',
    title: 'Nearer, My God, to Thee',
    author: 'Sarah F. Adams',
    year: 1841,
    reference: 'Gen.28.10-Gen.28.17',
    meditation:
      'Jacob lay down far from home with a stone for a pillow, and found that God was there. A hard place can become a place of meeting. Where do you most want to know his nearness?',
    audio: {
      // Written in 6/8: one beat is two eighth notes.
      tuneCredit: 'Bethany, Lowell Mason, 1856',
      beatsPerBar: 3,
      beatsPerMinute: 66,
      introduction:
        '[G] D5:1.5 B4:1.5 | [C] C5:1.5 G4:1.5 | [Dsus4] A4:1.5 [D] ~:1.5',
      melody: `[G] r:3 |
        [G] B4:1.5 [D/F#] A4 G4:.5 | [C] G4 E4:.5 E4:1.5 | [G/B] D4:1.5 [Em] G4 B4:.5 | [D] A4:2.5 r:.5 |
        [G] B4:1.5 [D/F#] A4 G4:.5 | [C] G4 E4:.5 [Am] E4:1.5 | [G/D] D4 G4:.5 [D7] F#4 A4:.5 | [G] G4:2.5 r:.5 |
        [G/B] D5:1.5 [C] E5 D5:.5 | [G] D5 B4:.5 [Bm] D5:1.5 | [G/B] D5:1.5 [C] E5 D5:.5 | [G] D5 B4:.5 [D] A4:1.5 |
        [Em] B4:1.5 [D] A4 G4:.5 | [C] G4 E4:.5 [Am] E4:1.5 | [G/D] D4 G4:.5 [D7] F#4 A4:.5 | [G] G4:2.5 r:.5`,
      ending: '[Em] B4:3 | [C] G4:1.5 E4:1.5 | [G] G4:3',
      verses: [
        {melody: 'strings', accompaniment: 'harp', pattern: 'chords'},
        {
          melody: 'piano',
          accompaniment: 'harp',
          pattern: 'arpeggio',
          isOctaveUp: true,
        },
        {
          melody: 'flute',
          accompaniment: 'harp',
          pattern: 'arpeggio',
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'rock-of-ages',
    title: 'Rock of Ages',
    author: 'Augustus M. Toplady',
    year: 1776,
    reference: 'Exod.33.21-Exod.33.23',
    meditation:
      'On the mountain, God sheltered Moses in a gap in the rock. Moses only had to stand where he was put. You can come with empty hands too, and let Christ be your shelter.',
    audio: {
      tuneCredit: 'Toplady, Thomas Hastings, 1830',
      beatsPerBar: 3,
      beatsPerMinute: 60,
      introduction: '[Bb] D5:2 Bb4 | [Eb] G4:2 Bb4 | [Fsus4] C5:2 [F] ~',
      melody: `[Bb] r:2 F4:.75 G4:.25 |
        [Bb] F4 D4 [Eb] Bb4:.75 G4:.25 | [Bb/D] F4:2 [Gm] Bb4:.75 C5:.25 | [Bb/F] D5:1.5 C5:.5 Bb4:.5 [F] A4:.5 | [Bb] Bb4:2 A4:.75 Bb4:.25 |
        [F] C5:1.5 C5:.5 A4:.5 F4:.5 | [Gm] Bb4:2 A4:.75 Bb4:.25 | [Cm7] C5:1.5 C5:.5 [F] A4:.5 F4:.5 | [Bb] Bb4:2 F4:.75 G4:.25 |
        [Bb] F4 D4 [Eb] Bb4:.75 G4:.25 | [Dm] F4:2 [Gm] Bb4:.75 C5:.25 | [Bb/F] D5:1.5 C5:.5 Bb4:.5 [F] A4:.5 | [Bb] Bb4:2 r`,
      ending: '[Gm] D5:2 Bb4 | [Eb] G4:2 Bb4 | [Bb] Bb4:3',
      verses: [
        {melody: 'piano', accompaniment: 'piano', pattern: 'chords'},
        {melody: 'flute', accompaniment: 'piano', pattern: 'arpeggio'},
        {
          melody: 'guitar',
          accompaniment: 'harp',
          pattern: 'arpeggio',
          hasPad: true,
        },
      ],
    },
  },
  {
    kind: 'music',
    id: 'abide-with-me',
    title: 'Abide with Me',
    author: 'Henry F. Lyte',
    year: 1847,
    reference: 'Luke.24.28-Luke.24.31',
    meditation:
      'Two tired travelers asked a stranger to stay because it was getting late, and he did. As the light fades, make the same invitation. Leave the unfinished parts of the day with him.',
    audio: {
      tuneCredit: 'Eventide, William H. Monk, 1861',
      beatsPerBar: 4,
      beatsPerMinute: 70,
      introduction:
        '[Eb] Bb4:2 G4:2 | [Ab] C5:2 [Eb/G] Bb4:2 | [Fm7] Ab4:2 [Bb] F4:2',
      melody: `[Eb] r:4 |
        [Eb] G4:2 [Gm] G4 F4 | [Cm] Eb4:2 [Eb/G] Bb4:2 | [Ab] C5 Bb4 [Bb7] Bb4 Ab4 | [Eb] G4:4 |
        [Cm] G4:2 [Fm7] Ab4 Bb4 | [Ab] C5:2 [Eb/G] Bb4:2 | [Fm] Ab4 F4 [Cm] G4 [F7] A4 | [Bb] Bb4:4 |
        [Eb] G4:2 [Gm] G4 F4 | [Cm] Eb4:2 [Gm] Bb4:2 | [Eb/G] Bb4 [Fm/Ab] Ab4 Ab4 [C7] G4 | [Fm] F4:4 |
        [Bb] F4:2 [Eb/G] G4 [Fm] Ab4 | [Eb] G4 F4 [Cm] Eb4 [Fm/Ab] Ab4 | [Eb/Bb] G4:2 [Bb7] F4:2 | [Eb] Eb4:4`,
      ending: '[Cm] G4:2 Eb4:2 | [Ab] Ab4:4 | [Eb] G4:4',
      verses: [
        {melody: 'piano', accompaniment: 'piano', pattern: 'arpeggio'},
        {
          melody: 'strings',
          accompaniment: 'harp',
          pattern: 'chords',
          hasPad: true,
        },
      ],
    },
  },
];
