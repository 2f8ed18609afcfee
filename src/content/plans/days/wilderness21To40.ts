import type {PlanDay} from '../types';

export const WILDERNESS_DAYS_21_TO_40: PlanDay[] = [
  {
    title: 'Remember the whole way',
    reading: 'Deut.8.1-Deut.8.10',
    devotional:
      'Here is the passage Jesus reached for when he was hungry. Moses is looking back over forty years, and he wants the people to remember all of it, the empty stomachs as well as the manna. The wilderness brought to light what was in their hearts. It also held mercies so steady that nobody noticed them, such as clothes that never wore out. What has gone quietly right for you, year after year? Moses ends with an instruction for better days: eat, be full and bless the Lord. Try giving thanks after your next meal as well as before.',
    prayer: 'Father, thank you for the care I have overlooked.',
  },
  {
    title: 'The day the manna stopped',
    reading: 'Josh.5.10-Josh.5.12',
    devotional:
      'One morning there is only dew on the ground. The people have crossed the Jordan, kept the Passover and tasted roasted grain from Canaan, and the bread they have known all their lives does not come again. Some of them must have missed it. From now on God will feed them through rain, soil and sore backs, and it will be his provision every bit as much. A way of praying or a source of help that once sustained you may have ended. Grieve it if you need to, then look at what is growing nearby.',
    prayer: 'Provider, help me recognize your gifts when they change.',
  },
  {
    title: 'A well in plain sight',
    reading: 'Gen.21.14-Gen.21.19',
    devotional:
      'Some people choose the wilderness, and others are sent there by someone else’s decision. Hagar has been put out of the household with some bread and a skin of water. When the water is gone she lays her son under a bush and sits where she will not have to watch. God hears the boy, calls her by name and opens her eyes to a well. You can end your fast whenever you need to; many people have no say in their hunger. Pray for a parent who has run out of everything, and consider what you could send.',
    prayer: 'God who heard Hagar’s child, hear the children who cry today.',
  },
  {
    title: 'A stone for a pillow',
    reading: 'Gen.28.10-Gen.28.17',
    devotional:
      'Jacob stops for no holier reason than that the sun has gone down. He has cheated his brother, he is running away, and he does not so much as say a prayer before sleeping. That night he sees a stairway between earth and heaven, and God promises to keep him wherever he goes. He wakes astonished that the Lord was here and he had not known. We tend to expect God in the places where we are at our best. Choose the least promising spot in your day, the bus stop or the sink, and greet him there.',
    prayer: 'Lord, wake me to your presence in this very place.',
  },
  {
    title: 'A friend in the woods',
    reading: '1Sam.23.14-1Sam.23.18',
    devotional:
      'Saul searches for David every day and cannot find him. Jonathan, it seems, walks straight there. He is the king’s son and has a throne to lose, yet he comes to remind his friend of the future God has for him. He cannot end the danger, and he cannot stay. Scripture records no later meeting between them. Still, that one visit strengthened David’s hand in God. Somebody you know is having a long, frightening year. You need no solution before you get in touch; go and tell them something true.',
    prayer: 'Send me, Lord, to someone who is losing heart.',
  },
  {
    title: 'The brook dries up',
    reading: '1Kgs.17.1-1Kgs.17.16',
    devotional:
      'Elijah is exactly where God told him to be when the stream begins to shrink. He has done nothing wrong; there is simply a drought, and prophets live in it with everyone else. Next he is sent to a foreign widow who is down to her last handful of flour. The man of God must ask for help from someone poorer than himself, and together they find there is enough for each day. When something runs dry, be slow to assume you are being punished. Be ready, too, to receive from a person you had expected to help.',
    prayer: 'God, make me humble enough to be provided for.',
  },
  {
    title: 'Get up and eat',
    reading: '1Kgs.19.1-1Kgs.19.8',
    devotional:
      'Frightened and exhausted, Elijah lies down under a desert tree and says he has had enough of living. Heaven’s reply is warm bread, a jar of water and more sleep. Then the angel comes back with a second helping, because the journey is too much for him. God treats his servant’s body with great tenderness. Take stock of your own today. If you need to eat or to end this fast, that can be obedience. And if Elijah’s despair sounds like yours, please tell someone you trust, or a doctor, today.',
    prayer: 'Gentle God, help me accept the care I need.',
  },
  {
    title: 'A still small voice',
    reading: '1Kgs.19.9-1Kgs.19.18',
    devotional:
      'At Horeb, God asks Elijah what he is doing there and lets him pour out the whole story, twice. Wind, earthquake and fire go by, and it is the quiet afterward that brings him to the mouth of the cave. He believes he is the only faithful person left. He is mistaken by about seven thousand, and he goes away with work to do and the name of a companion. Turn off whatever is making noise around you and let God ask you the same question. Answer at length, then stay a little longer.',
    prayer: 'Speak, Lord, as softly as you like; I will wait.',
  },
  {
    title: 'A door of hope',
    reading: 'Hos.2.14-Hos.2.20',
    devotional:
      'Israel has been unfaithful, the charges have been read out, and we brace for the sentence. God announces that he will court her all over again. He will take her to the wilderness, where their life together began, and speak tenderly. Even the valley of Achor, whose name means trouble, will become a door of hope. You may have thought of these weeks as a kind of training camp. Hosea suggests they could be more like time away with someone who has missed you. Recall what first drew you to God, and tell him about it.',
    prayer: 'Faithful God, bring me back to my first love.',
  },
  {
    title: 'The desert in bloom',
    reading: 'Isa.35',
    devotional:
      'Desert ground can look dead for years while it is full of seed. Isaiah sees the day when God comes and the whole wasteland flowers, with pools in the hot sand and a safe road running home through the middle of it. We are still waiting for much of what he saw. In the meantime he gives us a job, which is to steady weak hands and speak courage to fearful hearts. Read the last verse aloud, slowly, with a particular sorrow in mind. It will not have the final say over God’s people.',
    prayer: 'Come, Lord, and make the dry places sing.',
  },
  {
    title: 'What should we do?',
    reading: 'Luke.3.2-Luke.3.14',
    devotional:
      'John lives in the wilderness and preaches like a thunderstorm, so the crowds probably expect him to demand something extreme. His answers are almost homely. Share your spare coat and your food. Collect only what is owed. Stop bullying people, and be content with your pay. He sends tax collectors and soldiers back to the same jobs to do them differently. As the last ten days turn toward Jesus, put the crowd’s question to God about your own work and your own closet. Expect an answer practical enough to act on before the week is out.',
    prayer: 'Lord, let my repentance show in how I treat people.',
  },
  {
    title: 'Before daylight',
    reading: 'Mark.1.35-Mark.1.39',
    devotional:
      'Jesus kept going back to deserted places long after his forty days were over. On this morning he slips out in the dark, with a whole town eager for more of him, and prays. Simon tracks him down to report that everyone is looking for him. It would be hard to imagine a more flattering reason to stay, but Jesus knows what he came for and moves on to the next towns. Who gets the first word in your day? Tomorrow, let the messages wait until you have spoken with your Father.',
    prayer: 'Father, let your voice come before all the others.',
  },
  {
    title: 'A blessed hunger',
    reading: 'Matt.5.1-Matt.5.12',
    devotional:
      'Jesus begins his great sermon by congratulating people whom nobody envies: the poor in spirit, the grieving, the gentle. Among them are those who hunger and thirst for righteousness. After a month of going without, you know something about that sort of wanting, how it interrupts you and keeps coming back. He blesses people who feel that way about goodness, in themselves and in the world, while they are still aching for it. Which wrong do you most long to see put right? Let each pang today become a prayer about that.',
    prayer: 'Jesus, give me an appetite for what is right.',
  },
  {
    title: 'At the well',
    reading: 'John.4.5-John.4.26',
    devotional:
      'Tired from the road, Jesus sits down at noon and asks a stranger for a drink. She is a Samaritan with a painful history, and she is used to keeping a conversation on safe ground. He turns out to know all of it already, and he goes on talking with her, taking her questions seriously and offering a spring that will never run dry. To her, of all people, he says openly who he is. Is there a subject you steer around when you pray? He knows, and he is still sitting there.',
    prayer: 'You know all about me, Jesus; give me your living water.',
  },
  {
    title: 'Go and see',
    reading: 'Mark.6.30-Mark.6.44',
    devotional:
      'The disciples were promised a rest, and five thousand people have turned up. By evening they want everyone sent away. Jesus tells them to provide supper, and when they start calculating the cost, he asks how many loaves they have. Go and see. It is a laughably small amount, but he blesses it and puts it back in their hands to give out. Faced with a great need, we usually count what we lack. Make the other list today: an hour, a spare seat, the price of a missed lunch. Offer him that.',
    prayer: 'Lord, here is the little I have; bless it and share it.',
  },
  {
    title: 'The fourth watch',
    reading: 'Matt.14.22-Matt.14.33',
    devotional:
      'The disciples have been rowing into the wind for most of the night when Jesus comes to them across the water. Peter manages a few steps, notices the weather and starts to go under. His prayer is three words long. Matthew says that Jesus caught him immediately, and only then asked about his doubt, so the question was put to a man already held. Late in a long effort, faith can wobble like that. You need not compose yourself before calling out. Borrow Peter’s prayer as often as you need it between now and nightfall.',
    prayer: 'Lord, save me, and keep hold of my hand.',
  },
  {
    title: 'Jesus alone',
    reading: 'Matt.17.1-Matt.17.8',
    devotional:
      'Moses and Elijah each fasted forty days and met God at Horeb, and here they are on another mountain, talking with Jesus. Peter wants to put up tents and make the moment last. The voice from the cloud interrupts him with the words spoken at the Jordan, and adds an instruction: listen to him. Then the brightness fades, a hand touches the frightened disciples, and there is only Jesus. Whatever high points these weeks have held, you cannot camp in them. The one who shone on the summit also walks down the hill with you.',
    prayer: 'Beloved Son of God, I want to listen to you.',
  },
  {
    title: 'He knows what it is like',
    reading: 'Heb.4.14-Heb.4.16',
    devotional:
      'Jesus did not leave his wilderness behind when he passed through the heavens. He remembers hunger, tiredness and the pull of an easier way. Because he never gave in, he felt temptation’s full force, and it has made him sympathetic. The writer concludes that we should come boldly, and come at the time of need, which is just when shame advises us to keep away. By now you have probably met a weakness in yourself that you would prefer not to have seen. Take it straight to the throne. What is handed out there is mercy.',
    prayer: 'Jesus, you understand me; help me where I am weakest.',
  },
  {
    title: 'No more hunger',
    reading: 'Rev.7.9-Rev.7.17',
    devotional:
      'John sees where the desert road comes out. A crowd beyond counting, from every nation and language, stands before the throne, and the promises made to them are the kind that travelers would treasure: shelter, shade, springs of water, an end to hunger. Their shepherd is the Lamb, who has been through suffering himself. Fasting belongs to the journey, and one day nobody will do it again. Think of believers who are in great trouble now, and of those you love who have finished the road. You will sing in the same crowd.',
    prayer: 'Lamb of God, lead us all the way to the springs.',
  },
  {
    title: 'Back to Galilee',
    reading: 'Luke.4.14-Luke.4.21',
    devotional:
      'When his forty days were finished, Jesus went home. He walked into the synagogue where he had grown up, as he always did, and read aloud about good news for the poor and release for captives. The time alone had been for the sake of other people. Your own Galilee is waiting, with its familiar faces and unfinished jobs. Return to your usual meals gently and with thanks. Choose one practice from these weeks to keep, and one person to serve. The Spirit who led Jesus into the wilderness also went with him out of it.',
    prayer: 'Holy Spirit, go home with me and make me good news there.',
  },
];
