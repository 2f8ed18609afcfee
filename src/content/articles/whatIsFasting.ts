import type {Article} from './types';

export const WHAT_IS_FASTING_ARTICLE: Article = {
  id: 'what-is-fasting',
  title: 'What is fasting?',
  summary:
    'Going without for a while, so that you can give God your attention.',
  section: 'basics',
  body: `To fast is to go without something good for a set time in order to seek God. In the Bible that thing is nearly always food. You leave a meal uneaten, and you give the time and the hunger to prayer.

If that sounds strange or a little frightening, you are in ordinary company. Most people come to their first fast unsure of what they are doing. You can begin with a single lunch.

## An old and common practice

People in Scripture fast when something matters too much for life to go on as usual. Nehemiah hears that Jerusalem lies in ruins, and he sits down, weeps and fasts ([Nehemiah 1:3–4](/passage/Neh.1.3-Neh.1.4)). Esther asks her people to fast before she risks her life for them ([Esther 4:15–16](/passage/Esth.4.15-Esth.4.16)). Anna, an elderly widow, makes fasting part of her daily worship and is there to recognize the infant Jesus ([Luke 2:36–38](/passage/Luke.2.36-Luke.2.38)).

Jesus himself fasted before he began to preach ([Matthew 4:1–4](/passage/Matt.4.1-Matt.4.4)), and the first churches fasted when they chose their leaders ([Acts 14:23](/passage/Acts.14.23)). Christians of nearly every tradition have done so since, some by a shared calendar and some as the need arises.

## What Jesus said about it

His instructions are short. Wash your face, look as you normally do, and let your Father be the one who notices ([Matthew 6:16–18](/passage/Matt.6.16-Matt.6.18)). He speaks as though his followers will fast, and he sets no schedule and no length.

When people asked why his disciples were eating while others fasted, he said that wedding guests do not go hungry while the groom is with them. They would fast once he was taken away ([Matthew 9:14–15](/passage/Matt.9.14-Matt.9.15)). Christian fasting has carried that note ever since. We miss him, and we are looking forward to seeing him.

## Why go without food?

We pray with our bodies as well as our minds. We kneel, sing, weep and lift our hands. Fasting belongs with these. It lets the whole of you say, “I need you, God.”

It is practical, too. Hunger comes back several times a day, and each time it can remind you to pray. A skipped meal also frees half an hour and a little money, and both can be given away.

## What a fast cannot do

A fast cannot make God love you more. His love is a gift, given before you did anything ([Ephesians 2:8–9](/passage/Eph.2.8-Eph.2.9)). Jesus told of a man who fasted twice a week and was proud of it, and of another who could only ask for mercy. The second went home right with God ([Luke 18:9–14](/passage/Luke.18.9-Luke.18.14)).

Nor does a fast oblige God to give the answer you want. You may ask boldly, and the answer remains his.

And it is never a punishment for your body. Food is God’s good gift ([1 Timothy 4:4–5](/passage/1Tim.4.4-1Tim.4.5)), which is why setting it aside means something, and why you return to it with thanks.

## A simple way to begin

1. Read [Fasting safely](/learn/safety). Some people should keep eating, and they can [fast from something else](/learn/fasting-without-giving-up-food).
2. Choose one reason for your fast and write it down.
3. Set aside one meal, and keep drinking water.
4. Spend that mealtime with a short passage, and talk to God about it.
5. Give thanks at your next meal.

You may feel close to God, or you may mostly feel hungry. Either way, you have turned toward him, and he has seen it.`,
};
