import { signUpOverHttp } from '../support/teamOverHttp';
import { button, expect, openSection, shown, test } from './support/fixtures';

async function openSetting(page, name) {
  await openSection(page, 'Settings');
  await button(page, name).click();
}

async function selectOption(page, fieldName, optionName) {
  await button(page, fieldName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('an invite created from the first steps assigns the selected manager', async ({
  openApp,
  server,
  team,
}) => {
  const page = await openApp(team.admin);
  await button(page, /^Invite your team/).click();
  await selectOption(page, /^Reports to/, team.admin.name);
  await button(page, 'Create invite').click();
  const code = await page.getByTestId('invite-code').textContent();
  const account = await signUpOverHttp(server, 'Dewi Lestari');

  expect((await account.post('/invites/redeem', { code })).user.managerId).toBe(team.admin.id);
});

test('deactivating a member hands over their customers and stops', async ({ openApp, team }) => {
  const [leaver, recipient] = await Promise.all(
    ['Dewi Lestari', 'Arif Pratama'].map((name) => team.join(name)),
  );
  await leaver.post('/plans', { date: team.today, customerId: (await leaver.addCustomer()).id });
  const page = await openApp(team.admin);
  await openSetting(page, 'Members');
  await page.getByRole('searchbox').fill('lestari');
  await button(page, /Sales rep/).click();
  await button(page, /^Deactivate/).click();
  await selectOption(page, /^1 customer goes to/, recipient.name);
  await button(page, `1 open stop goes to: ${recipient.name}`).waitFor();
  await button(page, 'Deactivate').click();
  await button(page, /^Reactivate/).waitFor();

  expect(await recipient.get(`/members/${recipient.id}/assignments`)).toMatchObject({
    customerCount: 1,
    stopCount: 1,
  });
});

test('"Select all" hands over only the customers that the access rule covers', async ({
  openApp,
  team,
}) => {
  const manager = await team.join('Budi Santoso', { role: 'manager' });
  const rep = await team.join('Dewi Lestari', { managerId: manager.id });
  for (const owner of [rep, rep, team.admin]) await owner.addCustomer();
  const page = await openApp(manager);
  await openSetting(page, 'Hand over customers');
  await button(page, 'Select all').click();
  await button(page, /^Hand over \d/).click();
  await selectOption(page, /^New owner/, manager.name);
  await button(page, 'Hand over').click();

  await expect(shown(page, '2 customers handed over')).toBeVisible();
});

test('the invite sheet keeps its choices when closing is not confirmed', async ({
  openApp,
  team,
}) => {
  const page = await openApp(team.admin);
  await openSetting(page, 'Members');
  await button(page, 'Invite someone').first().click();
  await selectOption(page, /^Reports to/, team.admin.name);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();

  await expect(button(page, `Reports to: ${team.admin.name}`)).toBeVisible();
});
