import type {FastPlan} from './types';

export const PSALMS_21_PLAN: FastPlan = {
  id: 'psalms-21',
  title: 'Praying the Psalms',
  summary: 'Trade a daily treat for a psalm.',
  description:
    'The Psalms have taught God’s people to pray for thousands of years. In this gentle fast you keep your usual meals, set aside snacks and sweets, and pray one psalm a day, moving from trust through honest lament to praise.',
  durationDays: 21,
  level: 'beginner',
  type: 'partial',
  scriptureBasis: 'Ps.63.1-Ps.63.5',
  cardReference: 'Ps.19.14',
  rules: [
    'Eat your usual meals, and set aside snacks, sweets and alcohol.',
    'Drink water throughout the day.',
    'Read the day’s psalm aloud, and return to one line of it when you miss a treat.',
    'If you need food between meals for your health, have it.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Put down roots in God’s word, day and night.',
      reference: 'Ps.1.2-Ps.1.3',
    },
    {text: 'Learn to pour out your heart to God.', reference: 'Ps.62.8'},
    {
      text: 'Find your soul satisfied in God’s love.',
      reference: 'Ps.63.3-Ps.63.5',
    },
    {text: 'Remember God’s kindness and give thanks.', reference: 'Ps.103.2'},
  ],
  days: [
    {
      title: 'Planted by water',
      reading: 'Ps.1',
      devotional:
        'A tree does not look as if it is doing much. Its real work goes on underground, where the roots keep finding the stream, and the fruit comes when it is the season for fruit. The book of Psalms opens by saying that a person who lingers over God’s words is like that. To meditate, here, is to murmur something over to yourself, the way you might hum a tune. Pick one phrase from this psalm and take it with you. Whenever you would have reached for a snack, say it again.',
      prayer: 'Lord, plant me near you and let me grow at your pace.',
    },
    {
      title: 'In the morning',
      reading: 'Ps.5',
      devotional:
        'David wakes up with problems. People are telling lies about him, and he can feel it before his feet touch the floor. So he lays his requests out in front of God first thing, like someone arranging wood on an altar, and then he watches to see what God will do. Most of us rehearse our worries at that hour anyway. It is a small change to rehearse them to Someone. Go through the day ahead, appointment by appointment, asking for a straight path. In the evening, look back and see what you noticed.',
      prayer: 'My King and my God, here is my day; lead me through it.',
    },
    {
      title: 'Under the night sky',
      reading: 'Ps.8',
      devotional:
        'Anyone who has seen the stars from a really dark place knows the feeling in this psalm. The sky is so large, and we are so brief. David calls it all the work of God’s fingers, as though it were needlework, and what amazes him most is that such a maker keeps us in mind and trusts us with his creatures. You are very small, and you have been crowned with honor. So has everyone you will meet today. Go out after dark if you can, look up, and say the first verse aloud.',
      prayer: 'Majestic Lord, thank you for thinking of me.',
    },
    {
      title: 'Sweeter than honey',
      reading: 'Ps.19',
      devotional:
        'By the fourth day without dessert, a line about honey dripping from the comb may get your full attention. It was the sweetest thing David knew, and he says God’s instruction tastes better. The psalm moves from the sun, which reaches everything with its heat, to the word, which reaches just as far inside us, right down to the faults we cannot see. He seems to enjoy being known and set straight. Which words of Scripture have ever tasted good to you? Find them again today, and take your time over them.',
      prayer: 'May my words and my thoughts please you, my rock and redeemer.',
    },
    {
      title: 'You are with me',
      reading: 'Ps.23',
      devotional:
        'Something happens to the grammar in the middle of this psalm. In the green pastures David talks about God: he leads, he restores. When the path drops into the dark valley, he starts talking to him: you are with me. Many people have found the same, that the Shepherd they had heard about became someone they knew during the worst stretch of the road. These verses may be so familiar that they slide past. Slow them down by stressing a different word each time you read the opening line, and stop at the one you need.',
      prayer: 'My Shepherd, stay close in the pasture and in the valley.',
    },
    {
      title: 'One thing',
      reading: 'Ps.27',
      devotional:
        'With an army camped outside, you would expect David’s one request to be a bigger army. He asks to live in God’s house and gaze at his beauty. Fear scatters our attention over a hundred possibilities, and this single desire gathers his back together. Even so, he wavers; a few verses later he is begging God not to hide, and he ends by telling himself to wait. Confidence and anxiety can share a prayer. Try spending five minutes without asking for anything, simply thinking about what is beautiful in God.',
      prayer: 'Your face, Lord, is what I am looking for.',
    },
    {
      title: 'A thirsty soul',
      reading: 'Ps.63',
      devotional:
        'The heading places David in the wilderness of Judah, where thirst is no figure of speech. He takes what his dry mouth is telling him and turns it into a prayer: this is how I want you, God. Before long he is talking like a man at a banquet, though nothing in the landscape has changed. A week into your fast, you have small cravings of your own to work with. Each can be a reminder of a deeper one. And should you lie awake tonight, do as he did and go over the ways God has helped you.',
      prayer: 'God, you are my God, and your love is better than life.',
    },
    {
      title: 'How long?',
      reading: 'Ps.13',
      devotional:
        'Four times in two verses David asks how long this will go on. He accuses God of forgetting him, and that complaint was put in the hymnbook for everyone to sing. This week’s psalms give you permission to be honest. Today’s has a simple pattern you can follow: say what is wrong, ask for what you need, and then say what you still trust. The last step may take a while to reach, and it is all right to stay with the first. What have you been too polite to mention?',
      prayer: 'How long, Lord? I am still holding on to your love.',
    },
    {
      title: 'Talking to your soul',
      reading: 'Ps.42',
      devotional:
        'The singer used to lead the crowd to worship, and now he is far from home and living on tears. In the middle of praying he does a curious thing: he turns and questions himself. Why so downcast? He listens to his sadness, and then he answers it, telling his soul to hope in God. It does not work at once, and he has to say it again at the end. Speak to yourself today as kindly and as firmly as he does. If the heaviness has lasted a long time, let a friend or a doctor hear about it too.',
      prayer: 'Living God, I miss you; bring me to praise you again.',
    },
    {
      title: 'When I kept silent',
      reading: 'Ps.32',
      devotional:
        'Keeping a secret from God is exhausting, and pointless as well. David remembers how it drained him, like the heat of high summer, day after day. Then he owned up, and the forgiveness arrives in the very same verse, with no waiting period. The man who had been hiding from God now calls God his hiding place. Perhaps you know just what you have been avoiding. Say it in plain words, without the explanation you have prepared. Then read the opening verses again, because they describe you.',
      prayer: 'God, I am done with hiding; thank you for forgiving me.',
    },
    {
      title: 'Be still',
      reading: 'Ps.46',
      devotional:
        'We tend to print “be still” over pictures of calm lakes. In the psalm, mountains are sliding into the sea and nations are at war. The words are a command, spoken over all that uproar by the God who snaps bows and burns shields, and they mean something like “put it down.” Through the middle of the scene runs a quiet river, making his city glad. What are you gripping as though the world depended on you? Sit with your hands closed and name it. Then open them, and repeat the psalm’s refrain.',
      prayer: 'God of Jacob, you are with us, and I can let go.',
    },
    {
      title: 'My feet almost slipped',
      reading: 'Ps.73',
      devotional:
        'Asaph admits what few of us will: he envied people who ignore God and do very nicely. Why had he bothered to be good? Thinking it over only made it worse, until he went into the sanctuary and saw things from the far end. His best discovery was that even while he was bitter and unreasonable, God had been holding his right hand. Giving things up can make other people’s lives look especially appealing. Tell God whose life you have been wanting. Stay until you can see something of what you have in him.',
      prayer: 'Whom do I have but you, God? Be my portion.',
    },
    {
      title: 'More than watchmen',
      reading: 'Ps.130',
      devotional:
        'A night watchman can do nothing to hurry the sun. He is cold and tired, and he keeps looking east, yet he never seriously doubts that morning is on its way. The psalmist waits for God like that. He is in deep water, partly of his own making, and he knows that if God kept a ledger nobody could stand. His hope rests on the fact that forgiveness is found with him. Pray this psalm for yourself, and then a second time for someone who is awake in a hospital, a prison or an empty house.',
      prayer: 'Out of the depths I call, Lord, and I watch for your morning.',
    },
    {
      title: 'Like a weaned child',
      reading: 'Ps.131',
      devotional:
        'A hungry infant on its mother’s lap is all business, rooting and fretting until it is fed. A weaned child climbs up just to be there. Getting from one to the other involves some tears, and David says he has had to quiet his soul, so it evidently made a noise. He has also stopped trying to solve matters too great for him. After two weeks of small refusals, you may know a little about weaning. This psalm takes twenty seconds to read. Spend the rest of your time leaning on God, with no agenda.',
      prayer: 'Here I am, Lord, content to be near you.',
    },
    {
      title: 'Searched and known',
      reading: 'Ps.139',
      devotional:
        'Would you like to be completely known? David seems unsure at first, and thinks about how far he would have to go to get away. But at the farthest edge of the sea he finds a hand waiting to hold him, the same one that knit him together before he was born. Your body is that careful work, and fasting is never a way to punish it. Feeling so safe, David blurts out even his hatred, and then asks God to look that over too. Thank your maker for three things your body lets you do.',
      prayer: 'Search me, God, and lead me in the everlasting way.',
    },
    {
      title: 'Counting our days',
      reading: 'Ps.90',
      devotional:
        'Moses buried a whole generation in the desert, and the prayer that bears his name is frank about how short life is. We are grass, green at breakfast and dry by evening. He asks to learn to count his days, since people who know their time is limited tend to spend it more wisely. Yet the psalm begins with a home that outlasts the mountains, and it ends by asking God to make our work endure. Look at what you have planned for today. Which part will you be glad to have done, and who is it for?',
      prayer: 'Eternal God, give lasting worth to the work of my hands.',
    },
    {
      title: 'Even the sparrow',
      reading: 'Ps.84',
      devotional:
        'A pilgrim arrives at the temple and notices that birds have nested near the altar. He envies them a little, getting to live there. If God has room for a sparrow and her untidy family, there must be room for him, even if it is only a spot by the door. He remembers the road as well, and the valley of weeping that travelers somehow turned into springs. We are meant to make this journey in company. Give thanks for a place where you have met God among other people, or ask him to lead you to one.',
      prayer: 'Lord, let me be at home wherever you are worshiped.',
    },
    {
      title: 'Your keeper',
      reading: 'Ps.121',
      devotional:
        'This is a song for setting out. The traveler eyes the hills, where there may be robbers and will certainly be loose stones, and wonders where help will come from. Then another voice seems to take over, like a parent at the door, saying again and again that the Lord will keep you. He does not doze off, so you may. The blessing covers going out and coming in, which is most of life. Say it at your own front door today, over yourself or over someone you have to let out of your sight.',
      prayer: 'Maker of heaven and earth, keep those I cannot keep.',
    },
    {
      title: 'Forget none of it',
      reading: 'Ps.103',
      devotional:
        'Grievances remember themselves, but kindnesses have to be written down. David takes his own soul in hand and makes it go through the list: forgiven, rescued, crowned, satisfied. He searches for measurements big enough, the height of the sky and the distance from east to west, and then settles on something closer to home, a father who knows how fragile his children are. Make your own list today, ten lines long, and be particular. Include something from these past weeks. Read it aloud to God, and save it for a day when you have forgotten.',
      prayer: 'With all that is in me, Lord, I bless your holy name.',
    },
    {
      title: 'Seed and sheaves',
      reading: 'Ps.126',
      devotional:
        'The first half of this song remembers a day so good that it felt like dreaming. The second half asks God to do it again, because life has since gone dry. In between stands a farmer in a lean year, crying as he throws into the ground the grain his family could have eaten. He goes out and sows anyway. Much of our praying is like that, buried with nothing to show, and the harvest keeps its own calendar. Recall a time God made you laugh for joy, and let it give you heart for one more handful.',
      prayer: 'Lord, I trust you with what I have sown in tears.',
    },
    {
      title: 'Everything that has breath',
      reading: 'Ps.150',
      devotional:
        'After all the complaints, confessions and sleepless nights, the book of Psalms ends with the whole band playing. There is not a single request left. Nothing that came before has been taken back; it has all been prayed through, and this is where it leads. The only instrument you need is your breath. So finish these three weeks noisily. Put on a song you love and sing along, and when you next taste something sweet, praise God for that too. There are well over a hundred psalms still waiting for you.',
      prayer: 'Hallelujah! Let every breath I have left praise you.',
    },
  ],
};
