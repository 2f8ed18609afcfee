import type {Article} from './types';

export const PREPARING_ARTICLE: Article = {
  id: 'preparing',
  title: 'Preparing to fast',
  summary:
    'A reason, a plan and a few practical steps for the days before you begin.',
  section: 'practice',
  body: `Much of a fast is decided before it starts. Half an hour of thought this week will spare you from making choices later in front of an open refrigerator.

## Know why

Finish this sentence: “I am fasting because…” You might want to pray for a friend, face a decision, turn from a sin or simply know God better. One reason is enough. Write it where you will see it on the second afternoon.

God once asked people who had kept their fasts for seventy years whether they had really been doing it for him ([Zechariah 7:5](/passage/Zech.7.5)). It is a good question to ask at the start. Your motives will be mixed, as everyone’s are. Tell him so and carry on.

## Check your health

Read [Fasting safely](/learn/safety) before any fast from food. If you have a medical condition or take regular medicine, talk with a clinician, and allow time to get an appointment. Do the same before a water fast or a long plan.

## Decide the details

Settle these now:

- What will you give up, and what will you still eat and drink?
- When will you begin, and when will you finish?
- When and where will you pray?
- Who will receive the money you save?

If this is your first fast, choose something smaller than you think you can manage. [Types of fasts](/learn/types-of-fasts) sets out the options.

Then look at your calendar. A wedding, an exam, a long drive or a week of heavy work is a good reason to pick other dates. If a family celebration falls during a longer plan, you can take a pause day and enjoy it.

## Tell someone

Jesus warns against fasting to be admired ([Matthew 6:16–18](/passage/Matt.6.16-Matt.6.18)). Letting your household know is ordinary courtesy, especially toward whoever cooks. Ask one friend to pray for you and check on you, and give them permission to say, “I think you should eat.”

For everyone else, “Not today, thank you” is usually all you need.

## Ease in

The Cleveland Clinic advises cutting back gradually over several days before a fast from all food. It also suggests keeping sugar low beforehand, since a sweet last meal can leave you hungry and weak soon afterward. Make your final meal an ordinary one, and keep drinking water.

If you will be giving up coffee or tea, consider cutting down ahead of time. A guide from eGPlearning names caffeine withdrawal and dehydration as the usual causes of headaches early in a fast.

Shop before you begin, and include something simple for [the meal that ends your fast](/learn/breaking-a-fast).

## Prepare your heart

Take a few quiet minutes with [Psalm 139:23–24](/passage/Ps.139.23-Ps.139.24). If something comes to mind that needs confessing, confess it and accept God’s forgiveness ([1 John 1:9](/passage/1John.1.9)). If you are at odds with someone, and it is safe to approach them, Jesus would have you do that first ([Matthew 5:23–24](/passage/Matt.5.23-Matt.5.24)).

The night before, set your Bible where your plate would be and go to bed on time. You might pray:

*Father, I give you these days. You know why I am coming and how little I have to bring. Meet me as you see best, and make me kind to the people around me. Amen.*

## Sources

- Cleveland Clinic, “6 Tips for Fasting Safely”
- eGPlearning, “How to be healthy in Ramadan while fasting”`,
};
