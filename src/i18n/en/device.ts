export const device = {
  otherTab: {
    title: 'Roundbook is open in another tab',
    body: 'Carry on there, or close that tab and Roundbook will open here by itself.',
  },
  insecure: {
    title: 'Roundbook needs a secure address',
    body: 'A browser keeps your work, and allows location and the camera, only over HTTPS. Ask your admin for the address that starts with https://.',
  },
} as const;
