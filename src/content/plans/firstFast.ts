import type {FastPlan} from './types';

export const FIRST_FAST_PLAN: FastPlan = {
  id: 'first-fast',
  title: 'A First Fast',
  summary: 'Give one meal a day to prayer.',
  description:
    'If you have never fasted, begin here. For three days you set aside one meal and spend that time with God, learning from Jesus how to fast, how to pray and what to do with worry. All you need is a quiet corner and about twenty minutes.',
  durationDays: 3,
  level: 'beginner',
  type: 'partial',
  scriptureBasis: 'Matt.6.16-Matt.6.18',
  cardReference: 'Matt.6.33',
  rules: [
    'Choose one meal to set aside each day, and eat your other meals as usual.',
    'Use that mealtime for the day’s reading and prayer.',
    'Drink water throughout the day.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Meet with your Father, who sees what no one else does.',
      reference: 'Matt.6.17-Matt.6.18',
    },
    {
      text: 'Make room to sit and listen to Jesus.',
      reference: 'Luke.10.39-Luke.10.42',
    },
    {text: 'Draw near to God, who draws near to you.', reference: 'Jas.4.8'},
  ],
  days: [
    {
      title: 'Seen in secret',
      reading: 'Matt.6.16-Matt.6.18',
      devotional:
        'Jesus’ instructions for fasting are surprisingly ordinary: wash your face, see to your hair, look like yourself. Some people in his day wore their hunger where the neighbors could admire it. He offers you something better than being admired, which is the attention of your Father. So you can be a beginner today. Nobody is marking your technique. When the mealtime comes, sit down somewhere quiet and tell God why you are there. If your mind wanders, bring it back kindly. He saw you come in.',
      prayer: 'Father, I am new at this, and I am glad you are here.',
    },
    {
      title: 'Words to start with',
      reading: 'Matt.6.5-Matt.6.13',
      devotional:
        'An empty lunch hour can feel very long when you do not know what to say. Jesus takes the pressure off. God already knows what you need, he says, so there is no use piling up words. Then he gives a prayer short enough to say in half a minute. Take it slowly today, one line at a time, and add your own details. Name the bread you need, the wrong you want forgiven, the person you are struggling to forgive. That is real prayer, and you are doing it.',
      prayer: 'Our Father, teach me to pray, one line at a time.',
    },
    {
      title: 'Look at the birds',
      reading: 'Matt.6.25-Matt.6.34',
      devotional:
        'Many who first heard these words could not be sure of next week’s food. Jesus knew that, and still he pointed to the birds and the wildflowers. The Father who tends them knows what his children need. Perhaps these three days have shown you how quickly your thoughts run ahead to the next meal, the next bill, the next hard conversation. Step outside if you can, and watch something God is looking after. When you return to your usual meals, keep a few of these minutes for seeking his kingdom first.',
      prayer: 'Father, I leave tomorrow with you and thank you for today.',
    },
  ],
};
