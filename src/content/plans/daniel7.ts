import type {FastPlan} from './types';

export const DANIEL_7_PLAN: FastPlan = {
  id: 'daniel-7',
  title: 'Daniel Fast',
  summary: 'Vegetables and water only.',
  description:
    'Far from home, Daniel turned down the king’s table and asked for vegetables and water. Spend a week eating simply as he did, and follow his story from his first days in Babylon to the prayers of his old age.',
  durationDays: 7,
  level: 'beginner',
  type: 'daniel',
  scriptureBasis: 'Dan.1.8-Dan.1.16',
  cardReference: 'Dan.9.3',
  rules: [
    'Eat vegetables and other plain foods that grow from seed: fruit, beans, whole grains and nuts.',
    'Set aside meat, fish, eggs, dairy, sweets and alcohol.',
    'Make water your drink, and have plenty of it.',
    'Keep regular mealtimes and eat until you are satisfied.',
    'If you feel unwell, stop and eat as usual. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Practice loyalty to God in an everyday choice.',
      reference: 'Dan.1.8',
    },
    {
      text: 'Build a steady habit of prayer and thanks.',
      reference: 'Dan.6.10',
    },
    {
      text: 'Turn your whole attention to seeking God.',
      reference: 'Dan.9.3',
    },
    {
      text: 'Learn to rely on God’s mercy instead of your own record.',
      reference: 'Dan.9.18',
    },
  ],
  days: [
    {
      title: 'A quiet resolve',
      reading: 'Dan.1',
      devotional:
        'Babylon gave Daniel a new language, a new education and even a new name. He had little say in any of it. But when the king’s food arrived, he found one place where he could still show whose he was. He made no scene. He asked politely, listened to a frightened official and suggested a ten-day trial. Your week begins with the same small kind of decision, made at a table. Let each plain meal remind you that you belong to God, and be gracious to whoever shares your kitchen.',
      prayer: 'Lord, make me firm in my choice and gentle in keeping it.',
    },
    {
      title: 'Tell your friends',
      reading: 'Dan.2.1-Dan.2.23',
      devotional:
        'The king demands the impossible, and the executioner is already on his rounds. Daniel asks for time. Then he goes home and tells three friends, so that they can plead for mercy together. The most gifted young man in Babylon does not try to get through the night alone. And when the mystery is made known, he stops to give thanks before hurrying to the palace. Is there something you have been trying to solve by yourself? Tell one trusted person today, and ask them to pray with you.',
      prayer: 'God of wisdom, give me light, and friends to seek it with.',
    },
    {
      title: 'Faith in the fire',
      reading: 'Dan.3',
      devotional:
        'Shadrach, Meshach and Abednego are sure that God can rescue them. They also tell the king that if no rescue comes, they still will not bow. Their loyalty is settled before they know the ending. You may have brought a deep longing to this fast, and you are free to ask for it boldly. Try adding their words, “but if not,” and tell God honestly how that feels. Then look where the astonished king is looking. Three men were thrown into the furnace, and he counts four walking there.',
      prayer: 'God, whatever comes, keep me yours and stay beside me.',
    },
    {
      title: 'The view from the roof',
      reading: 'Dan.4.28-Dan.4.37',
      devotional:
        'Nebuchadnezzar strolls on his palace, surveys the city and congratulates himself. Most of us have a smaller version of that speech: my work, my home, my discipline. Four days into a fast, we can even be proud of our vegetables. The king loses everything he boasted of, and his recovery begins with the simplest of movements, when he lifts his eyes to heaven. Think of one thing you are pleased to have achieved. List the people and the gifts that made it possible, and give God the credit for each.',
      prayer: 'King of heaven, all I have built began as your gift.',
    },
    {
      title: 'The hand that holds your breath',
      reading: 'Dan.5',
      devotional:
        'Belshazzar throws a banquet for a thousand guests and pours the wine into cups taken from God’s temple. He toasts idols that cannot see or hear, and forgets the One who holds his very breath. Daniel’s charge is that he knew better: he had heard what happened to Nebuchadnezzar and let it change nothing. A simple table gives us a chance to remember what noise helps us forget. Sit still for a few breaths, receiving each as a gift. Is there something you already know that God is waiting for you to act on?',
      prayer: 'Giver of my breath, help me live by what you have shown me.',
    },
    {
      title: 'Open windows',
      reading: 'Dan.6',
      devotional:
        'When prayer becomes a crime, Daniel goes upstairs and kneels, just as he did before. His enemies could build their whole plot on his timetable. Three times a day, for years, he had faced Jerusalem and given thanks, and by the time the lions came into it the habit was strong enough to hold him. Courage often grows in such uneventful ways. With the end of this week in sight, choose a time and a spot where you could go on praying. Make it modest enough to survive a busy Tuesday.',
      prayer: 'Living God, wear a path in my days that leads to you.',
    },
    {
      title: 'Because of your mercy',
      reading: 'Dan.9.3-Dan.9.19',
      devotional:
        'Daniel is an old man now, with a lifetime of faithfulness behind him. If anyone could ask God for a favor on the strength of his record, he could. Yet he fasts, counts himself among his sinful people and rests his entire request on God’s great mercy. That is a good place to finish. Seven days of simple food have put God under no obligation, and any slips along the way have cost you none of his love. Pray for your own people today, your family, church and town, saying “we” as Daniel did.',
      prayer: 'Lord, hear us and forgive us, because you are merciful.',
    },
  ],
};
