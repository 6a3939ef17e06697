import {
  accountSchema,
  forgottenPasswordSchema,
  passwordChangeSchema,
  profileChangeSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  signUpVerificationSchema,
  verificationSchema,
} from '../../../src/domain/accounts';
import { emptyAnswerSchema } from '../http/validation';
import type { SubjectRoutes } from '../dependencies';
import { mailCode } from './mailedCodes';
import { profileOf, readAccount, renameAccount } from './profiles';
import { changeOwnPassword, finishReset, finishSignUp, signInWithPassword } from './signingIn';
import { endToken } from './tokens';

const forAnyone = { access: 'anyone' } as const;
const forAccounts = { access: 'account' } as const;
const mailed = { 202: emptyAnswerSchema };
const signedIn = { 200: signedInSchema };

export const accountRoutes: SubjectRoutes = async (app, dependencies) => {
  const { db } = dependencies;

  app.post(
    '/auth/signup',
    {
      config: forAnyone,
      schema: { summary: 'Mail a sign-up code', body: signUpSchema, response: mailed },
    },
    async (request, reply) => {
      await mailCode(dependencies, { ...request.body, purpose: 'signup' }, request);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/verify',
    {
      config: forAnyone,
      schema: { summary: 'Finish signing up', body: signUpVerificationSchema, response: signedIn },
    },
    ({ body, now }) => finishSignUp(db, body, now),
  );

  app.post(
    '/auth/login',
    { config: forAnyone, schema: { summary: 'Sign in', body: signInSchema, response: signedIn } },
    ({ body, now }) => signInWithPassword(db, body, now),
  );

  app.post(
    '/auth/forgot',
    {
      config: forAnyone,
      schema: { summary: 'Mail a reset code', body: forgottenPasswordSchema, response: mailed },
    },
    async (request, reply) => {
      await mailCode(dependencies, { ...request.body, purpose: 'reset', name: '' }, request);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/reset',
    {
      config: forAnyone,
      schema: { summary: 'Reset the password', body: verificationSchema, response: signedIn },
    },
    ({ body, now }) => finishReset(db, body, now),
  );

  app.post(
    '/auth/password',
    {
      config: forAccounts,
      schema: { summary: 'Change the password', body: passwordChangeSchema, response: signedIn },
    },
    ({ caller, body, now }) => changeOwnPassword(db, caller.userId, body, now),
  );

  app.post(
    '/auth/logout',
    {
      config: forAccounts,
      schema: { summary: 'End this token', response: { 200: emptyAnswerSchema } },
    },
    async ({ caller }) => {
      await endToken(db, caller.tokenHash);
      return {};
    },
  );

  app.get(
    '/me',
    {
      config: forAccounts,
      schema: { summary: 'Read your account', response: { 200: accountSchema } },
    },
    async ({ caller }) => (await profileOf(db, await readAccount(db, caller.userId))).user,
  );

  app.patch(
    '/me',
    {
      config: forAccounts,
      schema: {
        summary: 'Change your name',
        body: profileChangeSchema,
        response: { 200: accountSchema },
      },
    },
    ({ caller, body }) => renameAccount(db, caller, body.name),
  );
};
