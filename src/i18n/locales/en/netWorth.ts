export const netWorth = {} as const;
