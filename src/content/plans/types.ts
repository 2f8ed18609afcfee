export type FastType = 'water' | 'daniel' | 'partial' | 'esther';
export type PlanLevel = 'beginner' | 'intermediate' | 'advanced';
export type PlanDurationDays = 3 | 7 | 21 | 40;

export type PlanId =
  | 'first-fast'
  | 'water-3'
  | 'esther-3'
  | 'daniel-7'
  | 'daylight-7'
  | 'daniel-21'
  | 'psalms-21'
  | 'wilderness-40'
  | 'lent';

export interface PlanDay {
  title: string;
  /** OSIS reference, such as `Dan.3` or `Matt.6.16-Matt.6.18`. */
  reading: string;
  devotional: string;
  /** The one-line prayer that ends the devotional. */
  prayer: string;
}

export interface FastPlan {
  id: PlanId;
  title: string;
  /** One short sentence for the plan card. */
  summary: string;
  description: string;
  durationDays: PlanDurationDays;
  level: PlanLevel;
  type: FastType;
  /** OSIS reference of the passage that the plan rests on. */
  scriptureBasis: string;
  /** The OSIS passage on the shareable card. It must read well without its context. */
  cardReference: string;
  rules: string[];
  /** `reference` is an OSIS reference. */
  benefits: {text: string; reference: string}[];
  days: PlanDay[];
}
