import {WILDERNESS_DAYS_1_TO_20} from './days/wilderness1To20';
import {WILDERNESS_DAYS_21_TO_40} from './days/wilderness21To40';
import type {FastPlan} from './types';

export const WILDERNESS_40_PLAN: FastPlan = {
  id: 'wilderness-40',
  title: 'In the Wilderness',
  summary: 'Walk forty days with Jesus.',
  description:
    'Jesus spent forty days in the wilderness before his public work began. This plan follows him there, travels with Israel and Elijah to Horeb, and returns with him to Galilee. It does not reproduce Jesus’ fast: you eat every day and drink water freely.',
  durationDays: 40,
  level: 'advanced',
  type: 'partial',
  scriptureBasis: 'Matt.4.1-Matt.4.11',
  cardReference: 'Matt.4.4',
  rules: [
    'Talk with a clinician before you begin.',
    'Set aside one meal each day, and spend that time in the reading and prayer.',
    'Eat two full, simple meals every day, leaving out sweets and alcohol.',
    'Drink water throughout the day.',
    'Ask a friend or pastor to check in with you each week.',
    'If you feel unwell, stop and eat. Ending early is never failure.',
  ],
  benefits: [
    {
      text: 'Learn to live by every word that God speaks.',
      reference: 'Matt.4.4',
    },
    {
      text: 'Let God humble you and bring to light what is in your heart.',
      reference: 'Deut.8.2-Deut.8.3',
    },
    {
      text: 'Grow quiet enough to notice a still small voice.',
      reference: '1Kgs.19.11-1Kgs.19.13',
    },
    {
      text: 'Find help in temptation from Jesus, who has faced it himself.',
      reference: 'Heb.2.18',
    },
  ],
  days: [...WILDERNESS_DAYS_1_TO_20, ...WILDERNESS_DAYS_21_TO_40],
};
