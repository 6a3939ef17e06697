import { metresNorth, minutesAgo } from '../support/teamOverHttp';
import { button, expect, shown, test } from './support/fixtures';
import { getCustomerRow, openCustomerList, submitNewCustomer } from './support/customers';

async function selectOption(page, chipName, optionName) {
  await button(page, chipName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

const getRows = (page) => page.getByRole('button', { name: /visited/i });

async function scrollToCustomer(page, name) {
  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(getCustomerRow(page, name)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

async function addOrder(member, customer, product, qty, checkInAt = minutesAgo(60)) {
  const orderLines = [{ productId: product.id, qty, unitPrice: product.unitPrice }];
  await member.clockIn();
  await member.addVisit(customer, { checkInAt, orderLines });
}

test('a new customer appears in the list with its pin at the current position', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await expect(shown(page, 'No customers yet — add your first')).toBeVisible();

  await submitNewCustomer(page, { Name: 'Toko Sari' });
  await expect(button(page, 'Start visit')).toBeVisible();
  await button(page, 'Back').click();

  await expect(getCustomerRow(page, 'Toko Sari').getByText('0 m', { exact: true })).toBeVisible();
});

test('a customer cannot be saved without a name', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await submitNewCustomer(page, { Contact: 'Ibu Sari' });
  await expect(shown(page, 'This is required.')).toBeVisible();
});

test('a likely duplicate is saved after its warning is confirmed', async ({ team, openApp }) => {
  await team.admin.addCustomer({ name: 'Toko Sari', phone: '+62 812 5550 0142' });
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await expect(getCustomerRow(page, 'Toko Sari')).toBeVisible();

  await submitNewCustomer(page, { Name: 'Maju Jaya', Phone: '\u202a0812-5550-0142\u202c' });
  await expect(page.getByRole('dialog')).toContainText(/Toko Sari.*Same phone number/);
  await button(page, 'Save anyway').click();

  await expect(page.getByRole('heading', { name: 'Maju Jaya' })).toBeVisible();
});

test('moving a pin more than 300 m is recorded after confirmation', async ({ team, openApp }) => {
  await team.admin.addCustomer(metresNorth(500));
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await getCustomerRow(page, 'Toko Sari').click();

  await button(page, 'Edit customer').click();
  await button(page, 'Move pin here').click();
  await button(page, 'Move pin').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'You moved the pin 500 m')).toBeVisible();
});

test('the list combines the search text, the filter and the sort order', async ({
  team,
  openApp,
}) => {
  const rep = await team.join('Dewi Lestari');
  await rep.addCustomer({ name: 'Café Zamrud', ...metresNorth(100) });
  await rep.addCustomer({ name: 'Maju Jaya', ...metresNorth(200) });
  await team.admin.addCustomer({ name: 'Café Bunga', ...metresNorth(300) });
  await rep.addCustomer({ name: 'Café Anggrek', ...metresNorth(400) });
  const page = await openApp(rep);
  await openCustomerList(page);
  await expect(getRows(page)).toHaveText([/Zamrud/, /Maju/, /Bunga/, /Anggrek/]);

  await page.getByRole('searchbox').fill('CAFE');
  await selectOption(page, 'Owner', 'Mine');
  await selectOption(page, 'Sort by: Distance', 'Name');

  await expect(getRows(page)).toHaveText([/Anggrek/, /Zamrud/]);
});

test('a search scrolls the list from its second page back to the top', async ({
  team,
  openApp,
}) => {
  for (let number = 100; number < 165; number++)
    await team.admin.addCustomer({ name: `Toko ${number}`, ...metresNorth(number) });
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await scrollToCustomer(page, 'Toko 164');

  await page.getByRole('searchbox').fill('toko');

  await expect(getCustomerRow(page, 'Toko 100')).toBeInViewport();
});

test("the history lists own and subordinates' orders, newest first", async ({ team, openApp }) => {
  const rep = await team.join('Dewi Lestari');
  const customer = await team.admin.addCustomer();
  const product = await team.admin.addProduct({ name: 'Jasmine tea', unitPrice: '12.50' });
  await addOrder(team.admin, customer, product, 1, minutesAgo(90));
  await addOrder(rep, customer, product, 3, minutesAgo(30));
  const page = await openApp(team.admin);
  await openCustomerList(page);

  await getCustomerRow(page, 'Toko Sari').click();

  await expect(button(page, /\$/)).toHaveText([/\$37\.50.*Dewi Lestari/, /\$12\.50/]);
});

test('the history lists own orders offline', async ({ team, openApp, setOffline }) => {
  const product = await team.admin.addProduct({ name: 'Jasmine tea', unitPrice: '12.50' });
  await addOrder(team.admin, await team.admin.addCustomer(), product, 3);
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await expect(getCustomerRow(page, 'Toko Sari')).toBeVisible();

  await setOffline(page, true);
  await getCustomerRow(page, 'Toko Sari').click();

  await expect(shown(page, /^Offline: colleagues’ visits/)).toBeVisible();
  await expect(button(page, /\$37\.50/)).toBeVisible();
});

test('deleting a customer with visits is refused, and Archive is offered', async ({
  team,
  openApp,
}) => {
  await team.admin.clockIn();
  await team.admin.addVisit(await team.admin.addCustomer());
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await getCustomerRow(page, 'Toko Sari').click();

  await button(page, 'Delete').click();
  const dialog = page.getByRole('dialog', { name: 'This customer cannot be deleted' });
  await button(dialog, 'Archive').click();

  await expect(shown(page, /^This customer is archived/)).toBeVisible();
});

test('deleting a customer without visits removes it from the list', async ({ team, openApp }) => {
  await team.admin.addCustomer();
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await getCustomerRow(page, 'Toko Sari').click();

  await button(page, 'Delete').click();
  await button(page, 'Delete customer').click();

  await expect(shown(page, 'No customers yet — add your first')).toBeVisible();
});

test('restoring an archived customer returns it to the list', async ({ team, openApp }) => {
  await team.admin.addCustomer({ archived: true });
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await button(page, 'Show the archive').click();
  await getCustomerRow(page, 'Toko Sari').click();

  await button(page, 'Restore').click();
  await button(page, 'Back').click();
  await button(page, 'Show all customers').click();

  await expect(getCustomerRow(page, 'Toko Sari')).toBeVisible();
});
