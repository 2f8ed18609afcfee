import type {PrayerSource} from '../trackSource';

const D_MAJOR_PROGRESSION =
  '[D] r:4 | [G/D] r:4 | [Bm7] r:4 | [Gadd9] r:4 | [D/F#] r:4 | [Asus4] r:4';
const F_MAJOR_PROGRESSION =
  '[F] r:4 | [Dm7] r:4 | [Bb] r:4 | [F/A] r:4 | [Gm7] r:4 | [Csus4] r:4';
const A_MINOR_PROGRESSION =
  '[Am] r:4 | [Fmaj7] r:4 | [C/G] r:4 | [Em7] r:4 | [F] r:4 | [C] r:4';

export const PRAYERS: PrayerSource[] = [
  {
    kind: 'prayer',
    id: 'beginning-a-fast',
    title: 'Beginning a Fast',
    reference: 'Matt.6.16-Matt.6.18',
    audio: {progression: D_MAJOR_PROGRESSION, instrument: 'piano'},
    paragraphs: [
      {
        text: 'Find a place to be still. Let your hands rest open, and take a slow breath.',
        pauseSec: 5,
      },
      {
        text: 'Father, I am setting this time apart for you. I am not here to impress you, or to earn your love. You loved me first. I want to know you better.',
      },
      {text: 'Tell God, in your own words, why you are fasting.', pauseSec: 14},
      {
        text: 'Lord, you know what I hope for, and what makes me nervous. I place both in your hands. When I miss what I have given up, remind me to turn to you.',
      },
      {
        text: 'Keep me humble, and kind to the people around me. Give me strength to continue, and wisdom to stop if I need to.',
      },
      {
        text: 'Here I am. Lead me, one hour at a time. In the name of Jesus, amen.',
      },
    ],
  },
  {
    kind: 'prayer',
    id: 'morning-prayer',
    title: 'Morning Prayer',
    reference: 'Lam.3.22-Lam.3.24',
    audio: {progression: F_MAJOR_PROGRESSION, instrument: 'harp'},
    paragraphs: [
      {
        text: 'Before the day gets busy, pause here. Notice the light, and the sounds around you.',
        pauseSec: 5,
      },
      {
        text: 'Good morning, Father. You kept watch while I slept. Thank you for this new day, and for mercy enough to meet it.',
      },
      {
        text: 'Think through the hours ahead. Picture the work, and the people you will see. Offer each one to God.',
        pauseSec: 14,
      },
      {
        text: 'Lord Jesus, go with me into all of it. When I would usually stop to eat, help me stop to pray. When I am tired, make me gentle. When I am rushed, slow me down.',
      },
      {
        text: 'Holy Spirit, open the Scriptures to me today. Show me one person I can serve, and one good thing I can do.',
        pauseSec: 6,
      },
      {text: 'This day belongs to you, and so do I. Amen.'},
    ],
  },
  {
    kind: 'prayer',
    id: 'when-hunger-comes',
    title: 'When Hunger Comes',
    reference: 'John.6.35',
    audio: {progression: A_MINOR_PROGRESSION, instrument: 'guitar'},
    paragraphs: [
      {
        text: 'Sit down for a moment, and breathe slowly. If you feel dizzy, faint or unwell, end your fast and get help. Stopping is not failure.',
        pauseSec: 5,
      },
      {
        text: 'Jesus, I am hungry. You have been hungry too, so I do not need to explain. Stay close to me now.',
      },
      {
        text: 'I forget so easily how much I depend on you. Let this empty feeling become a prayer.',
      },
      {
        text: 'As you breathe in, say to him, you are here. As you breathe out, say, I need you. Stay with those words for a few breaths.',
        pauseSec: 16,
      },
      {
        text: 'Lord, I remember those who are hungry today and did not choose it. Provide for them, and show me what I can share.',
        pauseSec: 5,
      },
      {
        text: 'Give me grace for the next hour. I leave the rest with you. Amen.',
      },
    ],
  },
  {
    kind: 'prayer',
    id: 'prayer-of-confession',
    title: 'A Prayer of Confession',
    reference: '1John.1.8-1John.1.9',
    audio: {progression: A_MINOR_PROGRESSION, instrument: 'piano'},
    paragraphs: [
      {
        text: 'You can be honest here. God knows you completely, and he welcomes you.',
        pauseSec: 5,
      },
      {
        text: 'Merciful God, in the quiet I notice things I usually hurry past. I have said words that hurt. I have held back love. I have chosen my own way instead of yours.',
      },
      {
        text: 'If something comes to mind, name it before him now. Plain words are enough.',
        pauseSec: 16,
      },
      {
        text: 'I am sorry, Lord. For the sake of Jesus, forgive me, and make my heart new. Where I have done harm, give me courage to make it right. Where I have been hurt, help me take a step toward forgiving.',
        pauseSec: 5,
      },
      {text: 'Now open your hands, and rest in his mercy.', pauseSec: 8},
      {
        text: 'Thank you that your grace is greater than my sin. Teach me to walk with you again today. Amen.',
      },
    ],
  },
  {
    kind: 'prayer',
    id: 'praying-for-others',
    title: 'Praying for Others',
    reference: '1Tim.2.1-1Tim.2.4',
    audio: {progression: D_MAJOR_PROGRESSION, instrument: 'guitar'},
    paragraphs: [
      {
        text: 'Father, I do not want this fast to be only about me. I bring you other people now. You love them more than I do.',
      },
      {
        text: 'I pray for my family and my friends. Hear me as I say their names.',
        pauseSec: 12,
      },
      {
        text: 'I pray for those who are sick, lonely or grieving. Be near to them, and to everyone who cares for them.',
        pauseSec: 10,
      },
      {
        text: 'I pray for your church, and for all who are fasting today. Make us one in love.',
        pauseSec: 7,
      },
      {
        text: 'I pray for our leaders, and for people facing war or poverty. Bring justice and peace.',
        pauseSec: 7,
      },
      {
        text: 'And I pray for someone I find hard to love. Bless them, Lord, and soften my heart.',
        pauseSec: 9,
      },
      {
        text: 'I trust each of them to your care. If there is something I can do, make me willing. In the name of Jesus, amen.',
      },
    ],
  },
  {
    kind: 'prayer',
    id: 'evening-prayer',
    title: 'Evening Prayer',
    reference: 'Ps.4.8',
    audio: {progression: F_MAJOR_PROGRESSION, instrument: 'piano'},
    paragraphs: [
      {
        text: 'The day is ending. Let your shoulders drop. There is nothing more to achieve tonight.',
        pauseSec: 5,
      },
      {
        text: 'Lord, you have been with me all day, when I noticed and when I did not. Help me look back over it with you.',
      },
      {text: 'Remember one moment that was good, and thank him.', pauseSec: 11},
      {
        text: 'Now remember one moment that was hard, and tell him about it.',
        pauseSec: 11,
      },
      {
        text: 'Father, forgive what I did wrong. Hold what I left unfinished. Whether I kept my fast well or struggled through it, I am still your child.',
      },
      {
        text: 'Watch over the people I love, and all who work or lie awake tonight. Quiet my thoughts, and let me rest in your care. Amen.',
      },
    ],
  },
  {
    kind: 'prayer',
    id: 'breaking-the-fast',
    title: 'Breaking the Fast',
    reference: 'Ps.145.15-Ps.145.18',
    audio: {progression: D_MAJOR_PROGRESSION, instrument: 'harp'},
    paragraphs: [
      {
        text: 'Your fast is ending. Whether it was long or short, and whether or not it went as planned, take a moment before you move on.',
        pauseSec: 5,
      },
      {
        text: 'Father, thank you for this time with you. I offer it to you just as it was, the peaceful hours and the distracted ones.',
      },
      {
        text: 'What would you like to carry with you from this fast? Tell him now.',
        pauseSec: 14,
      },
      {
        text: 'Some of my questions are still open. I leave them with you. Help me keep listening, and keep making room for you in ordinary days.',
      },
      {
        text: 'Thank you for food, and for the hands that grow and prepare it. Help me to eat slowly, to receive it with joy, and to share with those who have less.',
      },
      {text: 'Lord Jesus, be welcome at my table, today and every day. Amen.'},
    ],
  },
  {
    kind: 'prayer',
    id: 'prayer-of-thanksgiving',
    title: 'A Prayer of Thanksgiving',
    reference: 'Ps.100.1-Ps.100.5',
    audio: {progression: F_MAJOR_PROGRESSION, instrument: 'guitar'},
    paragraphs: [
      {
        text: 'Take a slow breath. Even that is a gift. For these few minutes, simply give thanks.',
        pauseSec: 5,
      },
      {
        text: 'Generous God, going without has shown me how much I have been given. Thank you for water, for rest, and for the light of another day.',
      },
      {text: 'Name three small things you are grateful for.', pauseSec: 13},
      {
        text: 'Now think of someone who has been kind to you. Thank God for them.',
        pauseSec: 10,
      },
      {
        text: 'Most of all, Father, thank you for Jesus. Thank you for his life, his cross, and his empty tomb. Thank you for your Spirit, who is with me on bright days and on heavy ones.',
      },
      {
        text: 'Let my thanks spill over into the way I treat others. You are good, and I praise you. Amen.',
      },
    ],
  },
];
