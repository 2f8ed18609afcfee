import type {FastPlan} from './types';

export const ESTHER_3_PLAN: FastPlan = {
  id: 'esther-3',
  title: 'Esther Fast',
  summary: 'Pray for others in a time of need.',
  description:
    'With her people’s lives at stake, Esther asked them to fast with her for three days before she went to the king. Keep this fast on behalf of someone in trouble, with companions if you can. Unlike the fast in Esther 4:16, you keep drinking water throughout.',
  durationDays: 3,
  level: 'advanced',
  type: 'esther',
  scriptureBasis: 'Esth.4.16',
  cardReference: 'Heb.4.16',
  rules: [
    'Talk with a clinician before you begin, and keep taking any prescribed medicine as they direct.',
    'Set aside food for three days. Unlike Esther 4:16, keep drinking water, day and night.',
    'Choose a person or a community to pray for at each mealtime.',
    'Ask someone to pray with you and check on you daily.',
    'Rest often. Avoid hard exercise, heat and long drives.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
    'Return to food gently with small, light meals, and do not go past three days.',
  ],
  benefits: [
    {
      text: 'Stand with others before a hard and costly step.',
      reference: 'Esth.4.15-Esth.4.16',
    },
    {
      text: 'Help to carry someone else’s burden.',
      reference: 'Gal.6.2',
    },
    {
      text: 'Look to God together when you do not know what to do.',
      reference: '2Chr.20.12',
    },
    {
      text: 'Approach the throne of grace with boldness.',
      reference: 'Heb.4.16',
    },
  ],
  days: [
    {
      title: 'For such a time',
      reading: 'Esth.4',
      devotional:
        'Esther’s first response to Mordecai’s grief is to send him a change of clothes. Inside the palace, she has not even heard about the decree. Only when she asks what is wrong does her people’s danger become her own, and then she is afraid, with good reason. She calls for a fast because she cannot face the next step alone. Whose trouble has brought you here? Find out how things really stand with them, even if it is hard to hear, and consider why you may have been placed so near.',
      prayer: 'God, let their need come close enough to move me.',
    },
    {
      title: 'In the inner court',
      reading: 'Esth.5.1-Esth.5.8',
      devotional:
        'On the third day Esther puts on her royal robes and stands where the king can see her. Nothing has happened to assure her that she will live. The book records no vision and no voice; it never even names God. She simply goes, and the scepter is held out. Then, with half a kingdom on offer, she has the composure to wait for the right moment. If heaven seems silent today, you are in her company. Rest, drink some water, and think about one careful step you could take for the people on your heart.',
      prayer: 'Unseen God, give me courage to go and patience to wait.',
    },
    {
      title: 'She spoke again',
      reading: 'Esth.8.1-Esth.8.8',
      devotional:
        'Haman is gone, Mordecai wears the king’s ring and Esther herself is safe. She could stop there. But the decree against her people still stands, so she returns to the king, this time in tears, and asks again. Love has made it impossible for her to enjoy a private rescue. Your fast is nearly over, and the need you have carried may look much as it did. Eat again with a clear conscience, gently and in small amounts. Then decide how you will stay with these people: a visit, a letter, a weekly prayer.',
      prayer: 'Lord, keep me faithful to them when this fast is over.',
    },
  ],
};
