import {LENT_DAYS_1_TO_20} from './days/lent1To20';
import {LENT_DAYS_21_TO_40} from './days/lent21To40';
import type {FastPlan} from './types';

/**
 * `days` omits the six Sundays: day 1 is Ash Wednesday, day 35 is Monday of
 * Holy Week and day 40 is Holy Saturday.
 */
export const LENT_PLAN: FastPlan = {
  id: 'lent',
  title: 'Lent',
  summary: 'From Ash Wednesday to Easter.',
  description:
    'For centuries Christians have prepared for Easter with forty days of fasting, prayer and giving. Follow Jesus on the road to Jerusalem, mostly in Luke’s Gospel, from Ash Wednesday through Holy Saturday. The six Sundays are rest days and are not counted among the forty.',
  durationDays: 40,
  level: 'intermediate',
  type: 'partial',
  scriptureBasis: 'Luke.9.22-Luke.9.24',
  cardReference: 'Ps.51.10',
  rules: [
    'Choose one food or drink you enjoy, such as meat, sweets or alcohol, and set it aside from Monday to Saturday.',
    'On Ash Wednesday and on Fridays, also give one meal to prayer. If your church has its own custom, follow that.',
    'Rest from the fast on Sundays.',
    'Drink water throughout the day.',
    'If you are able, give what you save to someone who needs it.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Return to God, who is gracious and merciful.',
      reference: 'Joel.2.12-Joel.2.13',
    },
    {
      text: 'Ask for a clean heart and a renewed spirit.',
      reference: 'Ps.51.10',
    },
    {
      text: 'Practice denying yourself and following Jesus.',
      reference: 'Luke.9.23',
    },
    {
      text: 'Know Christ in his sufferings and his resurrection.',
      reference: 'Phil.3.10',
    },
  ],
  days: [...LENT_DAYS_1_TO_20, ...LENT_DAYS_21_TO_40],
};
