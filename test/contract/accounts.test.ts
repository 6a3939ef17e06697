import { describe, expect, test } from 'vitest';
import { feedOf, save } from '../support/calls';
import { apiOf, newEmail, PASSWORD, signInAgain, signUp, startTeam } from '../support/people';
import { aCustomer, at } from '../support/samples';
import type { TestBackend } from '../support/testBackend';
import { expectProblem, onBothBackends } from './harness';

const NEW_PASSWORD = 'another way round';
const AS_REP = { role: 'rep', managerId: null } as const;

async function beginSignUp(backend: TestBackend, password = PASSWORD) {
  const api = apiOf(backend);
  const email = newEmail();
  await api.signUp({ email, password, name: 'Budi' });
  const code = await backend.codeFor(email);
  return {
    email,
    code,
    verify: (typed = code) => api.verify({ email, password: PASSWORD, code: typed }),
  };
}

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const expectSignedOut = (call: Promise<unknown>) =>
  expectProblem(call, 'unauthorized', 'signed_out');

onBothBackends(() => {
  describe('signing up', () => {
    test('takes the mailed code once, and gives an account with no team', async ({ backend }) => {
      await apiOf(backend).checkHealth();
      const { email, code, verify } = await beginSignUp(backend);
      await expectProblem(verify(otherThan(code)), 'wrong_code');
      const signedIn = await verify();
      expect(signedIn).toMatchObject({ user: { email, name: 'Budi', teamId: null }, team: null });
      await expectProblem(verify(), 'wrong_code');
      await expectProblem(apiOf(backend, signedIn.token).pull({}), 'no_team');
    });

    test('allows a code ten minutes', async ({ backend }) => {
      const { verify } = await beginSignUp(backend);
      backend.clock.set(at('18:10:01'));
      await expectProblem(verify(), 'wrong_code');
    });

    test('allows a code five tries', async ({ backend }) => {
      const { code, verify } = await beginSignUp(backend);
      for (let tries = 0; tries < 5; tries++)
        await expectProblem(verify(otherThan(code)), 'wrong_code');
      await expectProblem(verify(), 'wrong_code');
    });

    test('gives the account the password that came with the code', async ({ backend }) => {
      const { email, verify } = await beginSignUp(backend, "a stranger's password");
      await verify();
      await expectProblem(
        apiOf(backend).signIn({ email, password: "a stranger's password" }),
        'wrong_login',
      );
    });

    test('names the field that is wrong', async ({ backend }) => {
      await expect(
        apiOf(backend).signUp({ email: newEmail(), password: 'short', name: 'Budi' }),
      ).rejects.toThrow('password: Use at least 10 characters.');
    });
  });

  describe('signing in', () => {
    test('reads an address in any letter case, and answers with the team', async ({
      rep,
      team,
    }) => {
      const { session } = await signInAgain({ ...rep, email: ` ${rep.email.toUpperCase()} ` });
      expect(session).toMatchObject({ user: { id: rep.id, role: 'rep' }, team: { id: team.id } });
    });

    test('never reveals whether an address has an account', async ({ backend, rep }) => {
      const api = apiOf(backend);
      for (const email of [rep.email, newEmail()]) {
        await api.forgotPassword(email);
        await api.signUp({ email, password: NEW_PASSWORD, name: 'Budi' });
        await expectProblem(api.signIn({ email, password: NEW_PASSWORD }), 'wrong_login');
      }
    });

    test('signing out ends that token alone', async ({ backend, rep }) => {
      const elsewhere = await signInAgain(rep);
      await rep.api.signOut();
      await expectSignedOut(rep.api.pull({}));
      await expectSignedOut(apiOf(backend).push({ operations: [] }));
      expect((await feedOf(elsewhere)).teams).toHaveLength(1);
    });

    test('a changed password ends every earlier token', async ({ backend, rep }) => {
      const change = (currentPassword: string) =>
        rep.api.changePassword({ currentPassword, password: NEW_PASSWORD });
      await expectProblem(change('not this one'), 'wrong_password');
      const { token } = await change(PASSWORD);
      await expectSignedOut(rep.api.pull({}));
      await apiOf(backend, token).pull({});
      await expectProblem(signInAgain(rep), 'wrong_login');
    });

    test('a forgotten password is reset with a mailed code', async ({ backend, rep }) => {
      const { email } = rep;
      backend.clock.set(at('19:00'));
      await apiOf(backend).forgotPassword(email);
      await apiOf(backend).resetPassword({
        email,
        password: NEW_PASSWORD,
        code: await backend.codeFor(email),
      });
      await expectSignedOut(rep.api.pull({}));
      expect((await signInAgain(rep, NEW_PASSWORD)).id).toBe(rep.id);
    });

    test('getAccount returns the account of the token', async ({ rep }) => {
      expect(await rep.api.getAccount()).toEqual(rep.session.user);
    });

    test('a new name reaches the team', async ({ admin, rep }) => {
      const renamed = await rep.api.changeProfile({ name: 'Sari W.' });
      expect(renamed.name).toBe('Sari W.');
      expect((await feedOf(admin)).members).toContainEqual(renamed);
    });
  });

  describe('a team', () => {
    test('starts with its admin, grades A to E and some categories', async ({ admin }) => {
      const { teams, members, grades, categories, customers } = await feedOf(admin);
      expect(teams).toEqual([admin.session.team]);
      expect(members).toContainEqual({ ...admin.session.user, role: 'admin' });
      expect(grades.map(({ code }) => code).sort()).toEqual([...'ABCDE']);
      expect([categories.length, customers.length]).toEqual([5, 0]);
    });

    test('is joined by an invite that works once, however it is typed', async ({
      backend,
      admin,
    }) => {
      const { code } = await admin.api.createInvite({ role: 'manager', managerId: admin.id });
      expect(code).toMatch(/^[^01ILO]{8}$/);
      const typed = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
      const { user } = await (await signUp(backend)).api.redeemInvite(typed);
      expect(user).toMatchObject({ role: 'manager', managerId: admin.id });
      await expectProblem((await signUp(backend)).api.redeemInvite(code), 'wrong_invite');
    });

    test('has invites that last seven days', async ({ backend, admin }) => {
      const { code } = await admin.api.createInvite(AS_REP);
      backend.clock.set(at('18:01', '2027-01-28'));
      await expectProblem((await signUp(backend)).api.redeemInvite(code), 'wrong_invite');
    });

    test('lets only an admin invite, and nobody report to a rep', async ({ admin, rep }) => {
      await expectProblem(rep.api.createInvite(AS_REP), 'admins_only');
      await expectProblem(
        admin.api.createInvite({ role: 'rep', managerId: rep.id }),
        'not_a_manager',
      );
    });

    test('can be left for an invite only while it is empty', async ({ backend, admin, team }) => {
      const [mistaken, working] = [await startTeam(backend), await startTeam(backend)];
      await save(working.admin, 'customers', aCustomer());
      const { code } = await admin.api.createInvite(AS_REP);
      await expectProblem(working.admin.api.redeemInvite(code), 'already_in_team');
      const another = { name: 'Another', timeZone: 'UTC', currency: 'EUR' };
      await expectProblem(working.admin.api.createTeam(another), 'already_in_team');
      expect((await mistaken.admin.api.redeemInvite(code)).team.id).toBe(team.id);
    });
  });
});
