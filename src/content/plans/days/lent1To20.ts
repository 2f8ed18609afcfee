import type {PlanDay} from '../types';

export const LENT_DAYS_1_TO_20: PlanDay[] = [
  {
    title: 'Ash Wednesday',
    reading: 'Gen.3.8-Gen.3.21',
    devotional:
      'All over the world today, people are being told that they are dust. The words come from this scene in the garden, where two frightened people crouch among the trees and pass the blame. It is a sad story, but look at what God does in it. He comes walking, he calls out to ask where they are, and before they leave he makes them clothes. Lent begins when we answer his question truthfully. You are mortal, you have done wrong, and you are being looked for. Come out from the trees and tell him where you are.',
    prayer: 'God who formed me from dust, here I am.',
  },
  {
    title: 'A clean heart',
    reading: 'Ps.51.1-Ps.51.12',
    devotional:
      'David had taken another man’s wife and arranged the man’s death. When he finally faces it, he offers no excuses and no program of self-improvement. He asks to be washed, and then he asks for something only God can do, using the verb from the first line of the Bible: create. It is tempting to treat Lent as six weeks of repairs we carry out on ourselves. Begin by admitting what is beyond you. And notice that David dares to ask for his joy back, because that is where repentance is heading.',
    prayer: 'Create a clean heart in me, God, and give me back my joy.',
  },
  {
    title: 'Forty days for Nineveh',
    reading: 'Jonah.3',
    devotional:
      'Jonah’s sermon is one sentence long and contains no hope at all. Yet the whole city stops in its tracks, and the king climbs off his throne to sit in the ashes, on nothing stronger than “who knows?” What God notices, we are told, is that they turned from their evil ways. The sackcloth mattered because the violence stopped. You have forty days too, and far better grounds for expecting mercy. Alongside what you have given up for Lent, is there something that hurts another person and simply needs to end?',
    prayer: 'Merciful God, turn me around where it counts.',
  },
  {
    title: 'Feasting and fasting',
    reading: 'Luke.5.27-Luke.5.35',
    devotional:
      'Levi’s first act as a disciple is to throw a party, and Jesus is criticized for enjoying it. Why do his followers not fast? He answers that nobody fasts at a wedding, though days are coming when the bridegroom will be taken away. Christians have lived with both halves of that answer ever since. We fast because we miss him, and we feast because he is alive. That is why the Sundays of Lent are left out of the forty days. Tomorrow, lay your fast down with an easy mind and enjoy your place among Levi’s guests.',
    prayer: 'Jesus, be the reason for my fasting and my feasting.',
  },
  {
    title: 'Deep water',
    reading: 'Luke.5.1-Luke.5.11',
    devotional:
      'Simon knows fishing, and he knows there is nothing out there this morning. He lets the nets down only because Jesus says so. When they come up bursting, he falls to his knees among the fish and begs Jesus to go away, for he has suddenly seen what kind of man he is. Jesus tells him not to be afraid and gives him a job. Getting closer to Christ often makes us more aware of our faults. If that happens to you this Lent, take it as a sign that he is in the boat.',
    prayer: 'Lord, do not go away from me; take me with you.',
  },
  {
    title: 'The hardest name',
    reading: 'Luke.6.27-Luke.6.36',
    devotional:
      'You might say that you have no enemies. But there is probably someone whose name on your phone makes your stomach tighten. Jesus gives us things to do about that person, and none of them depends on feeling fond: do good, bless, pray. His reason is family likeness, since our Father is kind to the ungrateful. Loving someone does not require you to stay within reach of their abuse, and prayer can be offered from a safe distance. Say the name to God today, and ask for one good thing on their behalf.',
    prayer: 'Father, make me merciful the way you are.',
  },
  {
    title: 'The speck and the beam',
    reading: 'Luke.6.37-Luke.6.42',
    devotional:
      'Jesus grew up around a carpenter’s bench, and he must have enjoyed this joke: a man with a roof beam sticking out of his face, leaning in to help with a bit of sawdust. We laugh, and then recall our last conversation. Other people’s faults are so interesting, and so easy to see. He does want the speck dealt with eventually, by someone whose own experience has made them careful. For one day, try fasting from criticism, including the silent kind. Each time a verdict forms, ask whether anything similar is true of you.',
    prayer: 'Clear my sight, Lord, and soften my judgments.',
  },
  {
    title: 'Do you see this woman?',
    reading: 'Luke.7.36-Luke.7.50',
    devotional:
      'Simon has been a correct and chilly host. Then a woman with a reputation comes in off the street and weeps all over Jesus’ feet. Simon sees a type of person; Jesus asks him to look again, and tells a story about two debtors, neither of whom could pay. The difference between the host and the intruder is that she knows what she has been forgiven. This is why Lent asks us to look at our sins at all. Counting the canceled debt is how love grows warm. What has he let you off?',
    prayer: 'Jesus, you have forgiven me much; let me love you much.',
  },
  {
    title: 'Among the thorns',
    reading: 'Luke.8.4-Luke.8.15',
    devotional:
      'The seed among the thorns does not die. It just never ripens, because too much else is growing in the same bed. Jesus names the weeds as worries, riches and pleasures, and most of them would look quite respectable on a calendar. A fast is a bit of weeding, clearing a patch so that light can reach what God has sown. Walk through an ordinary day in your mind and see what takes up the most room. Pull up one thing. Then be patient, for even good soil takes a whole season.',
    prayer: 'Sower of the word, make room in me for it to ripen.',
  },
  {
    title: 'Asleep in the boat',
    reading: 'Luke.8.22-Luke.8.25',
    devotional:
      'It was Jesus’ idea to cross the lake, so the disciples are in this storm because they did as he said. And he is asleep. They wake him with more panic than faith, and he stills the wind for them all the same, before asking where their trust has gone. They reach the shore with a better question than the one they set out with: who is this? Following him will sometimes take you into rough weather. Shout if you need to. A frightened prayer is still addressed to the right person.',
    prayer: 'Master, the water is coming in; speak your peace.',
  },
  {
    title: 'Who do you say I am?',
    reading: 'Luke.9.18-Luke.9.25',
    devotional:
      'Reporting other people’s opinions of Jesus is easy, and the disciples do it well. Then he asks for theirs. Peter gets the answer right, and is at once told what it involves: rejection and death for the Christ, and a cross for anyone who follows. Self-denial, in this sense, goes well beyond chocolate. It means letting someone else be the center of your life, and finding, oddly, that you get your life back. Answer his question today in your own words, without borrowed phrases. What would change by tonight if you meant it?',
    prayer: 'You are God’s Christ, and I want to follow you today.',
  },
  {
    title: 'Toward Jerusalem',
    reading: 'Luke.9.51-Luke.9.56',
    devotional:
      'Here Luke’s story turns a corner. Jesus sets his face toward Jerusalem, knowing what waits there, and everything that follows happens on that road. The very first village refuses him a bed, and James and John offer to call down fire on it. They are on the right journey in entirely the wrong spirit. He rebukes them and walks on to the next village. Religious effort can make us harsh with people who do not share it. When you are slighted today, see whether you can be as resolute as Jesus and as slow to strike back.',
    prayer: 'Lord, give me your determination and your gentleness with it.',
  },
  {
    title: 'Martha, Martha',
    reading: 'Luke.10.38-Luke.10.42',
    devotional:
      'Martha is the one who opened her door, and somebody does have to cook. But along the way her welcome has curdled, until she is angry with her sister and half convinced that her guest does not care. Jesus says her name twice, as you would to someone you are fond of. He would like her company more than another dish. Even Lent can become one more thing to get done for him. Leave a chore unfinished today and sit down for ten minutes, in full view of the mess, to listen.',
    prayer: 'Jesus, call me by name when I am worried about many things.',
  },
  {
    title: 'Knocking at midnight',
    reading: 'Luke.11.5-Luke.11.13',
    devotional:
      'The man at the door has an unexpected guest and an empty cupboard, so he wakes the neighbor. It is a good description of praying for others: a friend has come to me, and I have nothing to give. If even a grumpy householder gets up in the end, Jesus says, think how much more willing your Father is. He plays no cruel tricks on his children, and the gift he most wants to give is his own Spirit. Whose need is more than you can meet? Go and knock for them, without embarrassment.',
    prayer: 'Father, I have nothing to set before them; give us your Spirit.',
  },
  {
    title: 'Bigger barns',
    reading: 'Luke.12.13-Luke.12.21',
    devotional:
      'The rich farmer’s favorite words are “I” and “my.” He has had a wonderful harvest and has nobody to discuss it with but himself. It never crosses his mind that there is storage available in his neighbors’ empty kitchens. He has planned for everything except meeting God. Giving to the poor has always gone along with fasting in Lent, because it loosens the same grip. Open a closet or a bank statement today and find something you have more of than you need. Move it along while you can.',
    prayer: 'God, make me rich in the things that matter to you.',
  },
  {
    title: 'Standing up straight',
    reading: 'Luke.13.10-Luke.13.17',
    devotional:
      'For eighteen years she has known people mainly by their feet. She asks for nothing that morning; she has just come to worship as usual. Jesus sees her, calls her over and, when an official objects, gives her a title in front of everyone: daughter of Abraham. To his mind the day of rest is the perfect day for untying someone. If you have been thinking that Lent means keeping your head down in shame, watch which way he moves her. Go to worship tomorrow as someone he has noticed, and look out for who else is bowed low.',
    prayer: 'Lord, lift my head so that I can praise you.',
  },
  {
    title: 'One more year',
    reading: 'Luke.13.6-Luke.13.9',
    devotional:
      'Three years without a fig is a fair trial, and the owner has a point. But the gardener asks for one more year, and offers to do the work himself, with a spade and a load of manure. Jesus leaves the story there, so we never learn how the tree did. The time is a gift, and it is meant to be used. Some part of your life may have been barren for so long that you are ready to write it off. Could the present disturbance around your roots be someone taking trouble over you?',
    prayer: 'Patient Gardener, dig where you need to, and bring fruit from me.',
  },
  {
    title: 'Under her wings',
    reading: 'Luke.13.31-Luke.13.35',
    devotional:
      'Having just called Herod a fox, Jesus might have chosen a lion or an eagle to describe himself. He chooses a hen. She has no weapons to speak of, and all she can do is spread her wings and put her body between the danger and her chicks. His grief is that they will not come. Anyone who has loved a person and been unable to protect them knows a little of this. Bring that person to him today, since he understands. And ask whether you have been staying out in the yard yourself.',
    prayer: 'Gather me in, Jesus, along with those I ache for.',
  },
  {
    title: 'Until she finds it',
    reading: 'Luke.15.1-Luke.15.10',
    devotional:
      'Neither the sheep nor the coin contributes much to its own rescue. One gets lost and the other lies in the dust. All the energy belongs to the shepherd out on the hills and the woman with her lamp and broom, and both are so delighted afterward that they call the neighbors in. This, Jesus says, is how heaven feels about one person repenting. We usually picture God receiving our confession with a sigh. Make yours today, briefly and honestly, and then try to imagine the sound of the celebration.',
    prayer: 'Thank you, Lord, for searching until you found me.',
  },
  {
    title: 'While he was still far off',
    reading: 'Luke.15.11-Luke.15.24',
    devotional:
      'It is hunger that starts the younger son toward home, which is hardly the noblest of motives. He prepares a speech on the way, ending with an offer to work as a hired hand. He never gets to that part. His father has seen him in the distance and is running, and soon is shouting for a robe and shoes and dinner. At the midpoint of Lent, check whether you are still rehearsing terms on which God might take you back. There is no vacancy for a servant. He wants his child.',
    prayer: 'Father, I am coming home, and I will let you hold me.',
  },
];
