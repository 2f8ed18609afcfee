export const fasting = {} as const;
