import type {Article} from './types';

export const TYPES_OF_FASTS_ARTICLE: Article = {
  id: 'types-of-fasts',
  title: 'Types of fasts',
  summary:
    'Partial, Daniel, water and Esther fasts, and how to choose among them.',
  section: 'basics',
  body: `The Bible describes many fasts and gives Christians no single pattern to copy. Some last until evening and some for weeks. Some leave out all food and some only the rich things. What they share is a person turning to God.

Here are the kinds you will find in Horeb. You drink water on every one of them.

## A partial fast

You give up one meal a day, or eat only during certain hours, or leave out something like sweets. Israel often fasted until evening ([Judges 20:26](/passage/Judg.20.26)), and so did David and his men when they mourned for Saul ([2 Samuel 1:11–12](/passage/2Sam.1.11-2Sam.1.12)).

A partial fast fits around work and family, and it is the best place to begin. Many Christians keep this kind all their lives and never need another.

## A Daniel fast

You eat regular meals of plain food from plants, and set aside meat, sweets and alcohol. The name comes from two moments in Daniel’s life. As a young exile he asked for vegetables and water in place of the king’s food ([Daniel 1:8–16](/passage/Dan.1.8-Dan.1.16)). As an old man he mourned for three weeks without meat, wine or delicacies ([Daniel 10:2–3](/passage/Dan.10.2-Dan.10.3)).

It asks for some planning in the kitchen. The [Daniel food guide](/learn/daniel-foods) will help.

## A water fast

You eat nothing and keep drinking water. In Scripture, people go without food in times of repentance or great need, as Ezra’s travelers did before a dangerous journey ([Ezra 8:21–23](/passage/Ezra.8.21-Ezra.8.23)).

This is a demanding fast. Horeb’s water-only plans last three days and no longer. Talk with a clinician first, and read [Fasting safely](/learn/safety).

## An Esther fast

You fast for three days on behalf of other people, ideally with friends praying alongside you. Esther called for such a fast when her people were threatened with death ([Esther 4:15–17](/passage/Esth.4.15-Esth.4.17)).

Her fast included going without drink. Horeb’s plan deliberately differs: keep drinking water, day and night. It takes from Esther her courage and her concern for others, and it needs the same care as a water fast.

## Forty days

Moses spent forty days without food on the mountain ([Exodus 34:28](/passage/Exod.34.28)), and Jesus did so in the wilderness ([Luke 4:1–2](/passage/Luke.4.1-Luke.4.2)). The Bible tells these as extraordinary events and never asks us to repeat them.

Horeb’s forty-day plans, In the Wilderness and Lent, are partial fasts with meals every day. They do not reproduce Jesus’ fast. They let you keep him company over a long season.

## A fast from something other than food

You can follow any plan while giving up social media, television, shopping or another habit. The days and readings stay the same. See [Fasting without giving up food](/learn/fasting-without-giving-up-food).

## How to choose

- **Start with your health.** If a food fast might be unsafe for you, that settles it.
- **Look at your week.** A nurse on night shifts and a student on vacation can wisely choose different things.
- **Ask your church.** Catholic and Orthodox Christians, among others, have appointed days and customs. Your priest or pastor can explain them.
- **Leave room to pray.** If getting through the fast would take all your attention, choose a gentler one.

A harder fast is no holier than an easy one. Paul says that the person who eats and the person who abstains can both do it for the Lord ([Romans 14:6](/passage/Rom.14.6)).`,
};
