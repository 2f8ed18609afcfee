import type {Article} from './types';

export const FASTING_WITHOUT_GIVING_UP_FOOD_ARTICLE: Article = {
  id: 'fasting-without-giving-up-food',
  title: 'Fasting without giving up food',
  summary:
    'A full way to take part, whatever your health, age or history with food.',
  section: 'practice',
  body: `For many people, going without food would be unwise. You may be pregnant, managing diabetes, recovering from an eating disorder or caring for someone around the clock. Or you may eat without much thought and know very well that your phone is the thing you cannot put down.

You can keep a real fast with three meals a day. You owe nobody an explanation for choosing it.

## Does it count?

When the Bible says “fast,” it usually means food. But it also shows people laying other things aside. During his three weeks of mourning, Daniel stopped using fragrant oil ([Daniel 10:2–3](/passage/Dan.10.2-Dan.10.3)). A king who was anxious for Daniel’s life spent the night without his entertainments as well as his supper ([Daniel 6:18](/passage/Dan.6.18)). And when God describes the fast he most wants, he talks about justice and generosity ([Isaiah 58:6–7](/passage/Isa.58.6-Isa.58.7)).

Paul told the Corinthians that a gift is acceptable according to what a person has, and that God does not ask for what they lack ([2 Corinthians 8:12](/passage/2Cor.8.12)). He was writing about money, and the same kindness applies here. Offer what you are able to offer.

If your church has rules for fasting days, ask your priest or pastor how they are adapted for someone in your situation.

## Choose something you will miss

What do you turn to when you are bored, lonely or tense? Common answers include:

- social media
- television, videos or games
- checking the news
- shopping for things you do not need
- podcasts or music in every silence
- your phone in the first and last hour of the day

Choose something that is yours to give up and that you will notice daily. Keep your sleep, your medicine and the people who support you. If you have had an eating disorder, pick something that has nothing to do with food, exercise or your body.

## Make it definite

“Less screen time” is hard to keep, because you can never tell whether you are keeping it. “No social media for seven days, apart from work messages” is clear.

Then make it easy on yourself. Sign out, move the app, charge your phone in the kitchen or put the remote in a drawer. Tell your friends how else to reach you.

## Fill the space

An empty hour soon finds another distraction, so decide what it is for. Read the day’s passage when you would have been scrolling. Drive in silence and pray for the people you are about to see. Give away what you would have spent, or visit someone who is alone.

You will catch your hand reaching for the old habit many times a day. That small tug does the work that hunger does in a food fast. Let it prompt a one-line prayer. The ideas in [Praying when hungry](/learn/praying-when-hungry) apply just as well.

If you slip, close the screen and carry on from there.

## Using a plan in Horeb

Any plan can be followed this way. When you start, choose the option to give up something other than food, and name what it is. You keep the same days and readings. If you are fasting with a group or sharing in the feed, nobody else can see that you chose it.

## When it ends

Before you take the habit back, ask what you missed and what you were relieved to be without. You may want it again with some limits, or find that you are happy to leave it. Paul’s test is a good one: is this helping me, and am I still free ([1 Corinthians 6:12](/passage/1Cor.6.12))?`,
};
