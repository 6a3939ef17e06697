import { getCustomerRow, openCustomerList, submitNewCustomer } from './support/customers';
import { button, expect, field, openSection, shown, test } from './support/fixtures';

const REJECTED_PHONE = '0800 000 000';
const PHONE_ERROR = 'phone: Use only digits, spaces, + and -.';

async function readServerCustomers(member) {
  const { changes } = await member.get('/sync');
  return changes.customers ?? [];
}

/** The forms and the server share their validation, so a rejection requires altering the push. */
function replaceInPushes(page, value, invalidValue) {
  return page.context().route('**/sync', (route) => {
    const postData = route.request().postData()?.replace(value, invalidValue);
    return route.continue({ postData });
  });
}

/** Adds a customer that the server rejects, and stays on its detail screen. */
async function addRejectedCustomer(page) {
  await replaceInPushes(page, REJECTED_PHONE, 'invalid');
  await openCustomerList(page);
  await submitNewCustomer(page, { Name: 'Toko Sari', Phone: REJECTED_PHONE });
  await expect(button(page, 'Start visit')).toBeVisible();
  await expect(shown(page, 'Sync failed')).toBeVisible();
}

async function checkOutWithSummary(page, summary) {
  await button(page, 'Summary').click();
  await field(page, 'Summary').fill(summary);
  await button(page, 'Check out').click();
  await expect(button(page, 'Start visit')).toBeVisible();
}

async function openSyncFromDetail(page) {
  await button(page, 'Back').click();
  await openSection(page, /^Sync/);
}

test('an offline change is pending until the connection returns', async ({
  team,
  openApp,
  setOffline,
}) => {
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await expect(button(page, 'Add your first')).toBeVisible();
  await setOffline(page, true);
  await submitNewCustomer(page, { Name: 'Toko Sari' });
  await expect(button(page, 'Start visit')).toBeVisible();
  await openSyncFromDetail(page);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(shown(page, 'Pending sync')).toBeVisible();

  await setOffline(page, false);

  await expect(shown(page, 'All synced')).toBeVisible();
  expect(await readServerCustomers(team.admin)).toMatchObject([{ name: 'Toko Sari' }]);
});

test('Edit sends the corrected version of a rejected record', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await addRejectedCustomer(page);
  await openSyncFromDetail(page);
  await expect(shown(page, PHONE_ERROR)).toBeVisible();

  await button(page, 'Edit: New customer · Toko Sari').click();
  await field(page, 'Phone').fill('0812 5550 0142');
  await button(page, 'Save').click();

  await expect
    .poll(() => readServerCustomers(team.admin))
    .toMatchObject([{ name: 'Toko Sari', phone: '0812 5550 0142' }]);
});

test('Edit reopens a rejected visit for another check-out', async ({ team, openApp }) => {
  await team.admin.clockIn();
  await team.admin.addCustomer();
  const page = await openApp(team.admin);
  await replaceInPushes(page, 'First summary', 'x'.repeat(4_001));
  await openCustomerList(page);
  await getCustomerRow(page, 'Toko Sari').click();
  await button(page, 'Start visit').click();
  await page.getByRole('radio', { name: 'Shop closed' }).click();
  await checkOutWithSummary(page, 'First summary');
  await openSyncFromDetail(page);

  await button(page, 'Edit: Visit · Toko Sari').click();
  await checkOutWithSummary(page, 'Second summary');

  await expect
    .poll(() => team.admin.get('/visits'))
    .toMatchObject({ items: [{ status: 'submitted', summary: 'Second summary' }] });
});

test('Retry sends a rejected record unchanged', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await addRejectedCustomer(page);
  await openSyncFromDetail(page);
  await page.context().unroute('**/sync');

  await button(page, 'Retry: New customer · Toko Sari').click();

  await expect(shown(page, 'All synced')).toBeVisible();
  expect(await readServerCustomers(team.admin)).toMatchObject([{ phone: REJECTED_PHONE }]);
});

test('Discard removes a rejected record from the device', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await addRejectedCustomer(page);
  await openSyncFromDetail(page);

  await button(page, 'Discard: New customer · Toko Sari').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'All synced')).toBeVisible();
  await button(page, 'Back').click();

  await expect(shown(page, 'No customers yet — add your first')).toBeVisible();
});

test('Discard first lists the operations that depend on the record', async ({ team, openApp }) => {
  await team.admin.clockIn();
  const page = await openApp(team.admin);
  await addRejectedCustomer(page);
  await button(page, 'Start visit').click();
  await expect(shown(page, 'At the shop')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Resume visit')).toBeVisible();
  await openSyncFromDetail(page);

  await button(page, 'Discard: New customer · Toko Sari').click();

  await expect(page.getByRole('dialog')).toContainText(/These wait for it.*Toko Sari.*Check-in/);
});

test('a delete that the server rejects can be replaced with an archive', async ({
  team,
  openApp,
  setOffline,
}) => {
  const customer = await team.admin.addCustomer();
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await getCustomerRow(page, 'Toko Sari').click();
  await setOffline(page, true);
  await button(page, 'Delete').click();
  await button(page, 'Delete customer').click();
  await team.admin.clockIn();
  await team.admin.addVisit(customer);
  await setOffline(page, false);
  await openSection(page, /^Sync/);

  await button(page, 'Archive: Delete customer · Toko Sari').click();

  await expect.poll(() => readServerCustomers(team.admin)).toMatchObject([{ archived: true }]);
});
