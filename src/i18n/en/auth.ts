export const auth = {
  email: 'Email',
  password: 'Password',
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  signIn: {
    lead: 'Sign in to start your round.',
    action: 'Sign in',
  },
} as const;
