import { randomUUID } from 'node:crypto';
import { PASSWORD, signUpOverHttp } from '../support/teamOverHttp';
import { triggerSync } from './support/device';
import { button, expect, field, openSection, shown, test } from './support/fixtures';

const NEW_PASSWORD = 'a different password';

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function submitSignIn(page, email, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Submits the sign-up form with a unique email address, and returns that address. */
async function submitSignUp(page) {
  const email = `${randomUUID()}@example.com`;
  await button(page, 'Create an account').click();
  await field(page, 'Name').fill('Dewi Lestari');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  return email;
}

test.describe('sign-up', () => {
  test('a new team starts with no attendance, plan or customers', async ({ openApp, server }) => {
    const page = await openApp(null, { timezoneId: 'Asia/Jakarta' });
    const email = await submitSignUp(page);
    await field(page, 'Code').fill(await server.mailedCode(email));
    await button(page, 'Create a team').click();
    await field(page, 'Team name').fill('Nusantara Snacks');
    await button(page, 'Create team').click();

    await expect(shown(page, 'Not clocked in')).toBeVisible();
    await expect(shown(page, 'Nothing planned for today')).toBeVisible();
    await page.getByRole('tab', { name: 'Customers' }).click();
    await expect(shown(page, 'No customers yet — add your first')).toBeVisible();
  });

  test('a wrong code shows an inline error', async ({ openApp, server, expectedErrors }) => {
    expectedErrors.push(/status of 400/);
    const page = await openApp();
    const email = await submitSignUp(page);
    await field(page, 'Code').fill(getWrongCode(await server.mailedCode(email)));

    await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  });

  test('a resent code verifies the account', async ({ openApp, server }) => {
    const page = await openApp();
    const email = await submitSignUp(page);
    await server.mailedCode(email);
    await button(page, 'Send again').click();
    await expect(shown(page, 'A new code is on its way')).toBeVisible();
    await field(page, 'Code').fill(await server.mailedCode(email));

    await expect(field(page, 'Invite code')).toBeVisible();
  });
});

test.describe('sign-in', () => {
  test('a wrong password shows an error banner', async ({ openApp, team, expectedErrors }) => {
    expectedErrors.push(/status of 401/);
    const page = await openApp();
    await submitSignIn(page, team.admin.email, 'not the password');

    await expect(page.getByRole('alert')).toHaveText('The email or the password is wrong.');
  });

  test('Retry resubmits after a network error', async ({ openApp, team, setOffline }) => {
    const page = await openApp();
    await expect(field(page, 'Email')).toBeVisible();
    await setOffline(page, true);
    await submitSignIn(page, team.admin.email);
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
    await setOffline(page, false);
    await button(page, 'Retry').click();

    await expect(getHomeTab(page)).toBeVisible();
  });

  test('a mailed code resets a forgotten password', async ({ openApp, server, team }) => {
    const { email, post } = team.admin;
    const page = await openApp();
    await field(page, 'Email').fill(email);
    await button(page, 'Forgot password?').click();
    await button(page, 'Send code').click();
    await field(page, 'Code').fill(await server.mailedCode(email));
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Set password').click();

    await expect(getHomeTab(page)).toBeVisible();
    expect(await post('/auth/login', { email, password: NEW_PASSWORD })).toHaveProperty('token');
  });

  test('a 401 response returns to Sign in', async ({ openApp, team, expectedErrors }) => {
    expectedErrors.push(/status of 401/);
    const page = await openApp(team.admin);
    await team.admin.post('/auth/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
    await triggerSync(page);

    await expect(shown(page, /Your session has ended/)).toBeVisible();
    await expect(field(page, 'Email')).toHaveValue(team.admin.email);
  });

  test('leaving a typed new password asks first', async ({ openApp }) => {
    const page = await openApp();
    await field(page, 'Email').fill('dewi@example.com');
    await button(page, 'Forgot password?').click();
    await button(page, 'Send code').click();
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Back').click();
    await expect(button(page, 'Discard')).toBeVisible();
  });

  test('closing a changed server address asks first', async ({ openApp }) => {
    const page = await openApp();
    await button(page, 'Change server').click();
    await field(page, 'Server address').fill('sales.example.com');
    await button(page, 'Close').click();
    await expect(button(page, 'Discard')).toBeVisible();
  });

  test('an invalid server address shows an inline error', async ({ openApp }) => {
    const page = await openApp();
    await button(page, 'Change server').click();
    await field(page, 'Server address').fill('https://');
    await button(page, 'Open its page').click();

    await expect(page.getByRole('alert')).toContainText('Enter a web address');
  });
});

test.describe('invite', () => {
  test('a lower-case code with a space joins the team', async ({ openApp, server, team }) => {
    const { code } = await team.admin.post('/invites', { role: 'rep', managerId: null });
    const { email } = await signUpOverHttp(server, 'Budi Santoso');
    const page = await openApp();
    await submitSignIn(page, email);
    await field(page, 'Invite code').fill(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
    await button(page, 'Join team').click();
    await openSection(page, 'Settings');

    await expect(page.getByRole('group', { name: 'Team: Sinar Trading' })).toBeVisible();
  });

  test('an unknown code shows an inline error', async ({ openApp, server, expectedErrors }) => {
    expectedErrors.push(/status of 400/);
    const { email } = await signUpOverHttp(server, 'Budi Santoso');
    const page = await openApp();
    await submitSignIn(page, email);
    await field(page, 'Invite code').fill('AAAAAAAA');
    await button(page, 'Join team').click();

    await expect(page.getByRole('alert')).toHaveText('That invite code is wrong, used or expired.');
  });
});
