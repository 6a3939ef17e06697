import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** No route takes parameters, which keeps credentials out of URLs and the browser history. */
export type GuestParams = Record<
  'Server' | 'SignIn' | 'SignUp' | 'ForgotPassword' | 'JoinTeam' | 'CreateTeam',
  undefined
>;

export type GuestProps<Name extends keyof GuestParams> = NativeStackScreenProps<GuestParams, Name>;
