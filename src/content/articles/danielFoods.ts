import type {Article} from './types';

export const DANIEL_FOODS_ARTICLE: Article = {
  id: 'daniel-foods',
  title: 'A Daniel food guide',
  summary:
    'What to eat, what to set aside, and the foods that churches disagree on.',
  section: 'practice',
  body: `The Bible gives no shopping list for a Daniel fast. It gives two short accounts. In the first, Daniel asks for vegetables and water in place of the king’s food ([Daniel 1:8–16](/passage/Dan.1.8-Dan.1.16)). The Hebrew word suggests things grown from seed, so it is usually taken to include beans and grains. In the second, he goes three weeks without delicacies, meat or wine ([Daniel 10:2–3](/passage/Dan.10.2-Dan.10.3)).

Modern lists are attempts to follow the spirit of those passages, and they differ. This one separates the common ground from the open questions.

## Usually included

- **Vegetables** of every kind, including potatoes, whether fresh, frozen or canned
- **Fruit**, fresh, frozen or dried without added sugar
- **Beans**, lentils, chickpeas and peas
- **Whole grains** such as oats, brown rice, barley, millet and corn
- **Nuts and seeds**, and plain butters made from them
- **Herbs and spices**
- **Water**, and plenty of it

## Usually set aside

- Meat, poultry and fish
- Eggs, milk, cheese and butter
- Sweets, desserts and sweetened drinks
- Deep-fried food and packaged snacks
- Alcohol

## Where churches disagree

Faithful people answer each of these differently. If your church has a list, follow it. Otherwise decide before you start.

- **Coffee and tea.** Many drink only water, as Daniel did. Others allow herbal tea or a plain cup of coffee.
- **Bread.** Some leave out all bread, some only bread made with yeast, and some eat any plain whole-grain loaf.
- **Oil.** Many cook with a little. Stricter lists leave it out.
- **Honey and maple syrup.** Most lists count them as sweets. Some allow a spoonful.
- **Juice and smoothies.** These are fruit to some and treats to others.
- **Plant milks and tofu.** They are often allowed when unsweetened. Some avoid them as processed foods.
- **White rice and pasta.** Many lists ask for whole grains, while other churches keep whatever the local staple is.
- **Salt and vinegar.** Most use them. A few go without.

Paul’s advice for disputes about food still serves: be settled in your own mind, and do not look down on someone who decides otherwise ([Romans 14:2–6](/passage/Rom.14.2-Rom.14.6)).

## A day of simple meals

- **Breakfast:** oatmeal with banana and walnuts
- **Lunch:** lentil soup and a baked potato
- **Dinner:** brown rice and black beans with tomatoes and greens
- **Between meals:** an apple or a handful of peanuts

Use what is cheap and familiar where you live. Cook one large pot and eat from it for two or three days, so that the fast leaves you more time for prayer.

## Eat enough

A Daniel fast limits the kinds of food you eat. Keep your regular mealtimes, and eat until you are satisfied.

The British Heart Foundation names beans, lentils, nuts, seeds and whole grains as good plant sources of protein. It adds that anyone who eats this way long term needs to plan for iron, calcium, iodine and vitamin B12.

Allergies and any diet your clinician has prescribed come before this guide. A Daniel fast is still a food fast, so read [Fasting safely](/learn/safety) first.

## When you slip

Sooner or later you will find sugar on the label of something you have already eaten, or a kind host will serve you chicken. Give thanks and continue. There is no need to start again. God’s kingdom, Paul says, is a matter of righteousness, peace and joy, and those do not depend on a menu ([Romans 14:17](/passage/Rom.14.17)).

## Sources

- British Heart Foundation, “Keeping a vegan diet balanced”`,
};
