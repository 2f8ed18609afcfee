import type {Article} from './types';

export const PRAYING_WHEN_HUNGRY_ARTICLE: Article = {
  id: 'praying-when-hungry',
  title: 'Praying when hungry',
  summary:
    'Short, honest ways to pray when you are distracted, tired or irritable.',
  section: 'practice',
  body: `You may have imagined that fasting would make prayer clear and calm. Then noon arrives, someone heats up lunch in the next room, and all you can think about is toast.

Nothing has gone wrong. Hungry prayer tends to be short and scattered, and God receives it gladly. Jesus taught that we are not heard for the number of our words ([Matthew 6:7–8](/passage/Matt.6.7-Matt.6.8)).

## Let hunger remind you

Choose one person or one need in the morning. Each time you notice your stomach, pray for them in a sentence, then go back to what you were doing. By evening you may have prayed for your sister a dozen times without once finding a quiet room.

## Keep one line ready

Pick a prayer that fits in a breath, and repeat it slowly.

- “Lord Jesus, have mercy on me.”
- “Father, I need you.”
- “You are enough for this hour.”

Christians have prayed this way for centuries. The first of these echoes a blind beggar who would not stop calling out to Jesus ([Mark 10:46–52](/passage/Mark.10.46-Mark.10.52)).

## Keep the mealtime

It is easy to work straight through lunch and discover that you have only been busy. Go and sit somewhere, as you would have done to eat. Fifteen minutes might look like this:

1. Pour a glass of water and be still for a moment.
2. Read the day’s passage twice, aloud if you can.
3. Tell God what caught your attention.
4. Pray for the need that led you to fast.
5. Finish with the Lord’s Prayer ([Matthew 6:9–13](/passage/Matt.6.9-Matt.6.13)).

When your mind wanders, bring it back without scolding it. If sitting makes you sleepy, pray on a slow walk or write your prayer down.

## Borrow a psalm

When you have no words of your own, use the ones Jesus grew up with.

- When you long for God: [Psalm 63:1–8](/passage/Ps.63.1-Ps.63.8)
- When you are low: [Psalm 42:1–11](/passage/Ps.42.1-Ps.42.11)
- When you are sorry: [Psalm 51:1–12](/passage/Ps.51.1-Ps.51.12)
- When you are tired of waiting: [Psalm 13:1–6](/passage/Ps.13.1-Ps.13.6)
- When you need to settle: [Psalm 131:1–3](/passage/Ps.131.1-Ps.131.3)

Read a line, and then say it again in your own way.

## Pray about what comes up

A fast can bring out irritation, worry or sadness that a snack would normally have covered. Treat these as things to talk about with God. “I am angry, and I think I have been for a while” is a real prayer.

If you snap at someone, apologize soon. Isaiah had sharp words for fasts that end in quarrels ([Isaiah 58:3–4](/passage/Isa.58.3-Isa.58.4)), and the people you live with did not choose your hunger.

## Remember those who have no choice

Your next meal is waiting for you. Many people cannot say that. Ask for “our daily bread” with them in mind, and think about how you could be part of the answer ([James 2:15–16](/passage/Jas.2.15-Jas.2.16)).

## When you cannot pray at all

Sit quietly and let God keep you company. Paul says that when we do not know how to pray, the Spirit prays for us, in groans too deep for speech ([Romans 8:26–27](/passage/Rom.8.26-Rom.8.27)). If you need to sleep, sleep.

Feeling unwell is different from feeling hungry, and you should never try to pray your way through it. Stop, and check the warning signs in [Fasting safely](/learn/safety). You can go on talking with God over a bowl of soup.`,
};
