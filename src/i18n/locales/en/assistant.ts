export const assistant = {
  open: 'Open the assistant',
} as const;
