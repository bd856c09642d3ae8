export const icons = {} as const;
