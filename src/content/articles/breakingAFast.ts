import type {Article} from './types';

export const BREAKING_A_FAST_ARTICLE: Article = {
  id: 'breaking-a-fast',
  title: 'Breaking a fast',
  summary:
    'How to return to eating gently, give thanks and keep what you have learned.',
  section: 'health',
  body: `The first meal belongs to the fast. Whether you have reached the last day or decided to stop sooner, take it slowly and receive it with thanks.

If you are stopping because of fainting, confusion, chest pain or difficulty breathing, call your local emergency number now. [Fasting safely](/learn/safety) lists the warning signs.

## Begin with thanks

Before you eat, pause. Remember why you began, and hand that concern to God once more. The verses in [Psalm 145:15–16](/passage/Ps.145.15-Ps.145.16) have long been used as a table grace, and they picture every living thing being fed from his open hand.

## After a partial or Daniel fast

You have been eating every day, so the return is simple. Have an ordinary meal of an ordinary size, and bring back the richer foods one at a time.

A dietitian at University Hospitals Birmingham notes that heartburn is common among people who fast, and advises eating moderately and avoiding oily, deep-fried and very spicy food. The celebration dinner can wait a day or two.

## After a water or Esther fast

Plan for a quiet day, with someone nearby if you can.

1. Start with a drink of water.
2. Have something small and plain, such as a bowl of soup or a little rice.
3. Sit down and eat slowly.
4. Rest, and have another small meal when you are ready.
5. Work back to your usual meals over the next few days.

Keep drinking water, and leave alcohol for later. If you take medicine, follow the plan you agreed on with your clinician. If you feel unwell after eating, get medical advice and mention that you have been fasting.

## If you have gone longer without food

No Horeb plan goes beyond three days without food. If you have eaten little or nothing for more than five days, for any reason, **get medical advice today about how to start eating again.**

The concern is refeeding syndrome. When someone who is badly undernourished is fed quickly, the body’s fluids and salts can shift enough to affect the heart and other organs. A medical review by Ponzo and colleagues describes it as rare but potentially fatal, with symptoms that generally appear two to five days after eating resumes.

The UK’s National Institute for Health and Care Excellence (NICE) counts more than ten days of little or no food as high risk. The same goes for more than five days together with another factor, such as being underweight, a history of alcohol misuse, or taking insulin or diuretics. Some people are at risk however short their fast, including those who are very underweight.

## If you ended early

You have nothing to make up. The prayers you prayed were heard, and God is as near at the table as he was in the hunger. The psalmist says that God knows what we are made of and treats us with a father’s compassion ([Psalm 103:13–14](/passage/Ps.103.13-Ps.103.14)).

If eating again brings fear or guilt, or feels out of control, tell someone you trust and talk with a clinician.

## Keep one thing

Within a day or two, write a few lines in your journal. What was hard? Which passage stayed with you? Who kept coming to mind?

Choose one small practice to continue, perhaps a psalm at lunchtime or a regular gift to a food bank. Then eat with someone you love. After the resurrection, Jesus met his tired friends on the shore with breakfast already cooking ([John 21:9–13](/passage/John.21.9-John.21.13)).

## Sources

- University Hospitals Birmingham NHS Foundation Trust, “How to stay healthy during Ramadan”
- Ponzo and colleagues, “The Refeeding Syndrome: a neglected but potentially serious condition for inpatients,” 2020
- NICE refeeding risk criteria, as reproduced in PubMed Central article PMC8672300, table 2`,
};
