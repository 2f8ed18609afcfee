import type {FastPlan} from './types';

export const WATER_3_PLAN: FastPlan = {
  id: 'water-3',
  title: 'Return to Me',
  summary: 'Three days of water and prayer.',
  description:
    'Through the prophet Joel, God invited his people to come back to him with all their heart, and with fasting. These three days on water are a time to do that: to turn, to wait and to receive. Choose quiet days, and try a partial fast first if you have not fasted before.',
  durationDays: 3,
  level: 'intermediate',
  type: 'water',
  scriptureBasis: 'Joel.2.12-Joel.2.13',
  cardReference: 'Matt.5.6',
  rules: [
    'Talk with a clinician before you begin, and keep taking any prescribed medicine as they direct.',
    'Set aside food for three days, and drink water whenever you are thirsty.',
    'Rest often. Avoid hard exercise, heat and long drives.',
    'Tell someone close to you that you are fasting.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
    'Return to food gently with small, light meals, and do not go past three days.',
  ],
  benefits: [
    {
      text: 'Turn back to God with your whole heart.',
      reference: 'Joel.2.12-Joel.2.13',
    },
    {
      text: 'Humble yourself and ask God for direction.',
      reference: 'Ezra.8.21',
    },
    {
      text: 'Come to Jesus as the bread of life.',
      reference: 'John.6.35',
    },
  ],
  days: [
    {
      title: 'Even now',
      reading: 'Joel.2.12-Joel.2.17',
      devotional:
        'Locusts had stripped the fields, and it must have seemed late in the day to start praying. God’s invitation opens with two hopeful words: “even now.” People used to tear their clothes to show sorrow, but Joel asks for the heart to be opened instead, and gives a reason it is safe to do so. God is gracious, slow to anger and full of kindness. As the first hunger arrives, think about where you have drifted. You can say it to him plainly, however long it has been.',
      prayer: 'Gracious God, even now I turn around and come to you.',
    },
    {
      title: 'Three days by the river',
      reading: 'Ezra.8.15-Ezra.8.23',
      devotional:
        'Ezra has families with small children, a long road to Jerusalem and no armed escort. He admits he was embarrassed to ask the king for one, after speaking so confidently about God. So the travelers stay by the river, fast, and ask for a safe way. There is relief in such honesty about being out of your depth. You may feel slow and weak today, so ask little of your body and stop if you are unwell. Sit on the bank with Ezra, and tell God about the road ahead of you.',
      prayer: 'Lord, show the way for me and for those in my care.',
    },
    {
      title: 'The bread of life',
      reading: 'John.6.25-John.6.40',
      devotional:
        'The crowd has crossed a lake to find Jesus, mostly because he fed them yesterday. He cared about that hunger, and he cares about yours. Now he speaks of a need that no loaf can reach, and when they ask what work God requires, his answer is to believe in the one God sent. He himself is the bread, and he turns away nobody who comes. Soon you will eat again. Take that first small meal slowly and gratefully, and let it teach you how simple receiving can be.',
      prayer: 'Jesus, I come with empty hands; be my bread.',
    },
  ],
};
