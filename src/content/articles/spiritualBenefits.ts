import type {Article} from './types';

export const SPIRITUAL_BENEFITS_ARTICLE: Article = {
  id: 'spiritual-benefits',
  title: 'The spiritual benefits',
  summary:
    'Eight things God’s people have found in fasting, each with its passage.',
  section: 'basics',
  body: `Fasting earns nothing from God. It is more like clearing a table so that someone can sit down with you. Scripture shows what people have found when they made that room. You may meet one of these gifts during your fast, or recognize it only months later.

## Nearness to God

Jesus says that a hidden fast is seen by your Father, and that he will reward it. He does not describe the reward, but the whole passage is about a child and a Father who have something between them that nobody else sees. Doing one thing for God alone can make him less of an idea and more of a companion.

Read [Matthew 6:16–18](/passage/Matt.6.16-Matt.6.18).

## Dependence on his word

Hungry in the wilderness, Jesus answered the tempter with a line from Deuteronomy: people need more than bread to live. Israel had learned it by gathering manna one morning at a time. When a mealtime comes and you open the Bible, you are practicing the same trust.

Read [Matthew 4:1–4](/passage/Matt.4.1-Matt.4.4) and [Deuteronomy 8:2–3](/passage/Deut.8.2-Deut.8.3).

## Humility

Ezra called a fast so that his people could humble themselves before a dangerous journey. It takes only a missed lunch to discover how much of our good temper depends on being comfortable. That is useful to know, and it makes asking for help easier.

Read [Ezra 8:21–23](/passage/Ezra.8.21-Ezra.8.23).

## A way to come home

Through Joel, God invites people who have wandered a long way to return with fasting and with their whole hearts. The reason he gives is his own character: he is gracious and slow to anger. A fast gives you time to say you are sorry without hurrying. The welcome is already there.

Read [Joel 2:12–13](/passage/Joel.2.12-Joel.2.13).

## Readiness to listen

The church in Antioch was worshiping and fasting when the Holy Spirit called Barnabas and Saul to new work. A fast will not force an answer to your decision. It can quiet you enough to consider one you had not wanted to hear, and to test it with other believers.

Read [Acts 13:1–3](/passage/Acts.13.1-Acts.13.3).

## Room for grief

Nehemiah fasted because the news from home had broken his heart. He stayed with the sorrow for days and turned it into prayer. When you have no words for a loss, an empty plate can say something for you.

Read [Nehemiah 1:3–11](/passage/Neh.1.3-Neh.1.11).

## Freedom

Paul knew that something can be permitted and still gain a hold over us. Saying “not now” to a small appetite shows you that a wish can be felt without being obeyed. It also tends to uncover what you were using that comfort to avoid, so that you can bring it to God.

Read [1 Corinthians 6:12](/passage/1Cor.6.12).

## Love for your neighbor

Isaiah speaks to people who fast carefully and mistreat their workers. The fast God chooses, he says, frees the oppressed, shares bread and takes in the homeless. Your hunger is voluntary and has an end date. Let it turn you toward someone whose hunger has neither, and give them what you would have spent.

Read [Isaiah 58:3–10](/passage/Isa.58.3-Isa.58.10).

## If nothing seems to happen

Some fasts feel dry from beginning to end, and some prayers are not answered as we hoped. David fasted for his sick child, and the child died. He got up, worshiped and ate ([2 Samuel 12:16–23](/passage/2Sam.12.16-2Sam.12.23)). A painful outcome does not mean that you fasted too little.

Write down what you notice, however small, and leave the results with God. Fruit grows slowly, and it is his Spirit who grows it ([Galatians 5:22–23](/passage/Gal.5.22-Gal.5.23)).`,
};
