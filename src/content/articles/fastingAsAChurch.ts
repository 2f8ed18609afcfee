import type {Article} from './types';

export const FASTING_AS_A_CHURCH_ARTICLE: Article = {
  id: 'fasting-as-a-church',
  title: 'Fasting as a church',
  summary: 'How to lead or join a shared fast that has room for everyone.',
  section: 'practice',
  body: `Many of the Bible’s fasts are shared. When an army threatened Judah, people came from every town and stood together, children included, while their king admitted that he did not know what to do ([2 Chronicles 20:3–13](/passage/2Chr.20.3-2Chr.20.13)). The church in Antioch fasted together before sending out Barnabas and Saul ([Acts 13:1–3](/passage/Acts.13.1-Acts.13.3)).

Jesus’ teaching about secrecy does not rule this out. His warning is against fasting to be admired ([Matthew 6:16–18](/passage/Matt.6.16-Matt.6.18)). A congregation can agree on the days and still leave each person’s sacrifice between them and God.

## Name one purpose

Give the reason in a sentence that a newcomer could repeat. You might be seeking direction, grieving a loss, praying for your town or preparing for Easter. Be careful to promise no outcome. People who are told that a fast will bring a healing or a breakthrough may blame themselves when it does not come.

## Plan for the whole congregation

Choose a plan with your least experienced members in mind. A short partial fast that most can join is a good first step. Announce it a few weeks ahead, so that people can rearrange meals and see a clinician if they need to. Check the dates against exams, holidays and the hottest part of the year.

In Horeb, the leader creates a group, picks the plan and start date, and shares a six-character code. A group holds up to 200 people, all following the same plan.

## Make it safe to say no

Someone listening to your announcement may be pregnant and not yet telling anyone. Someone else may have an eating disorder that you will never hear about. Speak with them in mind.

- Read out the list in [Fasting safely](/learn/safety) of who should ask a clinician first.
- Present [fasting without giving up food](/learn/fasting-without-giving-up-food) as an equal choice, every time you mention the fast.
- Never ask anyone to go without water or medicine.
- Invite children and teenagers to give up something other than food.
- Avoid shows of hands, and do not praise those who fast longest.
- Say plainly that anyone may stop at any time.

King Saul once bound his whole army to a fast with a curse. His men grew faint, and his own son said that he had harmed the country ([1 Samuel 14:24–30](/passage/1Sam.14.24-1Sam.14.30)). A leader’s enthusiasm weighs more than the leader may realize. Peter asks shepherds to lead by example, without domineering ([1 Peter 5:2–3](/passage/1Pet.5.2-1Pet.5.3)).

## Pray together

Offer a short, regular time to meet, perhaps twenty minutes at lunch or a call in the evening. Read the day’s passage, keep some silence and pray for your shared purpose. Pair people up so that everyone, especially those who live alone, is asked each day how they are doing.

Lighten the church calendar while you are at it. This is a poor week to move the furniture.

## Give together

Isaiah ties fasting to sharing bread with the hungry ([Isaiah 58:6–7](/passage/Isa.58.6-Isa.58.7)). Choose a food bank or a local need, and invite people to give what they save. Keep the amounts private, and remember that some in your church already skip meals because they must. Make it easy for them to receive.

## If you are joining in

Choose what is right for your own health, and let others do the same without comment ([Romans 14:3–4](/passage/Rom.14.3-Rom.14.4)). Encourage one person each day. If you need to stop, keep coming to pray. You belong there as much as anyone.

## Finish at a table

End with worship and a simple meal, following the advice in [Breaking a fast](/learn/breaking-a-fast). Invite everyone, whether they fasted or not. Let people tell what they noticed, including those who found it hard, and agree on one thing you will go on doing together.`,
};
