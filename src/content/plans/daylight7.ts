import type {FastPlan} from './types';

export const DAYLIGHT_7_PLAN: FastPlan = {
  id: 'daylight-7',
  title: 'Until Evening',
  summary: 'Fast by day and share your bread.',
  description:
    'God’s people have often fasted until evening, and Isaiah says that the fast God chooses feeds the hungry and frees the oppressed. For one week, leave the daytime meal aside, give away what it would have cost, and learn to notice your neighbor.',
  durationDays: 7,
  level: 'intermediate',
  type: 'partial',
  scriptureBasis: 'Isa.58.6-Isa.58.9',
  cardReference: 'Mic.6.8',
  rules: [
    'Eat an early breakfast, then set aside food until about six in the evening.',
    'Drink water throughout the day.',
    'End each day’s fast with a full meal, in company if you can.',
    'If you are able, give what you save to someone who needs it.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Share your bread with people who are hungry.',
      reference: 'Isa.58.7',
    },
    {
      text: 'Let fasting lead you to justice and compassion.',
      reference: 'Zech.7.5-Zech.7.10',
    },
    {
      text: 'Serve Christ himself in the people you help.',
      reference: 'Matt.25.35-Matt.25.40',
    },
    {text: 'Discover the blessing of giving.', reference: 'Acts.20.35'},
  ],
  days: [
    {
      title: 'The fast God chooses',
      reading: 'Isa.58.1-Isa.58.12',
      devotional:
        'It is possible to go hungry all day and be horrible to everyone. Isaiah’s hearers managed it, bowing their heads in worship while they squeezed their workers and picked fights, and they were puzzled that God seemed unimpressed. The fast he chooses can be felt by other people. Someone is untied, someone is fed, someone gets a bed for the night, and your own relatives stop finding you unavailable. Decide this morning where the price of seven lunches will go. Then ask who will be on the receiving end of your mood at four o’clock.',
      prayer: 'God, let my fast be good news for somebody else.',
    },
    {
      title: 'Was it for me?',
      reading: 'Zech.7.1-Zech.7.10',
      devotional:
        'A delegation arrives with a reasonable question. They have kept a fast every summer for some seventy years; must they carry on? God answers with a question of his own: was it really for him? A custom can run for decades after its reason has been forgotten. He points them back to what he has always cared about, which is fair dealing, and kindness to the widow, the orphan, the foreigner and the poor. Your motives this week will be mixed, as everyone’s are. Offer them anyway, and put a real name beside one of those four.',
      prayer: 'Lord, I want this to be for you; make it so.',
    },
    {
      title: 'Grain left on purpose',
      reading: 'Ruth.2.1-Ruth.2.16',
      devotional:
        'Good giving takes imagination. The law told Boaz to let the poor pick up what his harvesters missed, but he thinks about what the day is actually like for a young foreign widow. She will be thirsty. She may be harassed. She will have nowhere to sit at lunch. He sees to each of these, and then has his men drop extra grain where she will find it, so that she can go home proud of her work. Consider someone you would like to help. How could you do it in a way that guards their dignity?',
      prayer: 'Make me thoughtful, Lord, as well as generous.',
    },
    {
      title: 'The other side of the road',
      reading: 'Luke.10.25-Luke.10.37',
      devotional:
        'All three travelers see the wounded man. The priest and the Levite may well have had somewhere important to be, and they keep a road’s width between themselves and his trouble. The Samaritan comes close, and it costs him his oil, his ride, two days’ wages and his plans. A lawyer had asked where the duty to love runs out; Jesus sends him off to be a neighbor. Skipping lunch has handed you a spare half hour. Hold it loosely today, so that when somebody interrupts you, you can afford to stop.',
      prayer: 'Jesus, slow my steps when I am about to pass by.',
    },
    {
      title: 'More than kind wishes',
      reading: 'Jas.2.14-Jas.2.17',
      devotional:
        'James imagines a believer saying something lovely to a cold and hungry friend and then closing the door. The words are all correct, and the friend is just as cold. After five afternoons with an empty stomach, you can judge how filling a kind wish would be. Living faith, he says, gets as far as the things a body needs. Is there anyone to whom you have recently said, “Let me know if I can help”? They probably never will. Think of one specific thing, groceries or a ride or an hour of childcare, and offer that.',
      prayer: 'Lord, put hands and feet on what I believe.',
    },
    {
      title: 'The guest list',
      reading: 'Luke.14.12-Luke.14.14',
      devotional:
        'Jesus says this to his host, in the middle of dinner. He has noticed that everyone at the table is in a position to return the invitation, and that hospitality has become a pleasant way of trading favors. He proposes a different list, made up of people who cannot pay anything back. A gift can be sent from a distance, but a guest sits next to you and has opinions and a story. As you look forward to this evening’s meal, think of someone who usually eats alone. Set a date, and keep the food simple.',
      prayer: 'Generous God, make room at my table as you made room at yours.',
    },
    {
      title: 'Stay with us',
      reading: 'Luke.24.13-Luke.24.35',
      devotional:
        'Two disappointed people walk seven miles with a stranger, and as the light fades they urge him to come in and eat. They have little to offer that night, but they will not leave a man out on the road. He takes the bread, gives thanks and breaks it, and suddenly they know him. The guest has been their risen Lord all along. You have spent a week waiting for evening and watching for your neighbor. Over tonight’s supper, retrace the road. Where might Jesus have been walking beside you, unrecognized?',
      prayer: 'Stay with us, Lord Jesus, and be known at our table.',
    },
  ],
};
