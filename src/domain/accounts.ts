import { z } from 'zod';
import * as field from './fields';
import { breaks } from './rules';
import { memberSchema, teamSchema } from './teams';
import { plainDigits } from './text';

const email = z.string().trim().toLowerCase().max(254).check(z.email());
const newPassword = z.string().min(10).max(128);
const givenPassword = z.string().min(1).max(128);
const mailedCode = z
  .string()
  .overwrite((value) => plainDigits(value).replace(/\s/g, ''))
  .refine((value) => /^\d{6}$/.test(value), breaks('mailedCode'));

export const signUpSchema = z.object({ email, password: newPassword, name: field.name });
export type SignUp = z.infer<typeof signUpSchema>;

/** Finishes a sign-up or a password reset: the account gets the password sent with the code. */
export const verificationSchema = z.object({ email, password: newPassword, code: mailedCode });
export type Verification = z.infer<typeof verificationSchema>;

/** `name` overrides that of the latest sign-up request for the address, which anyone can send. */
export const signUpVerificationSchema = verificationSchema.extend({ name: field.name.optional() });
export type SignUpVerification = z.infer<typeof signUpVerificationSchema>;

export const signInSchema = z.object({ email, password: givenPassword });
export type SignIn = z.infer<typeof signInSchema>;

export const forgottenPasswordSchema = z.object({ email });

export const passwordChangeSchema = z.object({
  currentPassword: givenPassword,
  password: newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const profileChangeSchema = z.object({ name: field.name });
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** Someone with an account, who may not have joined a team yet. */
export const accountSchema = memberSchema.extend({ teamId: z.string().nullable() });
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  user: accountSchema,
  team: teamSchema.nullable(),
});
export type SignedIn = z.infer<typeof signedInSchema>;
