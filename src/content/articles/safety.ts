import type {Article} from './types';

export const SAFETY_ARTICLE: Article = {
  id: 'safety',
  title: 'Fasting safely',
  summary:
    'Who should talk to a clinician first, and the signs that mean stop.',
  section: 'health',
  body: `Your body is God’s gift, and looking after it is part of keeping a fast. This article is general information. A clinician has not reviewed it, and it cannot replace advice from someone who knows your health.

## Who should ask first

Do not fast from food without a clinician’s advice if you:

- have diabetes or take medicine that lowers blood glucose
- are pregnant or nursing
- are under 18
- are underweight
- have a chronic illness
- have, or have ever had, an eating disorder

Diabetes UK warns that fasting can make blood glucose fall too low, especially with insulin and some other medicines. In type 1 diabetes it can also climb dangerously high. The pregnancy charity Tommy’s recommends against fasting while pregnant. The Children’s Hospital of Georgia advises against restricting food for children, who are still growing. Maudsley Health cautions that with an eating disorder, fasting may be unsafe and can raise the risk of relapse.

If you take any regular medicine, ask your doctor or pharmacist before you fast. Never skip or change it on your own.

Anyone can [fast without giving up food](/learn/fasting-without-giving-up-food). It is an equal choice, with the same days and readings.

## Keep drinking water

No plan in Horeb asks you to go without water. NHS guidance lists thirst, dark urine, a dry mouth, tiredness and light-headedness as signs of dehydration. If you notice them, take small sips and gradually drink more.

Go easy on yourself as well. Rest, stay out of the heat, and leave hard exercise and long drives for another day. Tell someone close to you that you are fasting.

## When to stop

**End your fast and call your local emergency number** if you have:

- fainting or loss of consciousness
- confusion
- chest pain
- difficulty breathing
- a seizure

NHS ambulance services treat these as emergencies. Do not wait to see whether they pass.

**End your fast and get medical advice right away** if you vomit repeatedly or cannot keep fluids down.

If you have diabetes and feel shaky, sweaty or disoriented, Diabetes UK says to break the fast immediately and use your usual treatment for low blood glucose.

You can also stop simply because you feel unwell. “I feel unwell” on the timer lists the warning signs and lets you end the fast, even offline.

## Keep it short

Horeb’s water-only plans last three days. Please do not extend them or run them back to back. After a long time with little or no food, eating again can itself be dangerous, a condition called refeeding syndrome. The UK’s National Institute for Health and Care Excellence (NICE) rates the risk as high after more than ten days, or after more than five when there is another risk factor. [Breaking a fast](/learn/breaking-a-fast) explains more.

## Notice your thoughts

If the fast is becoming a way to punish yourself or control your body, or if you feel afraid to eat again, stop. Tell someone you trust and talk with a clinician.

Ending early is never failure. When Elijah was worn out, God’s messenger brought him bread and water and told him to eat, because the journey was too much for him ([1 Kings 19:5–8](/passage/1Kgs.19.5-1Kgs.19.8)).

## Sources

- Diabetes UK, fasting and diabetes: “Other things to remember”
- Tommy’s, “Fasting in pregnancy”
- Children’s Hospital of Georgia, “Is Intermittent Fasting Safe for My Child?”
- Maudsley Health, “How to manage your eating disorder during Ramadan”
- NHS Redbridge Clinical Commissioning Group, “Don’t get dehydrated this weekend”
- South Western Ambulance Service and Scottish Ambulance Service, guidance on when to call 999
- Elvington Medical Practice, “Vomiting and diarrhoea”
- NICE refeeding risk criteria, as reproduced in PubMed Central article PMC8672300, table 2`,
};
