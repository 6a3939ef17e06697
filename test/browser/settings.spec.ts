import { PASSWORD, signUpOverHttp } from '../support/teamOverHttp';
import { button, expect, field, openSection, shown, signIn, test } from './support/fixtures';

/** Adds a product and returns to Settings. */
async function addProduct(page, name) {
  await openSection(page, 'Settings');
  await button(page, 'Products').click();
  await button(page, 'Add product').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Price').fill('4');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await button(page, 'Back').click();
}

async function signOut(page) {
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

async function submitPasswordChange(page, currentPassword) {
  await openSection(page, 'Settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(currentPassword);
  await field(page, 'New password').fill('a different password');
  await button(page, 'Save').click();
}

async function fetchProductNames(member) {
  const { changes } = await member.get('/sync');
  return changes.products.map(({ name }) => name);
}

test('the profile shows an edited name', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Settings');
  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('Sinta Maharani');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Sinta Maharani' })).toBeVisible();
});

test('the name sheet keeps its text when closing is not confirmed', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Settings');
  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('Sinta Maharani');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await expect(field(page, 'Name')).toHaveValue('Sinta Maharani');
});

test('the session survives a password change', async ({ openApp, team, expectedErrors }) => {
  // A sync that is in flight during the change uses the revoked token.
  expectedErrors.push(/status of 401/);
  const page = await openApp(team.admin);
  await submitPasswordChange(page, PASSWORD);
  await expect(shown(page, 'Password changed')).toBeVisible();
  await page.reload();

  await expect(shown(page, 'Sinar Trading · all synced')).toBeVisible();
});

test('a wrong current password shows an inline error', async ({
  openApp,
  team,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 400/);
  const page = await openApp(team.admin);
  await submitPasswordChange(page, 'not the password');

  await expect(page.getByRole('alert')).toHaveText('The current password is wrong.');
});

test('the admin of an empty team can join another team', async ({ openApp, server, team }) => {
  const { code } = await team.admin.post('/invites', { role: 'rep', managerId: null });
  const founder = await signUpOverHttp(server, 'Budi Santoso');
  await founder.post('/teams', { name: 'Empty team', timeZone: 'UTC', currency: 'EUR' });
  const page = await openApp(founder);
  await openSection(page, 'Settings');
  await button(page, 'Join another team').click();
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join team').click();

  await expect(page.getByRole('group', { name: 'Team: Sinar Trading' })).toBeVisible();
});

test('the sign-out prompt lists unsent records', async ({ openApp, team, setOffline }) => {
  const page = await openApp(team.admin);
  await setOffline(page, true);
  await addProduct(page, 'Rice crackers');
  await button(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('Not sent yet: 1 product.');
});

test('an outbox is visible to and sent by its owner only', async ({
  openApp,
  team,
  setOffline,
}) => {
  const otherAdmin = await team.join('Budi Santoso', { role: 'admin' });
  const page = await openApp(team.admin);
  await setOffline(page, true);
  await addProduct(page, 'Rice crackers');
  await signOut(page);
  await setOffline(page, false);

  await signIn(page, otherAdmin);
  await openSection(page, 'Settings');
  await button(page, 'Products').click();
  await expect(shown(page, '0 products · all synced')).toBeVisible();
  expect(await fetchProductNames(otherAdmin)).toEqual([]);

  await button(page, 'Back').click();
  await signOut(page);
  await signIn(page, team.admin);
  await expect.poll(() => fetchProductNames(otherAdmin)).toEqual(['Rice crackers']);
});
