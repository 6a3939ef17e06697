export const home = {
  guidance: { title: 'Guidance', someone: 'Manager' },
} as const;
