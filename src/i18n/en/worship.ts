export const worship = {} as const;
