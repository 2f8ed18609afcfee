import type {PlanDay} from '../types';

export const LENT_DAYS_21_TO_40: PlanDay[] = [
  {
    title: 'The son who stayed',
    reading: 'Luke.15.25-Luke.15.32',
    devotional:
      'The older brother would have kept an excellent Lent. He has worked hard, broken no rules and kept careful count, and now he stands in the dark listening to music that he feels should have been for him. He has lived at home all these years like an employee. So for the second time that day the father leaves the house to fetch a son, and tells him that everything was already his. Does someone else’s easy welcome ever rankle with you? The story stops with the door open and the father waiting for an answer.',
    prayer: 'Father, melt my resentment and bring me in to the party.',
  },
  {
    title: 'Losing count',
    reading: 'Matt.18.21-Matt.18.35',
    devotional:
      'Peter thinks seven times is generous, and most of us would agree. Jesus replies with a story about a servant who is excused a debt of many lifetimes’ wages and then grabs a colleague by the throat over a few months’ pay. The smaller debt is real, and so is what was done to you. Forgiving does not call it nothing, or mean that trust is instantly restored. It means taking your hands off the other person’s neck, remembering what you were spared. That may need doing many times over the same wound. Could you start today?',
    prayer: 'Lord, out of the mercy you gave me, help me release this debt.',
  },
  {
    title: 'The man at the gate',
    reading: 'Luke.16.19-Luke.16.31',
    devotional:
      'We are not told that the rich man was cruel to Lazarus. He just went in and out of his own gate every day, well dressed and well fed, until the man lying there became part of the scenery. It later turns out that he even knew his name. Jesus gives that name to the beggar and none to the millionaire. The gulf between them was dug in life, when it was only a few steps wide. Who is on your daily route that you have learned not to see? Those steps can still be taken.',
    prayer: 'Open my eyes, Lord, to the person at my gate.',
  },
  {
    title: 'One turned back',
    reading: 'Luke.17.11-Luke.17.19',
    devotional:
      'The other nine were doing what they had been told, and no doubt they were thrilled. They had priests to see and families to run home to. Only the Samaritan stops in the road, turns around and goes back to the one who had mercy on him, and so he alone gets to meet Jesus up close. Gratitude nearly always involves an interruption like that. Think of something you once begged God for and now take for granted. Go back and say so. If a person had a hand in it, write to them as well.',
    prayer: 'Jesus, I have come back to say thank you.',
  },
  {
    title: 'Two prayers',
    reading: 'Luke.18.9-Luke.18.14',
    devotional:
      'This is an uncomfortable parable to read during a fast, since the man who fasts is the one who gets it wrong. Everything the Pharisee says about himself is probably true. But he prays with one eye on the person behind him, and he asks for nothing, so he leaves with nothing. The tax collector has a single line and goes home right with God. Be careful, too, of thanking God that you are not like the Pharisee. Leave your Lent at the door, well kept or badly, and stand at the back.',
    prayer: 'God, be merciful to me, a sinner.',
  },
  {
    title: 'Like a child',
    reading: 'Luke.18.15-Luke.18.17',
    devotional:
      'Luke says they were bringing babies, who could not follow a sermon or keep a commandment and had to be carried there. The disciples think Jesus has more important people to see. But the kingdom, he says, belongs to such as these, and there is no other way in. An infant is an expert at just one thing, which is being given what it needs. How are you at that? Let somebody help you today without evening the score. When you pray, skip the progress report and ask to be picked up.',
    prayer: 'Jesus, I have nothing to bring; receive me as you received them.',
  },
  {
    title: 'One thing lacking',
    reading: 'Luke.18.18-Luke.18.27',
    devotional:
      'The ruler is sincere, decent and rich, and he senses that something is missing. Jesus puts a finger on the one thing he cannot imagine living without, and invites him to trade it for a place on the road. The man grows very sad. His hands are too full to take what he came for. Most of us know, if we are quiet for a minute, which subject we hope Jesus will not raise. You can at least tell him that you are unable to let it go. Impossible cases, he says, are God’s work.',
    prayer: 'Lord, do in me what I cannot do, and open my hands.',
  },
  {
    title: 'What do you want?',
    reading: 'Luke.18.35-Luke.18.43',
    devotional:
      'Told to be quiet, the blind man outside Jericho shouts louder. Jesus is on his way to the cross, with a crowd sweeping him along, and he stands still for one beggar. Then he asks what might seem an unnecessary question: what do you want me to do? He gives the man the dignity of saying it himself. Perhaps you have hushed some desire for so long that your prayers have become vague. Suppose Jesus stopped and asked you. Answer him as simply as you can, and leave the outcome in his hands.',
    prayer: 'Son of David, have mercy on me, and hear what I long for.',
  },
  {
    title: 'Come down',
    reading: 'Luke.19.1-Luke.19.10',
    devotional:
      'Zacchaeus has found a way to see Jesus without having to meet him. It lasts until Jesus stops under the tree, looks up and invites himself to stay. No conditions are mentioned. Yet before the visit is over, the town’s chief tax collector is giving away half his fortune and working out whom he has cheated. Being welcomed has done what years of being despised never could. Repentance, for him, comes with figures attached. Do you have anything to return, repay or put right? Do it gladly, as a host with Jesus in the house.',
    prayer: 'Come to my house, Lord, and set things right in it.',
  },
  {
    title: 'The best seats',
    reading: 'Mark.10.35-Mark.10.45',
    devotional:
      'Jesus has just told them he is going to be killed, and James and John take the opportunity to ask about seating. The other ten are furious, very likely because they had not thought of it first. With great patience he gathers them and explains again that among his people greatness means serving, since he himself came to serve and to give his life. The places on his right and left would soon be taken by two criminals. Find a job today that nobody wants and nobody will notice, and do it well.',
    prayer: 'Servant King, free me from needing to be first.',
  },
  {
    title: 'Jesus wept',
    reading: 'John.11.17-John.11.36',
    devotional:
      'Both sisters say the same thing to him: if you had been here. To Martha, who wants to talk, he gives one of the greatest promises in Scripture, that he is the resurrection and the life. To Mary, who can only cry, he gives his tears. He knows what he is about to do at that tomb, and death still breaks his heart. Faith in Easter leaves room for grief, then, and even for reproach. If you have an “if only” of your own, take him to the place and let him stand there with you.',
    prayer: 'Lord of life, come and see where it hurts.',
  },
  {
    title: 'All the way down',
    reading: 'Phil.2.5-Phil.2.11',
    devotional:
      'Read these lines as a staircase. Christ starts at the very top, equal with God, and does not cling to it. He steps down to be a servant, down into a human body, down to death, and to the most shameful death Rome could devise. That is the one whom God has lifted above every name. Paul quotes all this for a homely reason, to help some church members get along. With Holy Week approaching, think of a disagreement in which you are standing on your rights. What would one step down look like?',
    prayer: 'Jesus Christ, you are Lord; let your mind be in me.',
  },
  {
    title: 'The man of sorrows',
    reading: 'Isa.53.3-Isa.53.7',
    devotional:
      'The speakers in this poem are confessing a mistake. They saw a man suffering, assumed he deserved it and looked the other way. Only later did they understand that the load he was carrying was theirs. From the earliest days, Christians have read these verses and recognized the face of Jesus. Go through them slowly and, wherever you find “our” or “we,” say “my” or “I.” Nothing you give up this Lent adds to what he has borne. Your part today is to keep looking, when it would be easier to turn aside.',
    prayer: 'Lamb of God, you carried what was mine, and I thank you.',
  },
  {
    title: 'A king on a colt',
    reading: 'Luke.19.28-Luke.19.44',
    devotional:
      'Tomorrow is Palm Sunday, and the long road we have followed is reaching the city at last. Jesus rides in on a borrowed animal, over a carpet of people’s coats. He accepts the cheering; if it stopped, he says, the stones would take it up. But when Jerusalem comes into view he weeps, because it cannot see what would bring it peace. He is a king who cries over those about to reject him. Sing wholeheartedly tomorrow. Today, find a spot where you can see your own town, and look at it with him.',
    prayer: 'Blessed King, come to my city and teach us your peace.',
  },
  {
    title: 'Monday of Holy Week',
    reading: 'John.12.1-John.12.8',
    devotional:
      'Nearly a year’s wages runs over Jesus’ feet and onto the floor, and the smell fills the house. Judas has the figure at once. Mary, whose brother is sitting at the table alive, is past calculating, and she alone seems to sense how little time is left. Jesus defends her. In a week when he will be handled roughly by so many, he lets himself be loved. These next days are an opportunity to be a little extravagant with your time. Clear an evening, go to a service, and linger longer than is sensible.',
    prayer: 'Jesus, you are worth the best I have.',
  },
  {
    title: 'Tuesday of Holy Week',
    reading: 'John.12.20-John.12.28',
    devotional:
      'Some visitors ask to see Jesus, and he starts talking about wheat. A grain kept safe in the jar stays a single grain forever; buried, it becomes a harvest. If they want to see who he is, they will have to watch him die. He does not say this serenely. His soul is troubled, and he wonders aloud whether to ask for rescue before he settles on another prayer. It is a comfort that obedience cost him a struggle. What are you keeping safe in the jar, and could you trust it to the ground?',
    prayer: 'Father, even when I am troubled, glorify your name.',
  },
  {
    title: 'Wednesday of Holy Week',
    reading: 'John.13.21-John.13.30',
    devotional:
      'When Jesus says that one of them will betray him, nobody turns to look at Judas. Evidently he has been treated with the same love as the rest, right to the end. Even the sign that marks him out is a courtesy, a piece of bread from the host’s own hand. He takes it and goes out, and John adds that it was night. If you have been betrayed by a friend, Jesus knows that sickness of heart. And if you are edging toward some dark door yourself, you can still stay at the table.',
    prayer: 'Lord, keep me near you when I am tempted to leave.',
  },
  {
    title: 'Maundy Thursday',
    reading: 'John.13.1-John.13.17',
    devotional:
      'Knowing that the Father has put everything into his hands, Jesus uses them to pick up a towel. He works his way around the room, through twelve pairs of dirty feet, including those that will run away tonight. Peter cannot bear it. He would gladly wash his Master’s feet, but to sit still and be served is too much. Jesus insists that this comes first. So let him kneel in front of the part of you that you would least like him to handle. Afterward the basin is yours, and someone near you needs it.',
    prayer: 'Wash me, Lord, and teach me to love as you have loved.',
  },
  {
    title: 'Good Friday',
    reading: 'Luke.23.32-Luke.23.49',
    devotional:
      'Three times they tell him to save himself, and he will not. Luke lets us hear what he says from the cross. He asks forgiveness for the people who put him there. He promises paradise to a criminal who has nothing to offer but a request to be remembered. Then, in the darkness, he gives his spirit into his Father’s hands. His friends stand at a distance and watch, and today that is all that is asked of you. Find some silence this afternoon, and stay there with them.',
    prayer: 'Jesus, remember me when you come into your kingdom.',
  },
  {
    title: 'Holy Saturday',
    reading: 'Luke.23.50-Luke.23.56',
    devotional:
      'Joseph does what can be done, with a linen cloth and a new tomb. The women note the place, go home and prepare their spices. Then the Sabbath comes, and there is nothing left to do but rest. They do not know what we know about the morning. Much of life is spent on this day, after the loss and before any sign of what God will do. The forty days end here, in stillness, and the next thing will be entirely his work. Lay down your fast tonight, and be ready to get up early.',
    prayer: 'God of the silent tomb, I rest and wait for your dawn.',
  },
];
