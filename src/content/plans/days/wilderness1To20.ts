import type {PlanDay} from '../types';

export const WILDERNESS_DAYS_1_TO_20: PlanDay[] = [
  {
    title: 'Beloved first',
    reading: 'Matt.3.13-Matt.3.17',
    devotional:
      'Before Jesus has preached a sermon or faced one day in the desert, a voice from heaven calls him beloved. He walks into the wilderness with the river still in his hair and those words in his ears. The order matters for anyone setting out on forty days. If you fast in order to be loved, every stumble will frighten you. In Christ you are already welcome, and that leaves you free to go slowly, to learn and to begin again. Stay at the Jordan today. The desert can wait until you have heard this.',
    prayer: 'Father, let me set out as a child who is already loved.',
  },
  {
    title: 'Stones and bread',
    reading: 'Matt.4.1-Matt.4.4',
    devotional:
      'Matthew tells us, with some understatement, that Jesus was hungry. The tempter arrives at just that point and begins with “if,” picking at the very thing the Father had said at the river. Why should a true son have to wait? Jesus replies with a line from Deuteronomy. Bread is good, and he will one day hand it out to thousands, but he trusts his Father to provide it. When you are tired or empty, which of God’s words do you start to doubt? Write that one down and keep it in your pocket.',
    prayer: 'Lord, feed me with what you have said.',
  },
  {
    title: 'Nothing to prove',
    reading: 'Matt.4.5-Matt.4.7',
    devotional:
      'The second temptation comes with a Bible verse attached. Jump, says the devil, and make God catch you. It sounds like daring faith, yet Jesus calls it putting God to the test, and he stays where he is. Fasting can carry the same whisper: push harder, ignore the warning signs, and surely heaven will have to respond. You have no need to put yourself in danger to find out whether God cares. Keep to your plan, eat your meals and rest when your body asks. Trust is content to take the stairs.',
    prayer: 'God, save me from testing the love I could simply trust.',
  },
  {
    title: 'The shortcut',
    reading: 'Matt.4.8-Matt.4.11',
    devotional:
      'All the kingdoms of the world are on offer, and the price is one bow. Think of the good Jesus could do with them, and without a cross. Our strongest temptations often work like this, promising something worthwhile by a crooked route: peace through a small lie, security through a little greed. Jesus will worship God alone and take the long road. Afterward angels come and look after him, bringing the care he had refused to seize. Where are you being offered a shortcut at the moment, and what would you have to bow to?',
    prayer: 'Lord, I would rather go the long way with you.',
  },
  {
    title: 'Turning aside',
    reading: 'Exod.3.1-Exod.3.12',
    devotional:
      'The words Jesus quoted in the desert came from Israel’s own wilderness years, so we go back to where that story starts. Moses is at Horeb on a working day, minding another man’s sheep. A bush is burning and he leaves the path to look. It is then that God calls his name, and tells him of a suffering people whose cries have been heard all along. Your fast is a way of leaving the path for a few minutes. Give God your curiosity, and do not be surprised if he talks about someone else’s pain.',
    prayer: 'Here I am, Lord; I have stopped to listen.',
  },
  {
    title: 'The long way around',
    reading: 'Exod.13.17-Exod.13.22',
    devotional:
      'There was a direct road out of Egypt, and God did not use it. It led toward war, and he knew what newly freed slaves could bear. From the ground the detour must have looked like a mistake, since the kindness behind it was out of sight. What the people could see was a cloud by day and a fire by night, which never left them. We are seldom told the reasons for our own delays. Bring God the part of your life that is taking too long, and look for signs of his company there.',
    prayer: 'Guide me, Lord, when I cannot make sense of the route.',
  },
  {
    title: 'Stand still',
    reading: 'Exod.14.10-Exod.14.22',
    devotional:
      'With the sea in front and chariots behind, the Israelites decide that slavery had its good points. Fear can make almost any old life look attractive. Moses tells them to stand still, because this fight belongs to the Lord, and soon afterward God tells them to move forward. Both instructions ask for trust. They cannot part the water, and they do have to walk. Take one thing that frightens you and divide it honestly in two: the part only God can do, and the step that is yours. Leave the first with him before you attempt the second.',
    prayer: 'Lord, quiet my panic and show me when to walk.',
  },
  {
    title: 'Bitter water',
    reading: 'Exod.15.22-Exod.15.27',
    devotional:
      'Three days after the singing and the tambourines, the people reach a pool they cannot drink from. They name it Marah, bitter. The glow of a new beginning wears off about that quickly for most of us, and by now your fast may feel merely inconvenient. The crowd complains to Moses; Moses takes the same complaint to God and is shown what to do. Try sending your grumbles in that direction. And read to the last verse, where there are twelve springs and seventy palms. Marah was one stop on a much longer journey.',
    prayer: 'God, I bring you what has turned bitter in me.',
  },
  {
    title: 'Enough for today',
    reading: 'Exod.16.13-Exod.16.21',
    devotional:
      'Manna would not keep. Those who hid some overnight woke to a smell and a jar of worms, and it is easy to sympathize with them. People who have gone short like to have a little put by. God was teaching them, one breakfast at a time, that he would still be there in the morning. If you count up the days left in this fast, you may feel you lack the strength for them. You have only been asked to live this one. Gather what is here, and go to bed with empty hands.',
    prayer: 'Give me today’s bread, Father, and a quiet mind about the rest.',
  },
  {
    title: 'The gift of stopping',
    reading: 'Exod.16.22-Exod.16.30',
    devotional:
      'Pharaoh never gave anyone a day off. So when God provides a double portion and tells his people to stay home, some of them go out searching anyway, across bare ground. They have left Egypt, but its timetable is still in their bones. Moses has to explain that the Sabbath is something the Lord has given them. Do you find it easier to give up a meal than to give up being useful? Look at the coming week and protect a stretch of it for rest. Do the preparing beforehand, and then really stop.',
    prayer: 'Lord of the Sabbath, teach me that I am free to rest.',
  },
  {
    title: 'Is God among us?',
    reading: 'Exod.17.1-Exod.17.7',
    devotional:
      'Underneath the quarrel at Rephidim lies a question that only surfaces in the last verse: is the Lord with us or not? The people’s thirst is real, and it has turned into suspicion. God’s response is remarkably patient. He goes ahead to the rock at Horeb, stands there himself, and gives water to the very crowd that is accusing him. Irritability often has a fear hidden inside it. If you have been short with people lately, ask what you are afraid of. Pour a glass of water, and drink it as a gift from the same hand.',
    prayer: 'Patient God, meet the fear beneath my sharp words.',
  },
  {
    title: 'Heavy hands',
    reading: 'Exod.17.8-Exod.17.13',
    devotional:
      'Moses means to hold the staff up all day, and his arms will not do it. Nobody on that hill tells him to have more faith. Aaron and Hur find him a stone to sit on, take a hand each and stay until sunset. It is one of the Bible’s best pictures of prayer: a tired old man, seated, propped up by his friends. Long efforts were meant to be shared. Send a message to someone who could stand on one side of you through these weeks, and ask whose arms you might hold in return.',
    prayer: 'Thank you, Lord, for those who hold me up.',
  },
  {
    title: 'Too heavy for you',
    reading: 'Exod.18.13-Exod.18.23',
    devotional:
      'Jethro watches his son-in-law work from morning until evening and tells him frankly that this is no good. Everything Moses is doing is worthwhile. He is also wearing out, and so are the people waiting in line. It takes a visitor to see it, and humility to listen. Saying no to a meal can make us better at saying no elsewhere, even to good things. Go through your responsibilities with God. Which one are you keeping because you like being needed, and who might flourish if you trusted them with it?',
    prayer: 'God, show me what to carry and what to hand on.',
  },
  {
    title: 'On eagles’ wings',
    reading: 'Exod.19.1-Exod.19.6',
    devotional:
      'The Israelites would have described the past weeks as a great deal of walking. God describes them as being carried, the way an eagle bears its young. He also names the destination, and it is unexpected: he has brought them to himself. The commandments are still a chapter away, and the land is years off, yet in the deepest sense they have arrived. Think back over a season when all you noticed was your own effort. Can you see now where you were being held? Whatever else you hope for from this fast, God himself is its goal.',
    prayer: 'You have carried me further than I knew, Lord; thank you.',
  },
  {
    title: 'While we wait',
    reading: 'Exod.32.1-Exod.32.6',
    devotional:
      'The golden calf begins with a delay. Moses has been up the mountain for weeks, nothing seems to be happening, and the people want something they can see. So they melt their earrings and make a god that will stay where it is put. When one comfort is removed, we are quick to manufacture another. You may have found that the space left by your fast has filled up with scrolling, shopping or extra work. Notice it without scolding yourself. Then try leaving ten minutes truly empty, and wait at the foot of the mountain.',
    prayer: 'Living God, keep me from filling your silence with substitutes.',
  },
  {
    title: 'Not without you',
    reading: 'Exod.33.12-Exod.33.17',
    devotional:
      'After the calf, Moses has one great concern: who will go with them? A land of milk and honey lies ahead, and he says he would sooner stay in the desert than travel there without God. Somewhere along the way, the Guide has come to matter more to him than the destination. Few of us can say that with a whole heart, but we can want to. Picture the thing you are praying for most, and ask for God’s company whether it comes or not. He knows you, as he knew Moses, by name.',
    prayer: 'Wherever I go from here, Lord, come with me.',
  },
  {
    title: 'A second set of tablets',
    reading: 'Exod.34.1-Exod.34.9',
    devotional:
      'The first tablets lie in pieces, and God tells Moses to cut two more. He will write the same words again. It is here, after Israel’s worst betrayal, that he gives the fullest account of his own character, and the first thing he says is that he is merciful. He takes guilt seriously, and his kindness reaches to thousands. Perhaps you have a broken promise of your own, from last week or from long ago. Moses got up early and climbed the mountain with blank stone in his arms. You can come the same way.',
    prayer: 'Merciful and gracious God, write on my life again.',
  },
  {
    title: 'When the cloud stays',
    reading: 'Num.9.15-Num.9.23',
    devotional:
      'This passage repeats itself so much that you begin to feel what it describes. The cloud lifts and they go; the cloud settles and they stay, for a night, a month or a year. Imagine never knowing whether it was worth unpacking. Yet staying put is counted as obedience just as much as marching. You may be in a job, a town or a season of caring that you expected to have left by now. Ask God what faithfulness looks like in this camp, among these neighbors. The fire was there on the uneventful nights too.',
    prayer: 'Lord, make me willing to stay and ready to move.',
  },
  {
    title: 'Cucumbers and melons',
    reading: 'Num.11.4-Num.11.17',
    devotional:
      'The people can recite the menu of Egypt down to the garlic. They even remember the fish as free, having somehow forgotten the slavery that paid for it. Craving is a skillful editor. Meanwhile Moses has reached his limit and tells God so, in one of the bluntest prayers in Scripture, and he is given seventy people to share the load. If something you have left behind is starting to look golden, make yourself remember the whole of it. And if you are simply worn out, say that to God and to someone who can help.',
    prayer: 'God, keep my memory truthful and my prayers honest.',
  },
  {
    title: 'Grasshoppers',
    reading: 'Num.13.25-Num.13.33',
    devotional:
      'Twelve men spend forty days looking at the same country and come home with the same fruit. Ten of them can talk only about the size of its inhabitants. They felt like grasshoppers, they say, and they are sure they looked that way to everyone else. Caleb has seen the walls too, but he remembers who promised them the land. You are halfway through your own forty days. What report would you give? Include the difficulties, by all means, and be just as exact about the grapes. Name three good things you have found so far.',
    prayer: 'Lord, let me see what lies ahead with you in the picture.',
  },
];
