import type {FastPlan} from './types';

export const DANIEL_21_PLAN: FastPlan = {
  id: 'daniel-21',
  title: 'Three Weeks with Daniel',
  summary: 'Plain food for a season of waiting.',
  description:
    'For three weeks Daniel went without meat, wine and rich food while he mourned and sought understanding. Eat simply for the same span and travel with his people: a week in exile, a week among God’s promises and a week of rebuilding at home.',
  durationDays: 21,
  level: 'intermediate',
  type: 'daniel',
  scriptureBasis: 'Dan.10.2-Dan.10.3',
  cardReference: 'Lam.3.25-Lam.3.26',
  rules: [
    'Talk with a clinician before you begin.',
    'Eat vegetables, fruit, beans, whole grains, nuts and seeds.',
    'Set aside meat, fish, eggs, dairy, sweets and alcohol.',
    'Make water your drink, and have plenty of it.',
    'Keep regular mealtimes and eat until you are satisfied.',
    'If you feel unwell, stop and eat as usual. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Humble yourself before God and seek understanding.',
      reference: 'Dan.10.12',
    },
    {text: 'Search for God with all your heart.', reference: 'Jer.29.13'},
    {
      text: 'Learn to hope and to wait quietly.',
      reference: 'Lam.3.25-Lam.3.26',
    },
    {
      text: 'Bring your grief over what is broken to God.',
      reference: 'Neh.1.3-Neh.1.4',
    },
  ],
  days: [
    {
      title: 'Three whole weeks',
      reading: 'Dan.10.1-Dan.10.3',
      devotional:
        'By the third year of Cyrus, the first exiles have gone home, and Daniel is still in a foreign land, old and heavy-hearted. He gives his sorrow a shape. For three weeks he leaves aside meat, wine and the small luxuries of the day, and turns toward God. He has no idea what will come of it. We will leave him there and return on the last day to hear what he was told. For now, put into a single sentence the concern that has brought you here, and keep it where you will see it.',
      prayer:
        'God, you know what is on my heart; I set these weeks before you.',
    },
    {
      title: 'Plant a garden',
      reading: 'Jer.29.4-Jer.29.14',
      devotional:
        'The famous promise of a hope and a future comes in a letter that its first readers must have hated. They wanted to hear that they would soon be leaving Babylon. Jeremiah tells them it will be seventy years, so they had better build houses, plant vegetables and pray for the city that captured them. God’s good purposes include the place where they are stuck. What have you put off until your real life begins? Do one thing today that treats your present address as home, and pray for the people on your street.',
      prayer: 'Lord, bless the place where I am, and let me be of use in it.',
    },
    {
      title: 'New every morning',
      reading: 'Lam.3.19-Lam.3.26',
      devotional:
        'These lines about unfailing mercy were written in the ruins of Jerusalem, and there are pages of grief on either side of them. The poet has not cheered up. He remembers the bitterness perfectly well, and then, deliberately, he calls something else to mind: God’s compassion has not run out, and there will be a fresh supply at daybreak. Hope here is something a person does, with effort, while still sad. You can hold both as he does. Tell God one thing that hurts, then one thing you know to be true of him.',
      prayer:
        'Faithful God, meet me tomorrow morning with mercy I have not used yet.',
    },
    {
      title: 'At the potter’s house',
      reading: 'Jer.18.1-Jer.18.6',
      devotional:
        'Watch a potter for long enough and you will see a pot go wrong. The wall wobbles, the rim folds, and the whole thing slumps on the wheel. Jeremiah notices what happens next: the same hands gather the same clay and begin another vessel. It was a warning to a stubborn nation, and there is hope in it too, for as long as the clay stays soft. Some plan of yours may have collapsed, through your fault or nobody’s. Can you let God make something other than what you had in mind?',
      prayer: 'Potter, keep me soft in your hands.',
    },
    {
      title: 'Buying the field',
      reading: 'Jer.32.6-Jer.32.15',
      devotional:
        'It may be the worst property deal in the Bible. The Babylonian army is at the walls, Jeremiah is under guard, and his cousin turns up wanting to sell a field. The prophet weighs out seventeen shekels, signs before witnesses and has the deeds sealed in a clay jar, because God has said that vineyards will be bought here again. He will probably never farm it. Hope sometimes looks like paperwork. Think of a small investment you could make in a future you may not see: a child, a congregation, a tree.',
      prayer:
        'God of the years ahead, help me act as though your word is true.',
    },
    {
      title: 'Though the fig tree fails',
      reading: 'Hab.3.17-Hab.3.19',
      devotional:
        'Habakkuk walks around the farm in his mind and empties it. No figs, no grapes, no olives, no grain, nothing in the pens. This is what invasion will mean, and he has spent most of his short book arguing with God about it. When everything has been subtracted, he finds that God is still there, and he resolves to rejoice in him. Such joy cannot be hurried, and the arguing was part of how he reached it. Write your own sentence beginning with “though.” If you cannot finish it yet, ask for sure footing where you are.',
      prayer: 'Lord, be my strength when the shelves are bare.',
    },
    {
      title: 'The Ancient of Days',
      reading: 'Dan.7.9-Dan.7.14',
      devotional:
        'Daniel has been dreaming of empires, and they look like monsters. One of them will not stop boasting. Then, without any fuss, thrones are set out and the Ancient of Days takes his seat. The kingdom that lasts is handed to someone with a human face, one like a son of man, and Jesus would later take that title for himself. If the news has been getting into your dreams, this vision is for you. Name the powers that alarm you, one by one, and picture each of them standing in that court.',
      prayer: 'Son of Man, your kingdom will outlast all that frightens me.',
    },
    {
      title: 'A sanctuary far from home',
      reading: 'Ezek.11.14-Ezek.11.20',
      devotional:
        'Those left in Jerusalem had a simple theory about the exiles: far from the temple meant far from God. He contradicts them. In the countries where his people are scattered, he himself will be their sanctuary, and he promises to replace their stony hearts with hearts that can feel. This second week is full of such promises, all made to people with little to show for themselves. Has disappointment hardened some part of you? You cannot perform this operation yourself, and you need not travel anywhere special to ask for it.',
      prayer: 'Be my sanctuary here, Lord, and give me a living heart.',
    },
    {
      title: 'I myself will search',
      reading: 'Ezek.34.11-Ezek.34.16',
      devotional:
        'Israel’s leaders had looked after themselves and let the flock wander off into the dark. God’s anger at them turns into a string of promises, and it is worth counting how often he says “I will.” He will search, gather, feed and bandage, and he will do it personally. Anyone who has been let down by a person in spiritual authority should know that God takes the side of the sheep. You began this fast in order to seek him. Rest today in the thought that he set out looking for you first.',
      prayer:
        'Shepherd, find me, and find the ones I know who were driven away.',
    },
    {
      title: 'Can these bones live?',
      reading: 'Ezek.37.1-Ezek.37.14',
      devotional:
        'God leads Ezekiel all around the valley, making sure he sees how many bones there are and how dry. Only then does he ask whether they can live. The prophet cannot bring himself to say yes and will not say no. He says, “You know.” That is enough faith to be going on with, and soon there is a rattling, and after it, breath. The vision was given to people who said their hope was gone. Where have you stopped expecting anything? Take God to that valley, and give him Ezekiel’s answer.',
      prayer: 'Breath of God, come to what is lifeless in me.',
    },
    {
      title: 'Walk and not faint',
      reading: 'Isa.40.27-Isa.40.31',
      devotional:
        'We might have put it the other way around: first walking, then running, and at last soaring like eagles. Isaiah ends with walking, perhaps because it is the hardest. His hearers feel overlooked, and their exile has gone on so long that even the young are tired. He tells them that the Creator never grows weary and likes to give strength to those who have none. This is the middle day of your fast, with the novelty gone and the end some way off. An ordinary, plodding day spent waiting on God is a fine thing.',
      prayer: 'Everlasting God, give me strength for the next few steps.',
    },
    {
      title: 'Called by name',
      reading: 'Isa.43.1-Isa.43.7',
      devotional:
        'To the empire they were a labor force, and some of them had even been renamed. God speaks to the exiles as the one who made them and knows what they are really called. He says “when” you pass through the waters, so he is promising no dry route, but he will be in the river with them. And in verse four he says outright that he loves them. Many of us believe that more easily about other people. Read the first verse again with your own name in it, and resist the urge to argue.',
      prayer: 'Redeemer, I am yours; help me believe it in deep water.',
    },
    {
      title: 'On the palms of his hands',
      reading: 'Isa.49.13-Isa.49.16',
      devotional:
        'Heaven and earth are invited to sing, and one small voice declines. Zion says that the Lord has forgotten her. God stops the music to answer. Could a nursing mother forget her baby? Even if she could, he will not, and he holds out his hands to show where he has engraved her. Her broken walls are always in front of him. If you have ever stood silent in a room full of happy worshipers, notice how gently he treats the one who cannot join in. Remember someone today who may feel forgotten, and let them know otherwise.',
      prayer: 'Lord, when I feel forgotten, show me your hands.',
    },
    {
      title: 'Without money',
      reading: 'Isa.55.1-Isa.55.3',
      devotional:
        'God sounds like a market trader here, calling out over the crowd, except that everything on the stall is free. Water, wine, milk, the richest food: the only qualification is to be thirsty. He seems baffled that people keep walking past to spend their wages on things that leave them empty. Two weeks of plain meals may have shown you what you usually reach for when you are bored or low. Did it ever satisfy for long? The way to eat at this stall, Isaiah says, is to listen. Read the invitation once more, unhurriedly.',
      prayer: 'I am thirsty, Lord, and I accept your invitation.',
    },
    {
      title: 'Shouts and tears',
      reading: 'Ezra.3.8-Ezra.3.13',
      devotional:
        'The last week brings us home to Jerusalem, where the foundation of a new temple has just been laid. The young people cheer. The old people, who remember the first one, weep aloud, and from a distance nobody can tell the two sounds apart. Scripture corrects neither group. New beginnings often come with an ache for what will never be the same, in a second marriage, a new church or a life after loss. Both sounds belong in worship. Make room for whichever is yours, and be tender toward the person making the other.',
      prayer: 'Good Lord, receive my gladness and my grief together.',
    },
    {
      title: 'Consider your ways',
      reading: 'Hag.1.2-Hag.1.8',
      devotional:
        'Nobody decided to abandon the temple. There was opposition, then there were harvests to get in and houses to finish, and everyone agreed that the time was not quite right. Some sixteen years went by like that. Haggai asks the people to look at their lives, so busy and so oddly unsatisfying, like wages dropped into a bag with holes. His remedy is refreshingly concrete: go up the hill and fetch some wood. What have you been meaning to do for God when things settle down? Work out what the first plank would be.',
      prayer: 'Lord, I have said “later” long enough; help me start.',
    },
    {
      title: 'The day of small things',
      reading: 'Zech.4.6-Zech.4.10',
      devotional:
        'Zerubbabel has a mountain of rubble, a discouraged crew and a stone on the end of a string. The word that comes to him is that the work will be finished by God’s Spirit, and that when the last stone goes up everyone will shout about grace. Meanwhile heaven is glad just to see the plumb line in his hand. You might have hoped for bigger changes by the seventeenth day. A slightly longer patience or five minutes of real prayer can seem hardly worth mentioning. God does not despise them, so neither should you.',
      prayer: 'Spirit of God, finish the small thing you have started in me.',
    },
    {
      title: 'He sat down and wept',
      reading: 'Neh.1',
      devotional:
        'Nehemiah has a secure job in the palace, a long way from Jerusalem’s broken wall. He could have said what a pity it was and gone back to work. He lets the news reach him, and this most practical of men spends days weeping, fasting and reminding God of his promises. By the end of the prayer he has begun to suspect that he is part of the answer. We hear of more suffering than anyone could carry. Ask which one piece of it is meant for you, and stay with that.',
      prayer:
        'God of heaven, show me the broken wall that is mine to care about.',
    },
    {
      title: 'A prayer between sentences',
      reading: 'Neh.2.1-Neh.2.8',
      devotional:
        'Four months later the king asks Nehemiah what he wants. In the gap between the question and the reply, badly frightened and with the wine still in his hand, he prays. It can only have taken a breath, but it had a whole winter of prayer behind it. He also turns out to have thought about travel permits and timber. Praying and planning have been growing side by side. If a door opened tomorrow on the matter you are fasting about, would you know what to ask for? Spend some of today getting ready.',
      prayer: 'Lord, be with me in the moment before I speak.',
    },
    {
      title: 'Joy is your strength',
      reading: 'Neh.8.8-Neh.8.12',
      devotional:
        'When the people finally hear God’s law and understand it, they burst into tears at how far they have strayed. Their leaders do something unexpected and send them off to lunch. The day is holy, so there should be rich food and sweet drinks, with portions carried to anyone who has none. Sorrow has done its work, and joy will make them strong. Your own season of plain eating is almost complete. Plan a celebration for the days after it, easing back gently, and decide now who should get a share.',
      prayer: 'God of joy, teach me to feast as sincerely as I fast.',
    },
    {
      title: 'Heard from the first day',
      reading: 'Dan.10.10-Dan.10.19',
      devotional:
        'We find Daniel where we left him, at the end of three silent weeks and with no strength left. A hand helps him up, and a messenger tells him two things. He is greatly loved, and his words were heard on the very first day. All that time, more was going on than he could see. You may be finishing with new clarity, or with the same question you wrote down at the start. Silence is no evidence that you were ignored. Read your sentence to God again, and go in peace.',
      prayer: 'Thank you, Lord, for hearing me from the beginning.',
    },
  ],
};
