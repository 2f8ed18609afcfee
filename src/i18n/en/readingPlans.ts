export const readingPlans = {} as const;
