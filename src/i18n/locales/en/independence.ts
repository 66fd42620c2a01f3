export const independence = {} as const;
